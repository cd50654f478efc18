import type { MonthState } from '@apt/contract/api/trends';
import type { DealKind } from '@apt/contract/vocabulary';
import { mean, range, sum } from 'd3-array';
import { addSums, byKind, lengthOf, stateIn, zeroSums, type Tally } from './tally';

/** With less of its usual trade covered than this, a province's figure would show the hole and not the market. */
const LEAST_COVERED_SHARE = 0.95;

const usualVolume = ({ sums, states }: Tally, kind: DealKind): number =>
  mean(sums[`${kind}.volume`].filter((_, at) => states[kind][at] !== 'missing')) ?? 0;

function provinceStates(districts: Tally[], kind: DealKind, months: number[]): MonthState[] {
  const members = districts
    .filter(({ states }) => states[kind].some((state) => state !== 'missing'))
    .map((tally) => ({ tally, weight: usualVolume(tally, kind) }));
  const whole = sum(members, ({ weight }) => weight);
  return months.map((month) => {
    const states = members.map(({ tally }) => stateIn(tally, kind, month));
    const known = members.filter((_, index) => states[index] !== 'missing');
    if (known.length === 0 || sum(known, ({ weight }) => weight) < whole * LEAST_COVERED_SHARE)
      return 'missing';
    if (states.includes('provisional')) return 'provisional';
    return known.length < members.length || states.includes('partial') ? 'partial' : 'complete';
  });
}

export function tallyProvince(districts: Tally[]): Tally {
  const first = Math.min(...districts.map((tally) => tally.first));
  const months = range(first, Math.max(...districts.map((tally) => tally.first + lengthOf(tally))));
  const sums = zeroSums(months.length);
  for (const district of districts) addSums(sums, district.sums, district.first - first);
  return { first, sums, states: byKind((kind) => provinceStates(districts, kind, months)) };
}
