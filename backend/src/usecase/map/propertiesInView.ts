import type { listPropertiesInView } from '@apt/contract/api/map';
import { koreanDate } from '@apt/contract/dates';
import type { ParsedRequestOf, ResponseOf } from '@apt/contract/endpoint';
import { toPage } from '@apt/contract/paging';
import { toSummary } from '../../domain/properties/entry';
import { filterProperties } from '../../domain/properties/filter';
import { sortMatches } from '../../domain/properties/sort';
import type { Services } from '../services';
import { loadRegionalCatalogue } from './regionalCatalogue';

export async function propertiesInView(
  services: Services,
  query: ParsedRequestOf<typeof listPropertiesInView>['query'],
): Promise<ResponseOf<typeof listPropertiesInView>> {
  const regional = await loadRegionalCatalogue(services);
  const entries = query.unplacedIn
    ? regional.unplacedIn(query.unplacedIn)
    : [
        ...regional.catalogue.within(query),
        ...regional.unplacedAround(query).flatMap((dong) => dong.entries),
      ];
  const { matches, unjudged } = filterProperties(entries, query, koreanDate(services.now()));
  const items = sortMatches(matches, query.sort, query.cursor + query.limit)
    .slice(query.cursor)
    .map(({ property, headline }) => toSummary(property, headline));
  return { ...toPage(items, matches.length, query), unjudged };
}
