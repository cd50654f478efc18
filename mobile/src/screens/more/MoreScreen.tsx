import { router } from 'expo-router';
import { View } from 'react-native';
import { LinkRow, Page } from '@/components/ui';
import { useNavigationText } from '@/i18n/navigation';

const DESTINATIONS = [
  { name: 'watchlist', icon: 'heart-outline' },
  { name: 'statistics', icon: 'stats-chart-outline' },
  { name: 'compare', icon: 'git-compare-outline' },
  { name: 'schools', icon: 'school-outline' },
  { name: 'account', icon: 'person-outline' },
] as const;

export function MoreScreen() {
  const t = useNavigationText();
  return (
    <Page title={t('more')}>
      <View className="gap-1">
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
