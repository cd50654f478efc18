import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { DASH, useFormat } from '@/i18n/format';
import { useFontScale } from '@/theme/useFontScale';
import type { Bucket } from './buckets';
import { SeriesKey } from './Legend';
import type { ChartModel } from './model';
import { bucketNotes, bucketText, readColumns, readingText } from './wording';

const CELL_WIDTH = 84;

// Plain styles, as this is rendered on every step of a scrub.
const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2, paddingVertical: 4 },
  cell: { flexGrow: 1, maxWidth: '100%', justifyContent: 'space-between' },
});

/** Stands above the plot, where no finger hides it. Its cells keep their places as the values change. */
export const Readout = memo(function Readout({ model, bucket }: { model: ChartModel; bucket?: Bucket }) {
  const format = useFormat();
  const fontScale = useFontScale();
  return (
    <View testID="chart-readout">
      <Text variant="caption" weight="strong">
        {bucket ? bucketText(bucket, format) : DASH}
        <Text variant="caption" color="secondary">
          {bucket && ['', ...bucketNotes(bucket, format)].join(' · ')}
        </Text>
      </Text>
      <View style={styles.cells}>
        {readColumns(model).map(({ track, column }) => {
          const { series } = track;
          const widths = series.type === 'band' && !series.difference ? 1.7 : 1;
          return (
            <View key={column} style={[styles.cell, { flexBasis: CELL_WIDTH * widths * fontScale }]}>
              <SeriesKey series={series} />
              <Text weight="heavy">{readingText(track, bucket?.readings[column], format)}</Text>
            </View>
          );
        })}
      </View>
    </View>
  );
});
