import type { Headline, PropertySort } from '@apt/contract/api/properties';
import { pricePerM2 } from '@apt/contract/sizes';
import { DEAL_KINDS } from '@apt/contract/vocabulary';
import { quickselect, range } from 'd3-array';
import type { Match } from './entry';

type SortKey = (match: Match, priced: Headline | null) => number | string | null | undefined;

const ORDERS: Record<Exclude<PropertySort, 'relevance'>, [SortKey, 'up' | 'down']> = {
  recentDeal: [({ headline }) => headline?.dealDate, 'down'],
  lowPrice: [(_, priced) => (priced?.whole ?? priced)?.price, 'up'],
  highPrice: [(_, priced) => (priced?.whole ?? priced)?.price, 'down'],
  lowPricePerArea: [(_, priced) => priced && pricePerM2(priced.price, priced.size), 'up'],
  yearRise: [({ headline }) => headline?.yearChangePct, 'down'],
  peakFall: [({ headline }) => headline?.fromPeakPct, 'up'],
  leaseRatio: [({ headline }) => headline?.leaseRatio, 'down'],
  households: [({ property }) => property.households, 'down'],
  newest: [({ property }) => property.yearBuilt, 'down'],
};

/** The first `count` matches in this order. Unknown values come last; ties and `relevance` keep the given order. */
export function sortMatches(matches: Match[], sort: PropertySort, count = matches.length): Match[] {
  if (sort === 'relevance') return matches.slice(0, count);
  const [keyOf, direction] = ORDERS[sort];
  // A lease that stands in for a missing sale would pass for the cheapest of them.
  const kind = DEAL_KINDS.find((each) => matches.some(({ headline }) => headline?.kind === each));
  const keys = matches.map(
    (match) => keyOf(match, match.headline?.kind === kind ? match.headline : null) ?? null,
  );
  const sign = direction === 'up' ? 1 : -1;
  function compare(a: number, b: number): number {
    const [first, second] = [keys[a] ?? null, keys[b] ?? null];
    if (first === second) return a - b;
    if (first === null || second === null) return first === null ? 1 : -1;
    return first < second ? -sign : sign;
  }

  const positions = range(matches.length);
  if (count < positions.length)
    quickselect(positions, count, 0, positions.length - 1, (a, b) => compare(a as number, b as number));
  return positions
    .slice(0, count)
    .sort(compare)
    .map((position) => matches[position]!);
}
