import { getTrend } from '@apt/contract/api/trends';
import type { RequestOf } from '@apt/contract/endpoint';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsOnline } from '@/hooks/useIsOnline';
import { endpointQuery, KEEP_OFFLINE } from './queries';

export type TrendSelection = RequestOf<typeof getTrend>['query'];

/** Idle without an id. With `keepLast`, the last trend stays while the next loads, so a chart keeps its zoom. */
export function useTrend(id: string | undefined, query: TrendSelection, { keepLast = false } = {}) {
  // Offline the next one never comes, and the last would stand under the wrong heading.
  const isOnline = useIsOnline();
  return useQuery({
    ...endpointQuery(getTrend, { params: { id: id ?? '' }, query }),
    ...KEEP_OFFLINE,
    enabled: Boolean(id),
    placeholderData: keepLast && isOnline ? keepPreviousData : undefined,
  });
}
