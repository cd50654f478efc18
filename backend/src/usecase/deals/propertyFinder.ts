import type { PropertyType } from '@apt/contract/vocabulary';
import { isNumberedLot, readLot, readRoadAddress } from '../../domain/complexes/addresses';
import { ComplexIndex } from '../../domain/complexes/complexIndex';
import type { Described } from '../../domain/complexes/likeness';
import { UNDESCRIBED, type Description } from '../../domain/complexes/sighting';
import { refusedFile } from '../../domain/refusal';
import type { Address } from '../../domain/regions/directory';
import { readUnmaskedProperties, type StoredProperty } from '../../repository/deals/properties';
import { cachedUntilChanged } from '../figures/cached';
import { loadRegionDirectory } from '../regions/regionDirectory';

/** A property as another source names it. */
export interface PropertyQuery {
  /** Address text down to the dong. It may go on to a lot or a road address. */
  region: string;
  lot?: string | null;
  name?: string | null;
  type?: PropertyType | null;
  yearBuilt?: number | null;
  roadAddress?: string | null;
}

type NewProperty = PropertyQuery &
  Pick<Description, 'type'> &
  Partial<Pick<Description, 'aptSeq' | 'households' | 'lat' | 'lng'>>;

export interface PropertyFinder {
  /** By name, old or new, and failing that by lot or road address. Nothing where several fit equally. */
  find(query: PropertyQuery): StoredProperty | undefined;
  /** Every property on the lot, whatever its name. */
  onLot(query: PropertyQuery): StoredProperty[];
}

function describe(query: PropertyQuery, { region, village, rest }: Address): Described {
  const lotInAddress = /^(산\s*)?\S+/.exec(rest)?.[0] ?? '';
  return {
    type: query.type ?? undefined,
    regionCode: region.code,
    name: query.name ?? '',
    village,
    lot: readLot(query.lot ?? (isNumberedLot(lotInAddress) ? lotInAddress : null)),
    yearBuilt: query.yearBuilt ?? null,
    roadAddress: query.roadAddress ?? readRoadAddress(rest),
  };
}

/** Throws a `Refusal` if it says too little to be known again. */
export function toDescription(
  origin: Description['origin'],
  property: NewProperty,
  address: Address,
): Description {
  const { type, aptSeq = null, households = null, lat = null, lng = null } = property;
  const described = describe(property, address);
  if (!described.name && !described.lot) throw refusedFile('has neither a name nor a lot');
  if ((lat === null) !== (lng === null)) throw refusedFile('has only one of its two coordinates');
  return { origin, ...UNDESCRIBED, ...described, type, aptSeq, households, lat, lng };
}

export const loadPropertyFinder = cachedUntilChanged(
  ['regions', 'complexes'],
  async (services): Promise<PropertyFinder> => {
    const directory = await loadRegionDirectory(services);
    const index = new ComplexIndex(
      (await readUnmaskedProperties(services.db)).map((property) => [
        property,
        ...property.formerNames.map((name) => ({ ...property, name })),
      ]),
    );
    return {
      find(query) {
        const address = directory.readAddress(query.region);
        return address && index.find(describe(query, address))?.[0];
      },
      onLot(query) {
        const address = directory.readAddress(query.region);
        return address ? index.onSite(describe(query, address)).map(([property]) => property!) : [];
      },
    };
  },
);
