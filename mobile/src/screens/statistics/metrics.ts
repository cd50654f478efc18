import type { RegionStat } from '@apt/contract/api/statistics';
import { DEAL_KINDS, type DealKind } from '@apt/contract/vocabulary';
import type { Unit } from '@/components/charts';
import type { Format } from '@/i18n/format';

/** Each metric's unit, and the kinds of deal that it can be shown for, the usual one first. */
export const METRICS = {
  priceIndex: { unit: 'index', kinds: ['sale', 'lease'] },
  avgPrice: { unit: 'money', kinds: ['sale'] },
  pricePerM2: { unit: 'money', kinds: ['sale'] },
  leasePrice: { unit: 'money', kinds: ['lease'] },
  leaseRatio: { unit: 'percent', kinds: ['lease'] },
  dealVolume: { unit: 'count', kinds: DEAL_KINDS },
  listingVolume: { unit: 'count', kinds: DEAL_KINDS },
} as const satisfies Partial<Record<keyof RegionStat, { unit: Unit; kinds: readonly DealKind[] }>>;

export type Metric = keyof typeof METRICS;
export const METRIC_NAMES = Object.keys(METRICS) as Metric[];

export function figureText(
  metric: Exclude<Metric, 'priceIndex'>,
  value: number | null,
  format: Format,
): string {
  const { unit } = METRICS[metric];
  return unit === 'money' ? format.money(value, 'short') : format[unit](value);
}

/** The mean price of leases is their deposit. */
export const figureName = (metric: Metric, kind: DealKind): Metric | 'avgDeposit' =>
  metric === 'avgPrice' && kind !== 'sale' ? 'avgDeposit' : metric;

/** One for each region that can be shown at once. */
export const REGION_LOOKS = [
  { color: 'accent', stroke: 'solid' },
  { color: 'blue', stroke: 'dashed' },
  { color: 'green', stroke: 'dotted' },
] as const;
