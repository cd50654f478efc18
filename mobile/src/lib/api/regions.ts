import { getRegion, listRegions } from '@apt/contract/api/regions';
import type { RequestOf } from '@apt/contract/endpoint';
import { useQueries, useQuery } from '@tanstack/react-query';
import { dataOfEach, endpointQuery, KEEP_OFFLINE } from './queries';

/** The provinces, unless the query names a `parent` or a search `q`. */
export const useRegions = (query: RequestOf<typeof listRegions>['query'] = {}, enabled = true) =>
  useQuery({
    ...endpointQuery(listRegions, { query: { limit: 500, ...query } }),
    ...(!query.q && KEEP_OFFLINE),
    enabled,
  });

const regionQuery = (code: string) => ({
  ...endpointQuery(getRegion, { params: { code } }),
  ...KEEP_OFFLINE,
});

export const useRegion = (code: string | null | undefined) =>
  useQuery({ ...regionQuery(code ?? ''), enabled: Boolean(code) });

export const useEachRegion = (codes: string[]) =>
  useQueries({ queries: codes.map(regionQuery), combine: dataOfEach });
