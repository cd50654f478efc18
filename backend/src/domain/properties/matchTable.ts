import type { PropertyFilters, PropertySort } from '@apt/contract/api/properties';
import { sizeOf } from '@apt/contract/sizes';
import { DEAL_KINDS, PROPERTY_TYPES } from '@apt/contract/vocabulary';
import type { CatalogueEntry, Match } from './entry';
import { firstByKey, sortKey } from './sort';

export interface Selection {
  total: number;
  /** Left out only because a filtered value is unknown. */
  unjudged: number;
  /** `relevance` keeps the order in which the properties were given, and ties that of the catalogue. */
  matches(sort?: PropertySort, count?: number): Match[];
}

/** The last stands for no deal. */
const KINDS = DEAL_KINDS.length + 1;

const isSet = (...ends: unknown[]): boolean => ends.some((end) => end !== undefined);

/** An unknown value is NaN, which is neither inside a range nor outside it. */
function column<Row>(rows: readonly Row[], of: (row: Row) => number | null | undefined): Float64Array {
  const values = new Float64Array(rows.length);
  for (let at = 0; at < rows.length; at++) values[at] = of(rows[at]!) ?? NaN;
  return values;
}

/**
 * The one filter of Search and the map. It has a row for each headline of each property, sales first and then the
 * newest, and keeps their figures in columns, since a scan of objects is many times slower.
 */
export class MatchTable {
  private readonly rows: Match[] = [];
  /** For each property, where its rows of each kind begin. */
  private readonly firstRows: Int32Array;
  private readonly positions: Map<CatalogueEntry, number>;
  private readonly columns;
  private readonly sortKeys: Partial<Record<PropertySort, Float64Array>> = {};

  constructor(private readonly entries: readonly CatalogueEntry[]) {
    this.firstRows = new Int32Array(entries.length * KINDS + 1);
    let next = 0;
    for (const property of entries) {
      const before = this.rows.length;
      for (const kind of DEAL_KINDS) {
        for (const headline of property.headlines[kind]) this.rows.push({ property, headline });
        this.firstRows[++next] = this.rows.length;
      }
      if (this.rows.length === before) this.rows.push({ property, headline: null });
      this.firstRows[++next] = this.rows.length;
    }
    this.positions = new Map(entries.map((entry, position) => [entry, position]));
    this.columns = {
      types: column(entries, ({ type }) => PROPERTY_TYPES.indexOf(type)),
      households: column(entries, ({ households }) => households),
      years: column(entries, ({ yearBuilt }) => yearBuilt),
      prices: column(this.rows, ({ headline }) => (headline?.whole ?? headline)?.price),
      sizes: column(this.rows, ({ headline }) =>
        headline?.whole ? sizeOf(headline.whole.areaM2) : headline?.size,
      ),
    };
  }

  select(properties: readonly CatalogueEntry[], filters: PropertyFilters, today: string): Selection {
    const { firstRows } = this;
    const { types, households, years, prices, sizes } = this.columns;
    const { minPrice = 0, maxPrice = Infinity, minArea = 0, maxArea = Infinity } = filters;
    const { minHouseholds = 0, maxHouseholds = Infinity, minAge = 0, maxAge = Infinity } = filters;
    const byHouseholds = isSet(filters.minHouseholds, filters.maxHouseholds);
    const byAge = isSet(filters.minAge, filters.maxAge);
    const kindName = filters.kind ?? (isSet(filters.minPrice, filters.maxPrice) ? 'sale' : undefined);
    const byDeal = isSet(kindName, filters.minArea, filters.maxArea);
    const fromKind = kindName ? DEAL_KINDS.indexOf(kindName) : 0;
    const toKind = kindName ? fromKind + 1 : DEAL_KINDS.length;
    const type = filters.type ? PROPERTY_TYPES.indexOf(filters.type) : -1;
    const [thisYear, minSize] = [Number(today.slice(0, 4)), sizeOf(minArea)];
    // A building that is not yet finished is of age 0.
    const [minYear, maxYear] = [thisYear - maxAge, minAge > 0 ? thisYear - minAge : Infinity];

    const chosen = new Int32Array(properties.length);
    let total = 0;
    let unjudged = 0;
    for (let given = 0; given < properties.length; given++) {
      const at = properties === this.entries ? given : this.positions.get(properties[given]!)!;
      const year = years[at]!;
      if ((type >= 0 && types[at] !== type) || year < minYear || year > maxYear) continue;
      if (households[at]! < minHouseholds || households[at]! > maxHouseholds) continue;
      const own = at * KINDS;
      const end = firstRows[own + toKind]!;
      let row = firstRows[own + fromKind]!;
      let isUnknown = (byHouseholds && Number.isNaN(households[at])) || (byAge && Number.isNaN(year));
      if (byDeal && row === end) {
        // A traded property is known to lack a kind of deal, but one with no sale has no price to judge.
        if (filters.kind && firstRows[own] !== firstRows[own + DEAL_KINDS.length]) continue;
        isUnknown = true;
      } else if (byDeal) {
        // Price and area must hold for one and the same size.
        while (
          row < end &&
          (prices[row]! < minPrice ||
            prices[row]! > maxPrice ||
            sizes[row]! < minSize ||
            sizes[row]! > maxArea)
        )
          row++;
        if (row === end) continue;
      }
      if (isUnknown) unjudged++;
      else chosen[total++] = row;
    }
    return {
      total,
      unjudged,
      matches: (sort, count) => this.ordered(chosen.subarray(0, total), sort, count),
    };
  }

  private ordered(chosen: Int32Array, sort: PropertySort = 'relevance', count = chosen.length): Match[] {
    const first =
      sort === 'relevance'
        ? [...chosen.subarray(0, count)]
        : firstByKey(
            chosen,
            (this.sortKeys[sort] ??= column(this.rows, (match) => sortKey(match, sort))),
            count,
          );
    return first.map((row) => this.rows[row]!);
  }
}
