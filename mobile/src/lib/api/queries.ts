import type { Endpoint, RequestOf, ResponseOf } from '@apt/contract/endpoint';
import type { Page } from '@apt/contract/paging';
import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  type InfiniteData,
} from '@tanstack/react-query';
import { useIsOnline } from '@/hooks/useIsOnline';
import { callApi } from './client';

/** Spread into a query's options to keep its answer on the device, for reading offline. */
export const KEEP_OFFLINE = { meta: { offline: true } } as const;

/** Matches every cached answer of an endpoint. */
export const keyOf = (endpoint: Endpoint) => ({ queryKey: [endpoint.path] });

export const endpointQuery = <E extends Endpoint>(endpoint: E, request: RequestOf<E>) =>
  queryOptions({
    queryKey: [endpoint.path, request] as unknown[],
    queryFn: ({ signal }) => callApi(endpoint, request, signal),
  });

export const pagedQuery = <E extends Endpoint>(endpoint: E, request: RequestOf<E>) =>
  infiniteQueryOptions({
    queryKey: [endpoint.path, request, 'pages'] as unknown[],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(endpoint, { ...request, query: { ...(request as { query?: object }).query, cursor } }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: ResponseOf<E>) => (page as Page<unknown>).nextCursor ?? undefined,
  });

export const itemsOf = <Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? [];

/** Keeps the last answer while the next loads. Not offline, where it would stand under the wrong heading for good. */
export const useKeepLast = (wanted = true) => ({
  placeholderData: useIsOnline() && wanted ? keepPreviousData : undefined,
});

/** For `useQueries`, whose result then changes only when some data do. */
export const dataOfEach = <Data>(results: { data: Data }[]): Data[] => results.map(({ data }) => data);
