import type { NewsPlace } from '@apt/contract/api/news';
import { View } from 'react-native';
import { RegionSparkline } from '@/components/regions/RegionSparkline';
import { Tap, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useNewsText } from '@/i18n/news';
import { openStatistics } from './storyActions';

/** What prices have really done in the place that a story is about. */
export function PlaceChip({ place, onTint }: { place: NewsPlace; onTint?: boolean }) {
  const t = useNewsText();
  const name = useFormat().region(place);
  return (
    <Tap
      label={t('statisticsOf', { name })}
      onPress={() => openStatistics(place)}
      className="min-h-11 max-w-full justify-end self-start"
    >
      <View
        className={`min-h-8 flex-row flex-wrap items-center gap-x-1.5 rounded-field px-2.5 py-1 ${onTint ? 'bg-surface' : 'bg-muted'}`}
      >
        <Text variant="caption" weight="strong">
          {name}
        </Text>
        <RegionSparkline regionCode={place.code} />
      </View>
    </Tap>
  );
}
