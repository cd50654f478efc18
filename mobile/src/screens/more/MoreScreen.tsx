import { router } from 'expo-router';
import { View } from 'react-native';
import { LinkRow, Page } from '@/components/ui';
import { UnreadBadge } from '@/components/watch/UnreadBadge';
import { useNavigationText } from '@/i18n/navigation';
import { useUnreadCount } from '@/lib/api/alerts';

const DESTINATIONS = [
  { name: 'statistics', icon: 'stats-chart-outline' },
  { name: 'compare', icon: 'git-compare-outline' },
  { name: 'schools', icon: 'school-outline' },
  { name: 'account', icon: 'person-outline' },
] as const;

export function MoreScreen() {
  const t = useNavigationText();
  const count = useUnreadCount();
  return (
    <Page title={t('more')}>
      <View className="gap-1">
        <LinkRow
          icon="heart-outline"
          label={t('watchlist')}
          hint={count > 0 ? t('unread', { count }) : t('watchlistHint')}
          aside={<UnreadBadge count={count} />}
          onPress={() => router.push(count > 0 ? '/watchlist?tab=alerts' : '/watchlist')}
        />
        {DESTINATIONS.map(({ name, icon }) => (
          <LinkRow
            key={name}
            icon={icon}
            label={t(name)}
            hint={t(`${name}Hint`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </View>
    </Page>
  );
}
