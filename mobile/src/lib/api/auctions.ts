import { getAuction, listAuctions } from '@apt/contract/api/auctions';
import type { RequestOf } from '@apt/contract/endpoint';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE, pagedQuery } from './queries';

export const useAuctions = (query: RequestOf<typeof listAuctions>['query']) =>
  useInfiniteQuery(pagedQuery(listAuctions, { query: { limit: 20, ...query } }));

export const useAuction = (id: string) =>
  useQuery({ ...endpointQuery(getAuction, { params: { id } }), ...KEEP_OFFLINE });
