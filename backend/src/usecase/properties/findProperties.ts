import type { PropertySort, searchProperties } from '@apt/contract/api/properties';
import { koreanDate } from '@apt/contract/dates';
import type { ParsedRequestOf, ResponseOf } from '@apt/contract/endpoint';
import { toPage, type OffsetPaging } from '@apt/contract/paging';
import type { Catalogue } from '../../domain/properties/catalogue';
import { toSummary, type CatalogueEntry } from '../../domain/properties/entry';
import type { Selection } from '../../domain/properties/matchTable';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';
import { loadCatalogue } from './catalogue';

type Search = ParsedRequestOf<typeof searchProperties>['query'];

async function propertiesInScope(
  services: Services,
  catalogue: Catalogue,
  search: Search,
): Promise<readonly CatalogueEntry[]> {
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

export function pageOfMatches(
  { total, unjudged, matches }: Selection,
  query: OffsetPaging & { sort: PropertySort },
): ResponseOf<typeof searchProperties> {
  const items = matches(query.sort, query.cursor + query.limit)
    .slice(query.cursor)
    .map(({ property, headline }) => toSummary(property, headline));
  return { unjudged, ...toPage(items, total, query) };
}

export async function findProperties(
  services: Services,
  search: Search,
): Promise<ResponseOf<typeof searchProperties>> {
  const catalogue = await loadCatalogue(services);
  const properties = await propertiesInScope(services, catalogue, search);
  return pageOfMatches(catalogue.select(properties, search, koreanDate(services.now())), search);
}
