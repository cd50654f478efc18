import type { DealColumns, Trend } from '@apt/contract/api/trends';
import { addDays } from '@apt/contract/dates';
import { leaseRatio } from '@apt/contract/ratios';
import type { DealKind } from '@apt/contract/vocabulary';
import { cumsum, max, min } from 'd3-array';
import {
  gapsIn,
  provisionalFrom,
  type ChartData,
  type ChartMark,
  type Point,
  type Series,
} from '@/components/charts';
import type { useCommonText } from '@/i18n/common';
import { useTrendText } from '@/i18n/trends';

export interface TrendWords {
  t: ReturnType<typeof useTrendText>;
  common: ReturnType<typeof useCommonText>;
}

export interface References {
  district: boolean;
  announced: boolean;
}

export const KIND_COLORS = { sale: 'accent', lease: 'blue', monthly: 'green' } as const;

export const toPoints = (deals: DealColumns | undefined, column: 'prices' | 'monthlyRents'): Point[] =>
  deals ? Array.from(cumsum(deals.days), (date, index) => ({ date, value: deals[column][index]! })) : [];

export function trendPoints({ months, marking }: Trend, field: 'price' | 'monthlyRent'): Point[] {
  const points = months.map((month) => ({ date: month.month, value: month[field] }));
  // The step that a new mark makes is no price move, so the line does not climb it.
  return marking && marking.shift !== 1
    ? [...points, { date: addDays(`${marking.month}-01`, -1), value: null }]
    : points;
}

function kindSeries(trend: Trend, isPaired: boolean, { t, common }: TrendWords): Series[] {
  const { kind, size, deals } = trend;
  const color = KIND_COLORS[kind];
  const named = (name: string) => (size === 0 ? t('perArea', { name }) : name);
  const measures =
    kind === 'monthly'
      ? ([
          { label: named(t('rent')), field: 'monthlyRent', column: 'monthlyRents' },
          { label: named(t('deposit')), field: 'price', column: 'prices' },
        ] as const)
      : ([
          {
            label: t(size === 0 ? 'perArea' : 'trend', { name: common(kind) }),
            field: 'price',
            column: 'prices',
          },
        ] as const);
  const offMarket =
    kind === 'sale'
      ? ({ label: t('direct'), shape: 'diamond' } as const)
      : ({ label: t('renewal'), shape: 'ring' } as const);
  const isSecond = isPaired && kind === 'lease';
  const counted = [deals?.ordinary, deals?.offMarket, deals?.shares].flatMap((group) =>
    Array.from(cumsum(group?.days ?? [])),
  );
  return [
    ...measures.flatMap(({ label, field, column }): Series[] => {
      const panel = measures.length > 1 ? label : undefined;
      return [
        {
          type: 'line',
          label,
          color,
          panel,
          points: trendPoints(trend, field),
          bridged: true,
          // Beside a second line, a label would hide it.
          extremes: !isPaired && !panel,
        },
        {
          type: 'dots',
          label: t(`${kind}Deal`),
          color,
          panel,
          shape: isSecond ? 'square' : 'dot',
          points: toPoints(deals?.ordinary, column),
        },
        { type: 'dots', ...offMarket, color: 'secondary', panel, points: toPoints(deals?.offMarket, column) },
        {
          type: 'dots',
          label: t('cancelled'),
          color: 'secondary',
          panel,
          shape: 'cross',
          points: toPoints(deals?.cancelled, column),
        },
      ];
    }),
    {
      type: 'bars',
      label: isPaired ? t('kindVolume', { kind: common(kind) }) : t('volume'),
      color,
      points: counted.map((date) => ({ date, value: 1 })),
    },
  ];
}

function gapSeries(sale: Trend, lease: Trend, { t }: TrendWords): Series[] {
  const leasePrices = new Map(lease.months.map(({ month, price }) => [month, price]));
  const points = sale.months.map(({ month, price }) => ({
    date: month,
    low: leasePrices.get(month) ?? null,
    high: price,
  }));
  return [
    { type: 'band', label: t('gap'), color: 'accent', difference: true, points },
    {
      type: 'figure',
      label: t('leaseRatio'),
      color: 'body',
      unit: 'percent',
      points: points.map(({ date, low, high }) => ({ date, value: leaseRatio(low, high) })),
    },
  ];
}

function referenceSeries(
  { months, announced }: Trend,
  shown: References,
  main: string,
  { t }: TrendWords,
): Series[] {
  const announcedIn = new Map(announced.map(({ year, price }) => [String(year), price]));
  const district: Series = {
    type: 'line',
    label: t('district'),
    color: 'body',
    stroke: 'dashed',
    thin: true,
    startsOn: main,
    points: months.map(({ month, districtIndex }) => ({ date: month, value: districtIndex })),
  };
  const announcedLine: Series = {
    type: 'line',
    label: t('announced'),
    color: 'green',
    step: true,
    thin: true,
    points: months.map(({ month }) => ({ date: month, value: announcedIn.get(month.slice(0, 4)) ?? null })),
  };
  return [...(shown.district ? [district] : []), ...(shown.announced ? [announcedLine] : [])];
}

export const markingNote = (kind: DealKind, month: string): ChartMark => ({
  date: month,
  label: useTrendText.now(kind === 'sale' ? 'directFrom' : 'renewalFrom'),
});

/** `other` is the lease trend beside a sale trend, or the reverse. */
export function trendChart(
  main: Trend,
  other: Trend | undefined,
  references: References,
  words: TrendWords,
): ChartData {
  const trends = other ? (main.kind === 'sale' ? [main, other] : [other, main]) : [main];
  const parts = trends.map((trend) => ({ trend, series: kindSeries(trend, trends.length > 1, words) }));
  const own = parts.flatMap(({ series }) => series);
  const mainLine = parts.find(({ trend }) => trend === main)!.series[0]!.label;
  return {
    series: [
      ...own.filter(({ type }) => type !== 'bars'),
      ...(other ? gapSeries(trends[0]!, trends[1]!, words) : []),
      ...referenceSeries(main, references, mainLine, words),
      ...own.filter(({ type }) => type === 'bars'),
    ],
    gaps: parts.flatMap(({ trend, series }) =>
      gapsIn(trend.months, { subject: words.common(trend.kind), series: series.map(({ label }) => label) }),
    ),
    notes: trends.flatMap(({ kind, marking }) => (marking ? markingNote(kind, marking.month) : [])),
    provisionalFrom: min(trends, ({ months }) => provisionalFrom(months)),
    through: max(trends, ({ months }) => months.at(-1)?.month),
    finest: 'week',
  };
}
