import type { ListingDay, ListingTrend } from '@apt/contract/api/listings';
import type { Trend } from '@apt/contract/api/trends';
import { toDayNumber } from '@apt/contract/dates';
import { DEAL_KINDS, type DealKind } from '@apt/contract/vocabulary';
import { gapsIn, provisionalFrom, type ChartData, type Series } from '@/components/charts';
import { KIND_COLORS, toPoints } from '@/components/trends/trendSeries';
import { useCommonText } from '@/i18n/common';
import type { useListingText } from '@/i18n/listings';

type Words = ReturnType<typeof useListingText>;

const STROKES = { sale: 'solid', lease: 'dashed', monthly: 'dotted' } as const;
/** Deals from just before the first feed give a new partner's prices something to stand against. */
const DAYS_OF_EARLIER_DEALS = 90;

const daily = (days: ListingDay[], valueOf: (day: ListingDay) => number | null) =>
  days.map((day) => ({ date: day.date, value: valueOf(day) }));

export function countChart({ days, gaps }: ListingTrend, chosen: DealKind, t: Words): ChartData {
  const lines = [chosen, ...DEAL_KINDS.filter((kind) => kind !== chosen)].map((kind): Series => ({
    type: 'line',
    label: useCommonText.now(kind),
    color: KIND_COLORS[kind],
    stroke: STROKES[kind],
    thin: kind !== chosen,
    points: daily(days, ({ counts }) => counts[kind]),
  }));
  return {
    unit: 'count',
    gaps,
    series: [
      ...lines,
      {
        type: 'bars',
        label: t('added'),
        color: KIND_COLORS[chosen],
        points: daily(days, ({ added }) => added),
      },
      {
        type: 'bars',
        label: t('withdrawn'),
        color: 'secondary',
        below: true,
        points: daily(days, ({ withdrawn }) => withdrawn),
      },
    ],
  };
}

export function askingChart(
  { days, gaps }: ListingTrend,
  trend: Trend | undefined,
  kind: DealKind,
  t: Words,
): ChartData {
  const firstDay = toDayNumber(days[0]!.date) - DAYS_OF_EARLIER_DEALS;
  const deals = toPoints(trend?.deals?.ordinary, kind === 'monthly' ? 'monthlyRents' : 'prices');
  return {
    gaps: gaps.map((gap) => ({ ...gap, series: [t('lowest'), t('median')] })),
    series: [
      {
        type: 'line',
        label: t('lowest'),
        color: KIND_COLORS[kind],
        step: true,
        points: daily(days, ({ lowest }) => lowest),
      },
      {
        type: 'line',
        label: t('median'),
        color: 'secondary',
        stroke: 'dashed',
        thin: true,
        points: daily(days, ({ median }) => median),
      },
      {
        type: 'dots',
        label: t('deals'),
        color: 'body',
        points: deals.filter(({ date }) => Number(date) >= firstDay),
      },
    ],
  };
}

export const dealVolumeChart = ({ kind, months }: Trend, t: Words): ChartData => ({
  unit: 'count',
  gaps: gapsIn(months),
  provisionalFrom: provisionalFrom(months),
  series: [
    {
      type: 'bars',
      label: t('dealVolume'),
      color: KIND_COLORS[kind],
      points: months.map(({ month, volume }) => ({ date: month, value: volume })),
    },
  ],
});
