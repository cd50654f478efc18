import { router } from 'expo-router';
import { Page, StateMessage } from '@/components/ui';
import { useNavigationText } from '@/i18n/navigation';

export function NotFoundScreen() {
  const t = useNavigationText();
  return (
    <Page title={null}>
      <StateMessage
        icon="compass-outline"
        message={t('notFound')}
        action={{ label: t('toMap'), onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
