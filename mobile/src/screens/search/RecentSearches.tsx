import { Pill, PillRow, Text } from '@/components/ui';
import { useSearchText } from '@/i18n/search';
import { forgetSearches, useRecentSearches } from '@/store/recentSearches';

export function RecentSearches({ onChoose }: { onChoose(query: string): void }) {
  const t = useSearchText();
  const { queries } = useRecentSearches();
  if (queries.length === 0) return null;
  return (
    <PillRow>
      <Text variant="label" color="secondary">
        {t('recent')}
      </Text>
      {queries.map((query) => (
        <Pill key={query} icon="time-outline" label={query} onPress={() => onChoose(query)} />
      ))}
      <Pill icon="trash-outline" label={t('forget')} onPress={forgetSearches} />
    </PillRow>
  );
}
