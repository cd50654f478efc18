import type { PropertyFilters, PropertySort } from '@apt/contract/api/properties';
import { sizeOf } from '@apt/contract/sizes';
import { DEAL_KINDS, PROPERTY_TYPES } from '@apt/contract/vocabulary';
import { kindRank, type CatalogueEntry, type Match } from './entry';
import { firstByKey, sortKey } from './sort';

export interface Selection {
  total: number;
  /** Left out only because a filtered value is unknown. */
  unjudged: number;
  /** `relevance` keeps the order in which the properties were given, and ties that of the catalogue. */
  matches(sort?: PropertySort, count?: number): Match[];
}

const isSet = (...ends: unknown[]): boolean => ends.some((end) => end !== undefined);

/** An unknown value is NaN, which is neither inside a range nor outside it. */
const column = <Row>(rows: readonly Row[], of: (row: Row) => number | null | undefined) =>
  new Float64Array(rows.map((row) => of(row) ?? NaN));

/**
 * The one filter of Search and the map. It has a row for each headline of each property, sales first and then the
 * newest, and keeps their figures in columns, since a scan of objects is many times slower.
 */
export class MatchTable {
  private readonly rows: Match[] = [];
  private readonly firstRows = [0];
  private readonly positions: Map<CatalogueEntry, number>;
  private readonly columns;
  private readonly sortKeys: Partial<Record<PropertySort, Float64Array>> = {};

  constructor(private readonly entries: readonly CatalogueEntry[]) {
    for (const property of entries) {
      const headlines = DEAL_KINDS.flatMap((kind) => property.headlines[kind]);
      for (const headline of headlines.length > 0 ? headlines : [null])
        this.rows.push({ property, headline });
      this.firstRows.push(this.rows.length);
    }
    this.positions = new Map(entries.map((entry, position) => [entry, position]));
    this.columns = {
      types: column(entries, ({ type }) => PROPERTY_TYPES.indexOf(type)),
      households: column(entries, ({ households }) => households),
      years: column(entries, ({ yearBuilt }) => yearBuilt),
      kinds: new Uint8Array(this.rows.map(kindRank)),
      prices: column(this.rows, ({ headline }) => (headline?.whole ?? headline)?.price),
      sizes: column(this.rows, ({ headline }) =>
        headline?.whole ? sizeOf(headline.whole.areaM2) : headline?.size,
      ),
    };
  }

  select(properties: readonly CatalogueEntry[], filters: PropertyFilters, today: string): Selection {
    const { firstRows } = this;
    const { types, households, years, kinds, prices, sizes } = this.columns;
    const { minPrice = 0, maxPrice = Infinity, minArea = 0, maxArea = Infinity } = filters;
    const { minHouseholds = 0, maxHouseholds = Infinity, minAge = 0, maxAge = Infinity } = filters;
    const byHouseholds = isSet(filters.minHouseholds, filters.maxHouseholds);
    const byAge = isSet(filters.minAge, filters.maxAge);
    const kindName = filters.kind ?? (isSet(filters.minPrice, filters.maxPrice) ? 'sale' : undefined);
    const byDeal = isSet(kindName, filters.minArea, filters.maxArea);
    const kind = kindName ? DEAL_KINDS.indexOf(kindName) : -1;
    const lastKind = kindName ? kind : DEAL_KINDS.length - 1;
    const type = filters.type ? PROPERTY_TYPES.indexOf(filters.type) : -1;
    const [thisYear, minSize] = [Number(today.slice(0, 4)), sizeOf(minArea)];

    /** Price and area must hold for one and the same size. */
    function judgeDeals(at: number): number | 'out' | 'unknown' {
      // A traded property is known to lack a kind of deal, but one with no sale has no price to judge.
      let judged = filters.kind !== undefined && kinds[firstRows[at]!]! < DEAL_KINDS.length;
      for (let row = firstRows[at]!; row < firstRows[at + 1]! && kinds[row]! <= lastKind; row++) {
        if (kinds[row]! < kind) continue;
        if (
          prices[row]! >= minPrice &&
          prices[row]! <= maxPrice &&
          sizes[row]! >= minSize &&
          sizes[row]! <= maxArea
        )
          return row;
        judged = true;
      }
      return judged ? 'out' : 'unknown';
    }

    const chosen: number[] = [];
    let unjudged = 0;
    for (let given = 0; given < properties.length; given++) {
      const at = properties === this.entries ? given : this.positions.get(properties[given]!)!;
      const age = Math.max(0, thisYear - years[at]!);
      if ((type >= 0 && types[at] !== type) || age < minAge || age > maxAge) continue;
      if (households[at]! < minHouseholds || households[at]! > maxHouseholds) continue;
      const row = byDeal ? judgeDeals(at) : firstRows[at]!;
      if (row === 'out') continue;
      if (row === 'unknown' || (byHouseholds && isNaN(households[at]!)) || (byAge && isNaN(age))) unjudged++;
      else chosen.push(row);
    }
    return { total: chosen.length, unjudged, matches: (sort, count) => this.ordered(chosen, sort, count) };
  }

  private ordered(chosen: number[], sort: PropertySort = 'relevance', count = chosen.length): Match[] {
    const first =
      sort === 'relevance'
        ? chosen.slice(0, count)
        : firstByKey(
            chosen,
            (this.sortKeys[sort] ??= column(this.rows, (match) => sortKey(match, sort))),
            count,
          );
    return first.map((row) => this.rows[row]!);
  }
}
