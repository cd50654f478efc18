import type { MapBounds } from '@apt/contract/api/map';
import type { RegionLevel } from '@apt/contract/vocabulary';
import { groups, least, mean } from 'd3-array';
import { isPlaced, type Catalogue } from '../properties/catalogue';
import type { CatalogueEntry, Match } from '../properties/entry';
import type { RegionDirectory } from '../regions/directory';
import { parentCodeOf, provinceCodeOf } from '../regions/region';
import { metresBetween, type Position } from '../surroundings';

export interface RegionGroup {
  region: Position & { code: string; name: string; nameEn: string | null };
  entries: CatalogueEntry[];
}

const holds = ({ west, south, east, north }: MapBounds, { lat, lng }: Position): boolean =>
  lng >= west && lng <= east && lat >= south && lat <= north;

/** The catalogue's properties by the region that they are filed under. */
export class RegionalCatalogue {
  private readonly byLevel: Record<RegionLevel, RegionGroup[]>;
  private readonly unplaced: RegionGroup[];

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

  regionsIn(bounds: MapBounds, level: RegionLevel): RegionGroup[] {
    return this.byLevel[level].filter(({ region }) => holds(bounds, region));
  }

  /** Properties with no coordinates, in each dong that has its centre or one of its pins within the bounds. */
  unplacedAround(bounds: MapBounds): RegionGroup[] {
    const pinned = new Set(this.catalogue.within(bounds).map(({ regionCode }) => regionCode));
    return this.unplaced.filter(({ region }) => pinned.has(region.code) || holds(bounds, region));
  }

  unplacedIn(dongCode: string): CatalogueEntry[] {
    return this.unplaced.find(({ region }) => region.code === dongCode)?.entries ?? [];
  }

  /** The property nearest the middle of these, since a region's own centre may be a mountain. */
  focusOf(matches: Match[]): Position | undefined {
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
