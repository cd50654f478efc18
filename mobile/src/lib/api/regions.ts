import { getRegion, listRegions } from '@apt/contract/api/regions';
import type { RequestOf } from '@apt/contract/endpoint';
import { useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE } from './queries';

/** The provinces, unless the query names a `parent` or a search `q`. */
export const useRegions = (query: RequestOf<typeof listRegions>['query'] = {}, enabled = true) =>
  useQuery({
    ...endpointQuery(listRegions, { query: { limit: 500, ...query } }),
    ...(!query.q && KEEP_OFFLINE),
    enabled,
  });

export const useRegion = (code: string | null | undefined) =>
  useQuery({
    ...endpointQuery(getRegion, { params: { code: code ?? '' } }),
    ...KEEP_OFFLINE,
    enabled: Boolean(code),
  });
