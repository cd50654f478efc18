import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StateMessage, Text } from '@/components/ui';
import { useChartText } from '@/i18n/charts';
import { useFormat } from '@/i18n/format';
import { grainInView, nearestBucket, readBuckets } from './buckets';
import { ChartTable } from './ChartTable';
import { Explorer } from './Explorer';
import { GUTTER, layOut } from './layout';
import { Legend } from './Legend';
import { MarkList } from './MarkList';
import { buildModel, type ChartModel } from './model';
import { PeriodBar } from './PeriodBar';
import { asIndices, withReferencesAligned } from './rebase';
import { holds, intersect, toDateRange } from './time';
import type { ChartData, ChartSelection, DateRange, Period } from './types';
import { useViewport } from './useViewport';
import { bucketText } from './wording';

const PAGE = { widest: 600, padding: 40 };

interface Presentation {
  /** Not drawn. It names the chart for screen readers, and its table and CSV file. */
  title: string;
  initialPeriod?: Period;
  /** Shows every line as an index that is 100 where the view begins. */
  rebased?: boolean;
  /** One line about the period in view. It stands in for the readout until the chart is touched. */
  overview?(period: DateRange): ReactNode;
  /** Choices of what to draw. They stay when there is nothing to draw. */
  options?: ReactNode;
  /** Lists what lies behind the selected bucket. */
  behind?(selection: ChartSelection): ReactNode;
  /** Rendered under the chart, for whatever follows its period. */
  children?(period: DateRange): ReactNode;
}

function Chart({
  source,
  title,
  initialPeriod = 'all',
  rebased,
  overview,
  options,
  behind,
  children,
}: Presentation & { source: ChartModel }) {
  const t = useChartText();
  const format = useFormat();
  // A first guess, so that the usual chart is drawn once and not again after layout.
  const pageWidth = Math.min(useWindowDimensions().width, PAGE.widest) - PAGE.padding;
  const [width, setWidth] = useState(pageWidth);
  const [selectedTime, setSelectedTime] = useState<number | null>(null);
  const [showsTable, setShowsTable] = useState(false);

  const viewport = useViewport(source, initialPeriod);
  const { view, settled, limits, period, controls } = viewport;
  const model = useMemo(
    () => (rebased ? asIndices : withReferencesAligned)(source, settled),
    [source, rebased, settled],
  );
  const grain = grainInView(model, view, width - GUTTER);
  const buckets = useMemo(() => readBuckets(model, grain), [model, grain]);
  const frame = useMemo(
    () => layOut(model, buckets, view, limits.bounds, width - GUTTER),
    [model, buckets, view, limits, width],
  );
  const selected = selectedTime === null ? undefined : nearestBucket(buckets, selectedTime);

  const showTable = useCallback(() => setShowsTable(true), []);
  const choosePeriod = useCallback(
    (chosen: Period) => {
      setSelectedTime(null);
      controls.choose(chosen);
    },
    [controls],
  );
  const days = useMemo(() => toDateRange(intersect(settled, source.extent)), [settled, source]);
  const heading = useMemo(() => overview?.(days), [overview, days]);
  const dependents = useMemo(() => children?.(days), [children, days]);

  return (
    <View className="gap-4">
      <View className="gap-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        <Explorer
          title={title}
          frame={frame}
          buckets={buckets}
          viewport={viewport}
          selected={selected}
          overview={heading}
          onSelect={setSelectedTime}
        />
        <View>
          <PeriodBar period={period} onChoose={choosePeriod} onShowTable={showTable} />
          {options}
        </View>
        {selected && (
          <>
            <MarkList marks={model.marks.filter(({ time }) => holds(selected, time))} />
            {behind?.({
              ...toDateRange(selected),
              label: bucketText(selected, format),
              clear: () => setSelectedTime(null),
            })}
          </>
        )}
        <Legend
          model={model}
          view={settled}
          buckets={buckets}
          overflows={frame.panels.some(({ overflows }) => overflows)}
        />
        <Text variant="caption" color="secondary">
          {t(period === null ? 'zoomedHint' : 'hint')}
        </Text>
      </View>
      {dependents}
      {showsTable && (
        <ChartTable
          title={title}
          model={model}
          view={settled}
          initialGrain={grain}
          onClosed={() => setShowsTable(false)}
        />
      )}
    </View>
  );
}

/** Values above and counts below on one time axis, with periods, zoom, a readout, a table and CSV. */
export function TimeChart({
  series,
  unit,
  gaps,
  provisionalFrom,
  marks,
  notes,
  through,
  present,
  finest,
  emptyMessage,
  ...presentation
}: ChartData & Presentation & { emptyMessage?: string }) {
  const t = useChartText();
  const model = useMemo(
    () => buildModel({ series, unit, gaps, provisionalFrom, marks, notes, through, present, finest }),
    [series, unit, gaps, provisionalFrom, marks, notes, through, present, finest],
  );
  if (model) return <Chart source={model} {...presentation} />;
  return (
    <>
      <StateMessage icon="analytics-outline" message={emptyMessage ?? t('empty')} />
      {presentation.options}
    </>
  );
}
