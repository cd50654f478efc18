import type { Trend } from '@apt/contract/api/trends';
import { changePct } from '@apt/contract/ratios';
import { max, min } from 'd3-array';
import { gapsIn, provisionalFrom, type ChartData, type Series } from '@/components/charts';
import { SLOTS, type Slot } from '@/components/property/comparison';
import { markingNote, trendPoints } from '@/components/trends/trendSeries';
import type { useCompareText } from '@/i18n/compare';
import { SLOT_LOOKS } from './sides';

/** Two trend lines and what lies between them, which is known only in months when both are. */
export function comparisonChart(
  trends: Record<Slot, Trend>,
  names: Record<Slot, string>,
  rebased: boolean,
  t: ReturnType<typeof useCompareText>,
): ChartData {
  const both = [trends.a, trends.b];
  const pricesOfB = new Map(trends.b.months.map(({ month, price }) => [month, price]));
  const between = (measure: (a: number, b: number) => number | null) =>
    trends.a.months.map(({ month, price: a }) => {
      const b = pricesOfB.get(month) ?? null;
      return { date: month, value: a === null || b === null ? null : measure(a, b) };
    });
  const lines = SLOTS.map((slot): Series => {
    const { letter, ...look } = SLOT_LOOKS[slot];
    return {
      type: 'line',
      label: `${letter} ${names[slot]}`,
      ...look,
      bridged: true,
      points: trendPoints(trends[slot], 'price'),
    };
  });
  // The chart would rebase a line of the gap too, so there the gap is only read out, as a percentage.
  const gap: Series = rebased
    ? {
        type: 'figure',
        label: t('premium'),
        color: 'body',
        unit: 'change',
        points: between((a, b) => changePct(b, a)),
      }
    : {
        type: 'line',
        label: t('gap'),
        color: 'body',
        thin: true,
        bridged: true,
        panel: t('gap'),
        points: between((a, b) => a - b),
      };
  const [gapsOfA, gapsOfB] = [gapsIn(trends.a.months), gapsIn(trends.b.months)];
  const sharesGaps = JSON.stringify(gapsOfA) === JSON.stringify(gapsOfB);
  const markedMonths = new Set(both.flatMap(({ marking }) => marking?.month ?? []));

  return {
    series: [...lines, gap],
    gaps: sharesGaps
      ? gapsOfA
      : lines.flatMap(({ label }, at) =>
          gapsIn(both[at]!.months, { subject: label, series: [label, gap.label] }),
        ),
    notes: [...markedMonths].map((month) => markingNote(trends.a.kind, month)),
    provisionalFrom: min(both, ({ months }) => provisionalFrom(months)),
    through: max(both, ({ months }) => months.at(-1)?.month),
    finest: 'month',
  };
}
