import { getOffering, listOfferings, listQuarters } from '@apt/contract/api/lottery';
import type { RequestOf } from '@apt/contract/endpoint';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE, pagedQuery } from './queries';

export const useOfferings = (query: RequestOf<typeof listOfferings>['query']) =>
  useInfiniteQuery(pagedQuery(listOfferings, { query: { limit: 20, ...query } }));

export const useQuarters = (): string[] => useQuery(endpointQuery(listQuarters, {})).data?.quarters ?? [];

export const useOffering = (id: string) =>
  useQuery({ ...endpointQuery(getOffering, { params: { id } }), ...KEEP_OFFLINE });
