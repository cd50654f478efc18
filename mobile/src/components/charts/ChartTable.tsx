import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { PillChoice, Sheet, Text, WideButton } from '@/components/ui';
import { useChartText } from '@/i18n/charts';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { useFontScale } from '@/theme/useFontScale';
import { readBuckets } from './buckets';
import type { ChartModel } from './model';
import { SaveCsvButton } from './SaveCsvButton';
import { grainsFrom, overlaps, type Span } from './time';
import type { Grain } from './types';
import { bucketsAsCsv, bucketText, readColumns, readingText } from './wording';

const PAGE_ROWS = 64;
const COLUMN_WIDTH = 92;

interface ChartTableProps {
  title: string;
  model: ChartModel;
  view: Span;
  initialGrain: Grain;
  onClosed(): void;
}

/** The figures in view, newest first. */
export function ChartTable({ title, model, view, initialGrain, onClosed }: ChartTableProps) {
  const t = useChartText();
  const common = useCommonText();
  const format = useFormat();
  const [open, setOpen] = useState(true);
  const [grain, setGrain] = useState(initialGrain);
  const [rowCount, setRowCount] = useState(PAGE_ROWS);
  const buckets = useMemo(
    () => readBuckets(model, grain).filter((bucket) => overlaps(bucket, view)),
    [model, grain, view],
  );
  const columns = readColumns(model);
  const cell = { width: COLUMN_WIDTH * useFontScale(), flexGrow: 1 };

  return (
    <Sheet
      open={open}
      title={title}
      onClose={() => setOpen(false)}
      onHidden={onClosed}
      footer={<SaveCsvButton name={title} write={() => bucketsAsCsv(model, buckets)} />}
    >
      <PillChoice
        label={t('grain')}
        options={grainsFrom(model.finest).map((value) => ({ value, label: t(value) }))}
        value={grain}
        onChange={setGrain}
      />
      {grain !== model.finest && model.tracks.some(({ series }) => series.type === 'line') && (
        <Text variant="caption" color="secondary">
          {t('closingValues')}
        </Text>
      )}
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <View role="table" aria-label={title} className="grow">
          <View role="row" className="flex-row items-end pb-2">
            {[t('period'), ...columns.map(({ track }) => track.series.label)].map((heading, index) => (
              <Text
                key={index}
                role="columnheader"
                variant="caption"
                color="secondary"
                style={cell}
                className={index > 0 ? 'pl-1 text-right' : ''}
              >
                {heading}
              </Text>
            ))}
          </View>
          {buckets
            .slice(-rowCount)
            .reverse()
            .map((bucket) => (
              <View
                key={bucket.start}
                role="row"
                className="flex-row items-center border-t border-hairline py-2"
              >
                <View role="rowheader" style={cell}>
                  <Text variant="label">{bucketText(bucket, format)}</Text>
                  {bucket.status && (
                    <Text variant="caption" color="secondary">
                      {t(bucket.status)}
                    </Text>
                  )}
                </View>
                {columns.map(({ track, column }) => (
                  <Text
                    key={column}
                    role="cell"
                    variant="label"
                    weight="strong"
                    style={cell}
                    className="pl-1 text-right"
                  >
                    {readingText(track, bucket.readings[column], format)}
                  </Text>
                ))}
              </View>
            ))}
        </View>
      </ScrollView>
      {buckets.length > rowCount && (
        <WideButton
          look="quiet"
          label={common('showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROWS)}
        />
      )}
    </Sheet>
  );
}
