import { getTrend } from '@apt/contract/api/trends';
import type { RequestOf } from '@apt/contract/endpoint';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE } from './queries';

export type TrendSelection = RequestOf<typeof getTrend>['query'];

/** Idle without an id. With `keepLast`, the last trend stays while the next loads, so a chart keeps its zoom. */
export const useTrend = (id: string | undefined, query: TrendSelection, { keepLast = false } = {}) =>
  useQuery({
    ...endpointQuery(getTrend, { params: { id: id ?? '' }, query }),
    ...KEEP_OFFLINE,
    enabled: Boolean(id),
    placeholderData: keepLast ? keepPreviousData : undefined,
  });
