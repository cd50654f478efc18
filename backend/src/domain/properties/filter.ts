import type { Headline, PropertyFilters } from '@apt/contract/api/properties';
import { sizeOf } from '@apt/contract/sizes';
import { DEAL_KINDS } from '@apt/contract/vocabulary';
import { usualHeadline, type CatalogueEntry, type Match } from './entry';

export interface Filtered {
  matches: Match[];
  /** Left out only because a filtered value is unknown. */
  unjudged: number;
}

type Verdict = 'in' | 'out' | 'unknown';

const isSet = (...ends: unknown[]): boolean => ends.some((end) => end !== undefined);

function rangeJudge(min?: number, max?: number): (value: number | null) => Verdict {
  const [low, high, whenUnknown] = [min ?? 0, max ?? Infinity, isSet(min, max) ? 'unknown' : 'in'] as const;
  return (value) => (value === null ? whenUnknown : value >= low && value <= high ? 'in' : 'out');
}

/** Price and area must hold for one and the same size. */
function dealJudge({ kind, minPrice, maxPrice, minArea, maxArea }: PropertyFilters) {
  if (!isSet(kind, minPrice, maxPrice, minArea, maxArea)) return usualHeadline;
  const kinds = kind ? [kind] : isSet(minPrice, maxPrice) ? (['sale'] as const) : DEAL_KINDS;
  const judgePrice = rangeJudge(minPrice, maxPrice);
  const judgeSize = rangeJudge(minArea && sizeOf(minArea), maxArea);

  return ({ headlines, sizes }: CatalogueEntry): Headline | Exclude<Verdict, 'in'> => {
    let judged = kind !== undefined && sizes.length > 0;
    for (const each of kinds) {
      for (const headline of headlines[each]) {
        const price = (headline.whole ?? headline).price;
        const size = headline.whole ? sizeOf(headline.whole.areaM2) : headline.size;
        if (judgePrice(price) === 'in' && judgeSize(size) === 'in') return headline;
        judged = true;
      }
    }
    return judged ? 'out' : 'unknown';
  };
}

/** The one filter of Search and the map. Matches keep the order of `properties`. */
export function filterProperties(
  properties: readonly CatalogueEntry[],
  filters: PropertyFilters,
  today: string,
): Filtered {
  const thisYear = Number(today.slice(0, 4));
  const judgeHouseholds = rangeJudge(filters.minHouseholds, filters.maxHouseholds);
  const judgeAge = rangeJudge(filters.minAge, filters.maxAge);
  const judgeDeals = dealJudge(filters);
  const { type } = filters;

  const matches: Match[] = [];
  let unjudged = 0;
  for (const property of properties) {
    if (type && property.type !== type) continue;
    const households = judgeHouseholds(property.households);
    const age = judgeAge(property.yearBuilt === null ? null : Math.max(0, thisYear - property.yearBuilt));
    if (households === 'out' || age === 'out') continue;
    const headline = judgeDeals(property);
    if (headline === 'out') continue;
    if (headline === 'unknown' || households === 'unknown' || age === 'unknown') unjudged++;
    else matches.push({ property, headline });
  }
  return { matches, unjudged };
}
