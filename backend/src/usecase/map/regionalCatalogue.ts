import { RegionalCatalogue } from '../../domain/map/regionalCatalogue';
import type { Catalogue } from '../../domain/properties/catalogue';
import { loadCatalogue } from '../properties/catalogue';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';

// Kept by catalogue, which is itself made anew when regions or figures change.
const grouped = new WeakMap<Catalogue, RegionalCatalogue>();

export async function loadRegionalCatalogue(services: Services): Promise<RegionalCatalogue> {
  const [catalogue, directory] = await Promise.all([loadCatalogue(services), loadRegionDirectory(services)]);
  if (!grouped.has(catalogue)) grouped.set(catalogue, new RegionalCatalogue(catalogue, directory));
  return grouped.get(catalogue)!;
}
