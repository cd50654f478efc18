import { listStats, listSubRegionStats } from '@apt/contract/api/statistics';
import type { RequestOf } from '@apt/contract/endpoint';
import { useQueries, useQuery } from '@tanstack/react-query';
import { dataOfEach, endpointQuery, KEEP_OFFLINE, useKeepLast } from './queries';

export type StatsSelection = RequestOf<typeof listStats>['query'];

const statsQuery = (query: StatsSelection) => ({ ...endpointQuery(listStats, { query }), ...KEEP_OFFLINE });

export const useStats = (query: StatsSelection, { keepLast = false } = {}) =>
  useQuery({ ...statsQuery(query), ...useKeepLast(keepLast) });

export const useEachStats = (queries: StatsSelection[]) =>
  useQueries({ queries: queries.map(statsQuery), combine: dataOfEach });

export const useSubRegionStats = (query: StatsSelection) =>
  useQuery({ ...endpointQuery(listSubRegionStats, { query }), ...KEEP_OFFLINE, ...useKeepLast() });
