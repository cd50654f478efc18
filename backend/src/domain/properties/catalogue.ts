import type { PropertyFilters } from '@apt/contract/api/properties';
import { group } from 'd3-array';
import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';
import { provinceCodeOf } from '../regions/region';
import { SearchIndex } from '../search/searchIndex';
import { isZone, type CatalogueEntry } from './entry';
import { MatchTable, type Selection } from './matchTable';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export type PlacedEntry = CatalogueEntry & { lat: number; lng: number };

export const isPlaced = (entry: CatalogueEntry): entry is PlacedEntry =>
  entry.lat !== null && entry.lng !== null;

const KEPT = { queries: 5000, matches: 1_000_000 };

const byProminence = (a: CatalogueEntry, b: CatalogueEntry): number =>
  Math.sign(b.sizes.length) - Math.sign(a.sizes.length) || b.prominence - a.prominence || a.id - b.id;

/** Every property with its figures. Each list that it gives has those with deals first, and then the largest. */
export class Catalogue {
  readonly entries: CatalogueEntry[];
  private readonly byId: Map<number, CatalogueEntry>;
  private readonly placed: PlacedEntry[];
  private readonly positions?: Flatbush;
  private readonly byRegion: Map<string, CatalogueEntry[]>;
  private names?: SearchIndex<CatalogueEntry>;
  private table?: MatchTable;
  /** Each page and each change of a filter asks again, and everyone's typing passes through the same first letters. */
  private readonly found = new LRUCache<string, readonly CatalogueEntry[]>({
    max: KEPT.queries,
    maxSize: KEPT.matches,
    sizeCalculation: ({ length }) => length + 1,
    memoMethod: (query) => {
      const found = (this.names ??= new SearchIndex(this.entries)).find(query);
      return found.filter((entry) => !isZone(entry)).concat(found.filter(isZone));
    },
  });

  constructor(entries: CatalogueEntry[]) {
    this.entries = entries.toSorted(byProminence);
    this.byRegion = new Map([
      ...group(this.entries, ({ regionCode }) => regionCode),
      ...group(this.entries, ({ districtCode }) => districtCode),
      ...group(this.entries, ({ regionCode }) => provinceCodeOf(regionCode)),
    ]);
    this.byId = new Map(this.entries.map((entry) => [entry.id, entry]));
    this.placed = this.entries.filter(isPlaced);
    if (this.placed.length === 0) return;
    this.positions = new Flatbush(this.placed.length);
    for (const { lat, lng } of this.placed) this.positions.add(lng, lat);
    this.positions.finish();
  }

  get(id: number): CatalogueEntry | undefined {
    return this.byId.get(id);
  }

  /** By name or address, as people type them. Exact names come first, and a zone after the complex that it is named for. */
  named(query: string): readonly CatalogueEntry[] {
    return this.found.memo(query);
  }

  select(entries: readonly CatalogueEntry[], filters: PropertyFilters, today: string): Selection {
    return (this.table ??= new MatchTable(this.entries)).select(entries, filters, today);
  }

  inRegion(...codes: string[]): readonly CatalogueEntry[] {
    const lists = codes.map((code) => this.byRegion.get(code) ?? []);
    return lists.length === 1 ? lists[0]! : lists.flat().sort(byProminence);
  }

  within({ west, south, east, north }: Bounds): PlacedEntry[] {
    const found = new Uint32Array(this.positions?.search(west, south, east, north) ?? []).sort();
    return [...found].map((position) => this.placed[position]!);
  }
}
