import { group } from 'd3-array';
import Flatbush from 'flatbush';
import { toEntry, type CatalogueEntry, type PropertyFacts, type SizeFacts } from './entry';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export type PlacedEntry = CatalogueEntry & { lat: number; lng: number };

export const isPlaced = (entry: CatalogueEntry): entry is PlacedEntry =>
  entry.lat !== null && entry.lng !== null;

/** Every property with its figures. Each list that it gives has the most prominent first. */
export class Catalogue {
  readonly entries: CatalogueEntry[];
  private readonly byId: Map<number, CatalogueEntry>;
  private readonly placed: PlacedEntry[];
  private readonly positions?: Flatbush;

  constructor(properties: PropertyFacts[], sizes: (SizeFacts & { propertyId: number })[]) {
    const sizesOf = group(sizes, ({ propertyId }) => propertyId);
    this.entries = properties
      .map((property) => toEntry(property, sizesOf.get(property.id) ?? []))
      .sort((a, b) => b.prominence - a.prominence || a.id - b.id);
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

  within({ west, south, east, north }: Bounds): PlacedEntry[] {
    const found = Uint32Array.from(this.positions?.search(west, south, east, north) ?? []).sort();
    return Array.from(found, (position) => this.placed[position]!);
  }
}
