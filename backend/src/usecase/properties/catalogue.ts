import { group } from 'd3-array';
import { Catalogue } from '../../domain/properties/catalogue';
import { toEntry, type CatalogueEntry } from '../../domain/properties/entry';
import { found } from '../../domain/refusal';
import {
  readDistrictStamps,
  readPropertyFacts,
  readSizeFacts,
} from '../../repository/properties/catalogueRows';
import { cachedUntilChanged } from '../figures/cached';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';

const districtsInMemory = cachedUntilChanged(
  ['regions'],
  async () => new Map<string, { stamp: string; entries: CatalogueEntry[] }>(),
);

const latest = new WeakMap<object, { stamp: string; catalogue: Catalogue }>();

async function readDistrict(services: Services, code: string): Promise<CatalogueEntry[]> {
  const [regions, properties, sizes] = await Promise.all([
    loadRegionDirectory(services),
    readPropertyFacts(services.db, code),
    readSizeFacts(services.db, code),
  ]);
  const sizesOf = group(sizes, ({ propertyId }) => propertyId);
  return properties.map((property) => toEntry(property, sizesOf.get(property.id) ?? [], regions));
}

/** After a change, only the districts that it touched are read again, and if it touched none the indexes stay. */
export const loadCatalogue = cachedUntilChanged(
  ['regions', 'complexes', 'deals', 'announced', 'schools', 'development', 'registers', 'auctions'],
  async (services) => {
    const districts = await districtsInMemory(services);
    const stamps = await readDistrictStamps(services.db);
    for (const { code, stamp } of stamps) {
      if (districts.get(code)?.stamp !== stamp)
        districts.set(code, { stamp, entries: await readDistrict(services, code) });
    }
    const stamp = stamps
      .map((district) => `${district.code} ${district.stamp}`)
      .sort()
      .join();
    if (latest.get(districts)?.stamp !== stamp)
      latest.set(districts, {
        stamp,
        catalogue: new Catalogue(stamps.flatMap(({ code }) => districts.get(code)!.entries)),
      });
    return latest.get(districts)!.catalogue;
  },
);

export const requireProperty = async (services: Services, id: number): Promise<CatalogueEntry> =>
  found((await loadCatalogue(services)).get(id), 'property');
