import type { MonthState } from '@apt/contract/api/trends';
import { DEAL_KINDS, type DealKind } from '@apt/contract/vocabulary';

/**
 * `marked` counts the deals that say whether they were off the market, and `priced` those that set a price level.
 * `price` and `area` are the sums of the latter, the area in 0.01 m².
 */
const KIND_SUMS = ['volume', 'marked', 'priced', 'price', 'area'] as const;
type KindSum = `${DealKind}.${(typeof KIND_SUMS)[number]}`;

/** The paired sums hold the mean prices of each size that was both let and sold. */
export type Sum = KindSum | 'paired.sale' | 'paired.lease';

const SUMS: Sum[] = [
  ...DEAL_KINDS.flatMap((kind) => KIND_SUMS.map((sum): Sum => `${kind}.${sum}`)),
  'paired.sale',
  'paired.lease',
];

/**
 * A region's deals of one property type, summed by month from `first` on. Every sum is of whole numbers, so a
 * province is exactly its districts added up, in any order.
 */
export interface Tally {
  first: number;
  sums: Record<Sum, number[]>;
  states: Record<DealKind, MonthState[]>;
}

export const byKind = <Value>(valueOf: (kind: DealKind) => Value) =>
  Object.fromEntries(DEAL_KINDS.map((kind) => [kind, valueOf(kind)])) as Record<DealKind, Value>;

export const lengthOf = ({ states }: Pick<Tally, 'states'>): number => states.sale.length;

export const stateIn = ({ first, states }: Tally, kind: DealKind, month: number): MonthState =>
  states[kind][month - first] ?? 'missing';

export const zeroSums = (length: number) =>
  Object.fromEntries(SUMS.map((sum) => [sum, new Array<number>(length).fill(0)])) as Tally['sums'];

export function addSums(total: Tally['sums'], part: Tally['sums'], offset = 0): void {
  for (const sum of SUMS) part[sum].forEach((value, index) => (total[sum][index + offset]! += value));
}

/** A dong with no deals had none in the months that its district covers. */
export function untraded(district: Tally | undefined): Tally {
  const { first, states } = district ?? { first: 0, states: byKind(() => []) };
  return { first, states, sums: zeroSums(lengthOf({ states })) };
}

/** Once a source has the mark, far more deals than this carry it, though never all. */
const MARKED_SHARE = 0.2;

/** The month that best parts unmarked deals from marked ones. Null if marks were always there, or never. */
export function markingMonth({ first, sums }: Tally, kind: DealKind): number | null {
  const [volume, marked] = [sums[`${kind}.volume`], sums[`${kind}.marked`]];
  const earliest = volume.findIndex((count) => count > 0);
  let best = { at: earliest, score: 0 };
  for (let at = volume.length - 1, score = 0; at >= 0; at--) {
    score += marked[at]! - MARKED_SHARE * volume[at]!;
    if (score > best.score) best = { at, score };
  }
  return best.at > earliest ? first + best.at : null;
}
