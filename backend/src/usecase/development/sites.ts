import { readLot } from '../../domain/complexes/addresses';
import type { Address } from '../../domain/regions/directory';
import { readFreeAddress } from '../../domain/regions/freeAddress';
import type { Position } from '../../domain/surroundings';
import { loadDongLocator, loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';

export interface ZoneSite {
  address: Address;
  /** Down to the dong or village, as the property finder takes it. */
  region: string;
  lot: string | null;
}

/** Gives a zone's dong and first lot from its address, or else the dong at its position. */
export async function loadSiteReader(services: Services) {
  const [directory, dongAt] = await Promise.all([loadRegionDirectory(services), loadDongLocator(services)]);
  return (zone: Position & { address: string }): ZoneSite | undefined => {
    const written = readFreeAddress(directory, zone.address);
    const { region, village, rest } =
      written?.region.level === 'dong'
        ? written
        : { region: dongAt(zone.lat, zone.lng), village: null, rest: '' };
    return (
      region && {
        address: { region, village, rest: '' },
        region: `${region.fullName} ${village ?? ''}`,
        lot: readLot(/^(산\s*)?\d+(-\d+)?(?=번지|일[대원]|외|\s|$)/.exec(rest)?.[0]),
      }
    );
  };
}
