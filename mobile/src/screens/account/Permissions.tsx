import { useQuery } from '@tanstack/react-query';
import { getForegroundPermissionsAsync } from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { FactRow, Panel, Section, WideButton } from '@/components/ui';
import { useAccountText } from '@/i18n/account';
import { DASH } from '@/i18n/format';
import { areNotificationsAllowed } from '@/lib/push/notifications';

/** Null where the platform has no such permission. None of these prompts. */
const CHECKS = {
  location: async () => (await getForegroundPermissionsAsync()).granted,
  phone: async () =>
    Platform.OS === 'android' ? PermissionsAndroid.check('android.permission.CALL_PHONE') : null,
  notifications: areNotificationsAllowed,
};

function PermissionRow({ name }: { name: keyof typeof CHECKS }) {
  const t = useAccountText();
  // Never fresh, so it is read again on coming back from the phone's settings.
  const { data: allowed } = useQuery({
    queryKey: ['permission', name],
    queryFn: CHECKS[name],
    staleTime: 0,
    networkMode: 'always',
    retry: false,
    meta: { silent: true },
  });
  const status = allowed === null ? 'notNeeded' : allowed ? 'allowed' : 'notAllowed';
  return <FactRow label={t(name)} value={allowed === undefined ? DASH : t(status)} note={t(`${name}Use`)} />;
}

export function Permissions() {
  const t = useAccountText();
  return (
    <Section title={t('permissions')} hint={t('permissionsHint')}>
      <Panel className="py-2">
        <PermissionRow name="location" />
        <PermissionRow name="phone" />
        <PermissionRow name="notifications" />
      </Panel>
      {Platform.OS !== 'web' && (
        <WideButton look="quiet" label={t('openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Section>
  );
}
