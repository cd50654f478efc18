import type { PropertySummary } from '@apt/contract/api/properties';
import { Catalogue } from '../../domain/properties/catalogue';
import { toSummary } from '../../domain/properties/entry';
import { readPropertyFacts, readSizeFacts } from '../../repository/properties/catalogueRows';
import { cachedUntilChanged } from '../figures/cached';
import type { Services } from '../services';

export const loadCatalogue = cachedUntilChanged(
  ['regions', 'complexes', 'deals', 'schools', 'development', 'registers', 'auctions'],
  async ({ db }) => new Catalogue(...(await Promise.all([readPropertyFacts(db), readSizeFacts(db)]))),
);

/** Gives the summary of any property, for lists that hold only ids. Undefined for one that is gone. */
export async function loadSummaries(
  services: Services,
): Promise<(id: number) => PropertySummary | undefined> {
  const catalogue = await loadCatalogue(services);
  return (id) => {
    const entry = catalogue.get(id);
    return entry && toSummary(entry);
  };
}
