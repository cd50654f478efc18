import { namedDistricts } from '../../domain/sync/namedDistricts';
import { readKnownDistricts } from '../../repository/sync/months';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';

/** The districts of the regions that are named or, if none is, those that the database already follows. */
export async function chosenDistricts(
  services: Services,
  regions = services.settings.SYNC_REGIONS,
): Promise<string[]> {
  const directory = await loadRegionDirectory(services);
  if (regions.length > 0) return namedDistricts(directory, regions);
  const known = await readKnownDistricts(services.db);
  return [...new Set(known.flatMap((old) => directory.successors(old).map(({ code }) => code)))].sort();
}
