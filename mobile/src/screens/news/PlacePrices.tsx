import type { NewsPlace, PlaceTrend } from '@apt/contract/api/news';
import { View } from 'react-native';
import { Sparkline } from '@/components/charts';
import { Change, Tap, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useNewsText } from '@/i18n/news';
import { openStatistics } from './storyActions';

// The hook is dear in a long list, and `useFormat` already follows the language.
const t = useNewsText.now;

/** Goes in a row. */
export function YearTrend({ trend: { month, changePcts } }: { trend: PlaceTrend }) {
  const format = useFormat();
  return (
    <>
      <Sparkline values={changePcts.map((pct) => (pct === null ? null : 100 + pct))} width={44} height={20} />
      <Change variant="caption" percent={changePcts.at(-1) ?? null} />
      <Text variant="caption" color="secondary">
        {t('yearTo', { month: format.month(month) })}
      </Text>
    </>
  );
}

/** What prices have really done in the place that a story is about. */
export function PlaceChip({ place, onTint }: { place: NewsPlace; onTint?: boolean }) {
  const format = useFormat();
  const name = format.region(place);
  return (
    <Tap
      label={`${t('statisticsOf', { name })}, ${format.change(place.trend?.changePcts.at(-1))}`}
      onPress={() => openStatistics(place)}
      className="-mt-1.5 max-w-full self-start pb-4"
    >
      <View
        className={`flex-row flex-wrap items-center gap-x-1.5 rounded-field px-2.5 py-1.5 ${onTint ? 'bg-surface' : 'bg-muted'}`}
      >
        <Text variant="caption" weight="strong">
          {name}
        </Text>
        {place.trend && <YearTrend trend={place.trend} />}
      </View>
    </Tap>
  );
}
