import { useState } from 'react';
import { View } from 'react-native';
import { Sheet, Text, WideButton } from '@/components/ui';
import { useAccountText } from '@/i18n/account';
import { leaveAccount, useDeleteAccount } from '@/lib/api/accounts';
import { useReportQueue } from '@/store/reportQueue';
import { useUser } from '@/store/session';
import { showToast } from '@/store/toast';

/** Signing out and deleting the account, each with a question where something would be lost. */
export function WaysOut() {
  const t = useAccountText();
  const signedIn = useUser() !== undefined;
  const unsent = useReportQueue(({ queue }) => queue.length);
  const deletion = useDeleteAccount();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  if (asking && !signedIn) setAsking(undefined);
  const close = () => setAsking(undefined);

  return (
    <View className="gap-2">
      {signedIn && (
        <>
          <WideButton
            look="quiet"
            label={t('signOut')}
            onPress={unsent > 0 ? () => setAsking('signOut') : leaveAccount}
          />
          <WideButton look="danger" label={t('deleteAccount')} onPress={() => setAsking('delete')} />
        </>
      )}
      <Sheet
        open={asking === 'signOut'}
        title={t('signOut')}
        onClose={close}
        footer={<WideButton look="danger" label={t('signOutAnyway')} onPress={leaveAccount} />}
      >
        <Text>{t('signOutUnsent', { count: unsent })}</Text>
      </Sheet>
      <Sheet
        open={asking === 'delete'}
        title={t('deleteAccount')}
        onClose={close}
        footer={
          <WideButton
            look="danger"
            label={t('deleteForGood')}
            busy={deletion.isPending}
            onPress={() => deletion.mutate(undefined, { onSuccess: () => showToast(t('deleted')) })}
          />
        }
      >
        <Text>{t('deleteWarning')}</Text>
      </Sheet>
    </View>
  );
}
