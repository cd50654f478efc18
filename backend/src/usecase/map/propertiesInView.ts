import type { listPropertiesInView } from '@apt/contract/api/map';
import { koreanDate } from '@apt/contract/dates';
import type { ParsedRequestOf, ResponseOf } from '@apt/contract/endpoint';
import { pageOfMatches } from '../properties/findProperties';
import type { Services } from '../services';
import { loadRegionalCatalogue } from './regionalCatalogue';

export async function propertiesInView(
  services: Services,
  query: ParsedRequestOf<typeof listPropertiesInView>['query'],
): Promise<ResponseOf<typeof listPropertiesInView>> {
  const regional = await loadRegionalCatalogue(services);
  const placed = regional.catalogue.within(query);
  const entries = query.unplacedIn
    ? regional.unplacedIn(query.unplacedIn)
    : [...placed, ...regional.unplacedAround(query, placed).flatMap((dong) => dong.entries)];
  return pageOfMatches(regional.catalogue.select(entries, query, koreanDate(services.now())), query);
}
