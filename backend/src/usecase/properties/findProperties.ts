import type { searchProperties } from '@apt/contract/api/properties';
import { koreanDate } from '@apt/contract/dates';
import type { ParsedRequestOf, ResponseOf } from '@apt/contract/endpoint';
import { toPage } from '@apt/contract/paging';
import { toSummary, type CatalogueEntry } from '../../domain/properties/entry';
import { filterProperties } from '../../domain/properties/filter';
import { sortMatches } from '../../domain/properties/sort';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';
import { loadCatalogue } from './catalogue';

type Search = ParsedRequestOf<typeof searchProperties>['query'];

async function propertiesInScope(services: Services, search: Search): Promise<readonly CatalogueEntry[]> {
  const catalogue = await loadCatalogue(services);
  const { q, regionCode, west, south, east, north } = search;
  const scopes: (readonly CatalogueEntry[])[] = [];
  if (q) scopes.push(catalogue.named(q));
  if (regionCode) {
    const today = (await loadRegionDirectory(services)).successors(regionCode);
    scopes.push(catalogue.inRegion(...today.map(({ code }) => code)));
  }
  if ((west ?? south ?? east ?? north) !== undefined)
    scopes.push(
      catalogue.within({ west: west ?? -180, south: south ?? -90, east: east ?? 180, north: north ?? 90 }),
    );

  const [first = catalogue.entries, ...others] = scopes;
  return others
    .map((scope) => new Set(scope))
    .reduce((kept, scope) => kept.filter((entry) => scope.has(entry)), first);
}

export async function findProperties(
  services: Services,
  search: Search,
): Promise<ResponseOf<typeof searchProperties>> {
  const properties = await propertiesInScope(services, search);
  const { matches, unjudged } = filterProperties(properties, search, koreanDate(services.now()));
  const items = sortMatches(matches, search.sort, search.cursor + search.limit)
    .slice(search.cursor)
    .map(({ property, headline }) => toSummary(property, headline));
  return { ...toPage(items, matches.length, search), unjudged };
}
