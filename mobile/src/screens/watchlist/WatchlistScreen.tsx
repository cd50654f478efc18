import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { Page, TabStrip } from '@/components/ui';
import { useNavigationText } from '@/i18n/navigation';
import { useWatchText } from '@/i18n/watch';
import { useUnreadCount } from '@/lib/api/alerts';
import { Inbox } from './Inbox';
import { Watches } from './Watches';

export function WatchlistScreen() {
  const t = useWatchText();
  const count = useUnreadCount();
  const tab = useLocalSearchParams().tab === 'alerts' ? 'alerts' : 'watches';
  const title = useNavigationText()('watchlist');
  return (
    <Page title={title} scroll={false}>
      <SignedInOnly reason={t('signInFirst')}>
        <View className="px-5">
          <TabStrip
            label={title}
            options={[
              { value: 'watches', label: t('watchlist') },
              { value: 'alerts', label: count > 0 ? t('alertsUnread', { count }) : t('alerts') },
            ]}
            value={tab}
            onChange={(chosen) => router.setParams({ tab: chosen })}
          />
        </View>
        {tab === 'alerts' ? <Inbox /> : <Watches />}
      </SignedInOnly>
    </Page>
  );
}
