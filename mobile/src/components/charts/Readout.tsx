import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { typeScale } from '@/theme/typography';
import { useFontScale } from '@/theme/useFontScale';
import { SeriesKey } from './Legend';
import type { ChartModel, Track } from './model';
import { usePointed, type Pointed } from './pointer';
import type { Unit } from './types';
import { bucketNotes, bucketText, isRange, readColumns, readingText } from './wording';

/** Room for the widest value, so that no cell moves or wraps as the values change. */
const VALUE_WIDTHS: Record<Unit, number> = { money: 84, count: 58, percent: 54, change: 70, index: 50 };
const RANGE_WIDTH = 140;

// Out of the flow, so that new text does not lay the page out again.
const { changing } = StyleSheet.create<{ changing: TextStyle }>({
  changing: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: '100%',
    height: '100%',
    ...Platform.select({ web: { contain: 'size layout', whiteSpace: 'nowrap' } as TextStyle }),
  },
});

function Heading({ overview, ...pointed }: Pointed & { overview: ReactNode }) {
  const format = useFormat();
  const bucket = usePointed(pointed);
  if (!bucket) return overview;
  return (
    <Text variant="label" weight="strong" numberOfLines={1} adjustsFontSizeToFit style={changing}>
      {bucketText(bucket, format)}
      <Text variant="caption" color="secondary">
        {['', ...bucketNotes(bucket, format)].join(' · ')}
      </Text>
    </Text>
  );
}

// A browser lets an unusually long value run on, where a phone would cut it.
const SHRINK_TO_FIT = Platform.OS !== 'web' && { numberOfLines: 1, adjustsFontSizeToFit: true };

function Value({ track, column, ...pointed }: Pointed & { track: Track; column: number }) {
  const format = useFormat();
  const bucket = usePointed(pointed);
  return (
    <Text variant="label" weight="heavy" style={changing} {...SHRINK_TO_FIT}>
      {bucket && readingText(track, bucket.readings[column], format)}
    </Text>
  );
}

interface ReadoutProps extends Pointed {
  model: ChartModel;
  /** The heading while there is no bucket to read. */
  overview?: ReactNode;
}

/** Stands above the plot, where no finger hides it. */
export const Readout = memo(function Readout({ model, overview, ...pointed }: ReadoutProps) {
  const fontScale = useFontScale();
  const roomFor = (track: Track) => ({
    width: (isRange(track) ? RANGE_WIDTH : VALUE_WIDTHS[track.unit]) * fontScale,
    height: typeScale.label.lineHeight * fontScale,
  });
  return (
    <View testID="chart-readout">
      <View style={{ minHeight: typeScale.body.lineHeight * fontScale }}>
        <Heading overview={overview} {...pointed} />
      </View>
      <View className="flex-row flex-wrap">
        {readColumns(model).map(({ track, column }) => (
          <View key={column} className="max-w-full flex-row flex-wrap items-center gap-x-1">
            <SeriesKey series={track.series} />
            <View style={roomFor(track)}>
              <Value track={track} column={column} {...pointed} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
});
