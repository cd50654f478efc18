import type { Headline, PropertySort } from '@apt/contract/api/properties';
import { toDayNumber } from '@apt/contract/dates';
import { pricePerM2 } from '@apt/contract/sizes';
import { range } from 'd3-array';
import { kindRank, type Match } from './entry';

type Figure = (match: Match) => number | null | undefined;
type Order = Exclude<PropertySort, 'relevance'>;

const ABOVE_ANY_PRICE = 1e11;

/** A lease that stands in for a missing sale would pass for the cheapest of them, so each kind is sorted apart. */
const byKind =
  (price: (headline: Headline) => number): Figure =>
  (match) =>
    match.headline && kindRank(match) * ABOVE_ANY_PRICE + price(match.headline);

const highestFirst =
  (figure: Figure): Figure =>
  (match) =>
    -(figure(match) ?? -Infinity);

const ORDERS: Record<Order, Figure> = {
  recentDeal: highestFirst(({ headline }) => headline && toDayNumber(headline.dealDate)),
  lowPrice: byKind((deal) => (deal.whole ?? deal).price),
  highPrice: byKind((deal) => -(deal.whole ?? deal).price),
  lowPricePerArea: byKind(({ price, size }) => pricePerM2(price, size)),
  yearRise: highestFirst(({ headline }) => headline?.yearChangePct),
  peakFall: ({ headline }) => headline?.fromPeakPct,
  leaseRatio: highestFirst(({ headline }) => headline?.leaseRatio),
  households: highestFirst(({ property }) => property.households),
  newest: highestFirst(({ property }) => property.yearBuilt),
};

/** The lowest comes first, and an unknown value last. */
export const sortKey = (match: Match, order: Order): number => ORDERS[order](match) ?? Infinity;

/** The `count` rows with the lowest keys, in order. Most rows are dismissed by one comparison. */
export function firstByKey(rows: ArrayLike<number>, keys: ArrayLike<number>, count: number): number[] {
  const best = (some: number[]) => some.sort((a, b) => keys[a]! - keys[b]! || a - b).slice(0, count);
  let kept: number[] = [];
  let bar = Infinity;
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at]!;
    if (keys[row]! > bar || kept.push(row) < 2 * count) continue;
    kept = best(kept);
    bar = keys[kept.at(-1)!]!;
  }
  return best(kept);
}

/** Ties and `relevance` keep the given order. */
export function sortMatches(matches: Match[], sort: PropertySort): Match[] {
  if (sort === 'relevance') return matches;
  const keys = matches.map((match) => sortKey(match, sort));
  return firstByKey(range(matches.length), keys, matches.length).map((at) => matches[at]!);
}
