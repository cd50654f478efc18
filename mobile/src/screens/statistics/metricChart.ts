import type { RegionStats } from '@apt/contract/api/statistics';
import type { DealKind } from '@apt/contract/vocabulary';
import { min } from 'd3-array';
import { gapsIn, provisionalFrom, type ChartData, type Series } from '@/components/charts';
import { KIND_COLORS, markingNote } from '@/components/trends/trendSeries';
import { useCommonText } from '@/i18n/common';
import { useStatisticsText } from '@/i18n/statistics';
import { METRICS, REGION_LOOKS, type Metric } from './metrics';

export type NamedStats = RegionStats & { name: string };

const t = useStatisticsText.now;

const pointsOf = ({ items }: RegionStats, field: Metric | 'changePct') =>
  items.map((stat) => ({ date: stat.month, value: stat[field] }));

/** The first region is the screen's own, whose volume stands below the lines. */
export function metricChart(regions: NamedStats[], metric: Metric, kind: DealKind): ChartData {
  const main = regions[0]!;
  const isAlone = regions.length === 1;
  const color = isAlone ? KIND_COLORS[kind] : REGION_LOOKS[0].color;
  const kindName = useCommonText.now(kind);
  const bars: Series = {
    type: 'bars',
    label: t('volumeOf', { name: isAlone ? kindName : `${main.name} ${kindName.toLowerCase()}` }),
    color,
    points: pointsOf(main, 'dealVolume'),
  };
  const lines = regions.map((region, index): Series => ({
    type: 'line',
    ...REGION_LOOKS[index]!,
    ...(isAlone ? { label: t(metric), color, extremes: true } : { label: region.name }),
    summed: metric === 'dealVolume',
    points: pointsOf(region, metric),
  }));
  const monthlyChange: Series = {
    type: 'figure',
    label: t('monthlyChange'),
    color,
    unit: 'change',
    points: pointsOf(main, 'changePct'),
  };
  const { unit } = METRICS[metric];

  if (metric === 'listingVolume') {
    const reported = main.items.map(
      ({ month, listingVolume }) =>
        ({ month, state: listingVolume === null ? 'missing' : 'complete' }) as const,
    );
    return { unit, series: lines, gaps: gapsIn(reported, { subject: main.name, series: [lines[0]!.label] }) };
  }
  const withVolume = [...lines, ...(isAlone && metric === 'priceIndex' ? [monthlyChange] : []), bars];
  return {
    unit,
    series: metric === 'dealVolume' ? (isAlone ? [bars] : lines) : withVolume,
    gaps: regions.flatMap(({ name, items }, index) =>
      gapsIn(items, { subject: name, series: [lines[index]!.label, ...(index === 0 ? [bars.label] : [])] }),
    ),
    provisionalFrom: min(regions, ({ items }) => provisionalFrom(items)),
    // The index is linked across the mark, and volume counts every deal.
    notes:
      main.markedFrom && (unit === 'money' || unit === 'percent') ? [markingNote(kind, main.markedFrom)] : [],
  };
}
