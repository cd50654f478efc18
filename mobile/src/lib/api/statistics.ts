import { listStats, listSubRegionStats } from '@apt/contract/api/statistics';
import type { RequestOf } from '@apt/contract/endpoint';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE } from './queries';

export type StatsSelection = RequestOf<typeof listStats>['query'];

export const statsQuery = (query: StatsSelection) => ({
  ...endpointQuery(listStats, { query }),
  ...KEEP_OFFLINE,
});

export const useSubRegionStats = (query: StatsSelection) =>
  useQuery({
    ...endpointQuery(listSubRegionStats, { query }),
    ...KEEP_OFFLINE,
    placeholderData: keepPreviousData,
  });
