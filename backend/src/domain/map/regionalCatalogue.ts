import type { MapBounds, MapBubble, PinMetric } from '@apt/contract/api/map';
import { propertyFilters, type PropertyFilters } from '@apt/contract/api/properties';
import type { RegionLevel } from '@apt/contract/vocabulary';
import { groups, least, mean, sort, sum } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { isPlaced, type Catalogue } from '../properties/catalogue';
import type { CatalogueEntry, Match } from '../properties/entry';
import type { RegionDirectory } from '../regions/directory';
import { parentCodeOf, provinceCodeOf } from '../regions/region';
import { metresBetween, type Position } from '../surroundings';
import { typicalFigure } from './figures';

interface RegionGroup {
  region: Position & { code: string; name: string; nameEn: string | null };
  entries: CatalogueEntry[];
}

export type RegionPrices = Omit<MapBubble, 'yearChangePct'>;
type PriceChoices = PropertyFilters & { metric: PinMetric };
type Weighed = { prices: RegionPrices; weight: number };

const CHOICE_NAMES = [...Object.keys(propertyFilters.shape), 'metric'];

const holds = ({ west, south, east, north }: MapBounds, { lat, lng }: Position): boolean =>
  lng >= west && lng <= east && lat >= south && lat <= north;

/** The catalogue's properties by the region that they are filed under. */
export class RegionalCatalogue {
  private readonly byLevel: Record<RegionLevel, RegionGroup[]>;
  private readonly unplaced: RegionGroup[];
  /** By choices, then by region: no viewport changes a region's prices. */
  private readonly known = new LRUCache<string, Map<RegionGroup, Weighed>>({
    max: 50,
    memoMethod: () => new Map(),
  });

  constructor(
    readonly catalogue: Catalogue,
    private readonly directory: RegionDirectory,
  ) {
    this.byLevel = {
      province: this.groupBy(({ districtCode }) => provinceCodeOf(districtCode)),
      district: this.groupBy(({ districtCode }) => districtCode),
      dong: this.groupBy(({ regionCode }) => regionCode),
    };
    this.unplaced = this.byLevel.dong
      .map(({ region, entries }) => ({ region, entries: entries.filter((entry) => !isPlaced(entry)) }))
      .filter(({ entries }) => entries.length > 0);
  }

  /** Of the regions in view that have a match, the largest first. */
  pricesIn(query: MapBounds & PriceChoices, level: RegionLevel, today: string): RegionPrices[] {
    const known = this.known.memo(today + JSON.stringify(query, CHOICE_NAMES));
    const inView = this.byLevel[level].filter(({ region }) => holds(query, region));
    for (const group of inView) if (!known.has(group)) known.set(group, this.weigh(group, query, today));
    return sort(
      inView.map((group) => known.get(group)!),
      ({ weight }) => -weight,
    )
      .map(({ prices }) => prices)
      .filter(({ count }) => count > 0);
  }

  /** Properties with no coordinates, in each dong that has its centre within the bounds or one of these pins. */
  unplacedAround(bounds: MapBounds, pins: CatalogueEntry[]): RegionGroup[] {
    const pinned = new Set(pins.map(({ regionCode }) => regionCode));
    return this.unplaced.filter(({ region }) => pinned.has(region.code) || holds(bounds, region));
  }

  unplacedIn(dongCode: string): CatalogueEntry[] {
    return this.unplaced.find(({ region }) => region.code === dongCode)?.entries ?? [];
  }

  private weigh({ region, entries }: RegionGroup, choices: PriceChoices, today: string): Weighed {
    const matches = this.catalogue.select(entries, choices, today).matches();
    const { lat, lng } = this.focusOf(matches) ?? region;
    const typical = typicalFigure(matches, choices.metric);
    return {
      prices: { focus: { lat, lng }, count: matches.length, typical, ...region },
      weight: sum(matches, ({ property }) => property.prominence),
    };
  }

  /** The property nearest the middle of these, since a region's own centre may be a mountain. */
  private focusOf(matches: Match[]): Position | undefined {
    const positions = matches
      .map(({ property }) => (isPlaced(property) ? property : this.directory.byCode(property.regionCode)))
      .filter((position) => position?.lat) as Position[];
    const middle = { lat: mean(positions, ({ lat }) => lat)!, lng: mean(positions, ({ lng }) => lng)! };
    return least(positions, (position) => metresBetween(middle, position));
  }

  private groupBy(codeOf: (entry: CatalogueEntry) => string): RegionGroup[] {
    return groups(this.catalogue.entries, codeOf).flatMap(([code, entries]) => {
      const region = this.directory.byCode(code);
      // A region that is newer than the outlines has no centre of its own.
      const centre = [region, entries.find(isPlaced), this.directory.byCode(parentCodeOf(code))].find(
        (candidate) => candidate?.lat,
      );
      if (!region || !centre) return [];
      const { name, nameEn } = region;
      return { region: { code, name, nameEn, lat: centre.lat!, lng: centre.lng! }, entries };
    });
  }
}
