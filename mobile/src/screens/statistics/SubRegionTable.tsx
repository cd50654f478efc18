import type { SubRegionStat } from '@apt/contract/api/statistics';
import { toCsv } from '@apt/contract/csv';
import { ascending } from 'd3-array';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { csvHeading, SaveCsvButton, Sparkline } from '@/components/charts';
import { Change, Icon, QueryView, Section, Tap, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStatisticsText } from '@/i18n/statistics';
import { useSubRegionStats, type StatsSelection } from '@/lib/api/statistics';
import { useRoomForText } from '@/theme/useFontScale';
import { figureName, figureText, METRIC_NAMES, METRICS, type Metric } from './metrics';

type Column = 'name' | 'changePct' | 'figure';

const FIGURES = METRIC_NAMES.filter((metric) => metric !== 'priceIndex');
const WIDTHS = { name: 'flex-[7]', changePct: 'flex-[7]', figure: 'flex-[4]' };
const STACKED_WIDTHS = { name: 'w-full', changePct: 'flex-1 pb-2', figure: 'flex-1 pb-2' };

interface SubRegionTableProps extends Required<
  Pick<StatsSelection, 'regionCode' | 'type' | 'kind' | 'from' | 'to'>
> {
  metric: Metric;
  regionName: string;
}

export const SubRegionTable = memo(function SubRegionTable({
  metric,
  regionName,
  ...selection
}: SubRegionTableProps) {
  const t = useStatisticsText();
  const format = useFormat();
  const widths = useRoomForText() === 'usual' ? WIDTHS : STACKED_WIDTHS;
  const query = useSubRegionStats(selection);
  const [chosenOrder, setOrder] = useState<{ column: Column; rising: boolean }>();
  const order = chosenOrder ?? { column: metric === 'priceIndex' ? 'changePct' : 'figure', rising: false };
  const figure = metric === 'priceIndex' ? 'avgPrice' : metric;
  const headings = {
    name: t('region'),
    changePct: t('change'),
    figure: t(figureName(figure, selection.kind)),
  };

  const keyOf = (row: SubRegionStat) =>
    ({ name: format.region(row), changePct: row.changePct, figure: row[figure] })[order.column];
  // Unknown values go last in either direction.
  const compare = (a: SubRegionStat, b: SubRegionStat) =>
    Number(keyOf(a) === null) - Number(keyOf(b) === null) ||
    ascending(keyOf(a) ?? 0, keyOf(b) ?? 0) * (order.rising ? 1 : -1);
  const rows = [...(query.data?.items ?? [])].sort(compare);
  const { from, to, type, kind } = selection;
  const exported = FIGURES.filter((name) => kind === 'sale' || name !== 'pricePerM2');
  const asCsv = () =>
    toCsv([
      [
        t('region'),
        csvHeading(t('priceIndex'), 'percent'),
        ...exported.map((name) => csvHeading(t(figureName(name, kind)), METRICS[name].unit)),
      ],
      ...rows.map((row) => [format.region(row), row.changePct, ...exported.map((name) => row[name])]),
    ]);

  if (query.data?.total === 0) return null;
  return (
    <Section
      title={t('subRegions')}
      hint={t('subRegionsHint', { from: format.month(from), to: format.month(to) })}
    >
      <QueryView query={query}>
        {() => (
          <>
            <View role="table" aria-label={t('subRegions')} aria-busy={query.isPlaceholderData}>
              <View role="row" className="flex-row flex-wrap gap-x-1">
                {(Object.keys(headings) as Column[]).map((column) => {
                  const isSorted = column === order.column;
                  return (
                    <View
                      key={column}
                      role="columnheader"
                      aria-sort={isSorted ? (order.rising ? 'ascending' : 'descending') : undefined}
                      className={widths[column]}
                    >
                      <Tap
                        label={t('sortBy', { column: headings[column] })}
                        onPress={() =>
                          setOrder({ column, rising: isSorted ? !order.rising : column === 'name' })
                        }
                        className={`min-h-11 flex-row items-center gap-0.5 ${column === 'name' ? '' : 'justify-end'}`}
                      >
                        <Text
                          variant="caption"
                          weight="strong"
                          color={isSorted ? 'body' : 'secondary'}
                          className="shrink text-right"
                        >
                          {headings[column]}
                        </Text>
                        <Icon
                          name={isSorted ? (order.rising ? 'arrow-up' : 'arrow-down') : 'swap-vertical'}
                          size={12}
                          color={isSorted ? 'body' : 'faint'}
                        />
                      </Tap>
                    </View>
                  );
                })}
              </View>
              {rows.map((row) => (
                <View
                  key={row.code}
                  role="row"
                  className="flex-row flex-wrap items-center gap-x-1 border-t border-hairline"
                >
                  <View role="rowheader" className={widths.name}>
                    <Tap
                      role="link"
                      label={t('open', { name: format.region(row) })}
                      onPress={() =>
                        router.push({
                          pathname: '/statistics',
                          params: { region: row.code, metric, type, kind },
                        })
                      }
                      className="min-h-12 flex-row items-center"
                    >
                      <Text variant="label" weight="strong" className="shrink">
                        {format.region(row)}
                      </Text>
                      <Icon name="chevron-forward" size={13} color="faint" />
                    </Tap>
                  </View>
                  <View
                    role="cell"
                    className={`flex-row flex-wrap items-center justify-between ${widths.changePct}`}
                  >
                    <Sparkline values={row.trend} width={40} height={24} />
                    <Change percent={row.changePct} />
                  </View>
                  <Text role="cell" variant="label" weight="strong" className={`text-right ${widths.figure}`}>
                    {figureText(figure, row[figure], format)}
                  </Text>
                </View>
              ))}
            </View>
            <SaveCsvButton quiet name={`${regionName} ${kind} ${from} ${to}`} write={asCsv} />
          </>
        )}
      </QueryView>
    </Section>
  );
});
