import { getTrend } from '@apt/contract/api/trends';
import type { RequestOf } from '@apt/contract/endpoint';
import { useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE, useKeepLast } from './queries';

type TrendSelection = RequestOf<typeof getTrend>['query'];

/** Idle without an id. With `keepLast`, a chart keeps its zoom while the next trend loads. */
export const useTrend = (id: string | undefined, query: TrendSelection, { keepLast = false } = {}) =>
  useQuery({
    ...endpointQuery(getTrend, { params: { id: id ?? '' }, query }),
    ...KEEP_OFFLINE,
    ...useKeepLast(keepLast),
    enabled: Boolean(id),
  });
