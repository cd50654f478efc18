import {
  getProperty,
  listSimilarProperties,
  listTransactions,
  searchProperties,
} from '@apt/contract/api/properties';
import type { RequestOf } from '@apt/contract/endpoint';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE, pagedQuery } from './queries';

export type PropertySearch = RequestOf<typeof searchProperties>['query'];
export type DealSelection = RequestOf<typeof listTransactions>['query'];

export const usePropertySearch = (query: PropertySearch, enabled = true) =>
  useInfiniteQuery({ ...pagedQuery(searchProperties, { query: { limit: 20, ...query } }), enabled });

export const usePropertyCount = (query: PropertySearch, enabled = true) =>
  useQuery({
    ...endpointQuery(searchProperties, { query: { ...query, limit: 1 } }),
    placeholderData: keepPreviousData,
    enabled,
  });

const propertyQuery = (id: string) => ({
  ...endpointQuery(getProperty, { params: { id } }),
  ...KEEP_OFFLINE,
});

export const useProperty = (id: string | undefined) =>
  useQuery({ ...propertyQuery(id ?? ''), enabled: Boolean(id) });

export const useTransactions = (id: string, query: DealSelection) =>
  useInfiniteQuery({ ...pagedQuery(listTransactions, { params: { id }, query }), ...KEEP_OFFLINE });

export const useSimilarProperties = (id: string, size?: number) =>
  useQuery({
    ...endpointQuery(listSimilarProperties, { params: { id }, query: { size, limit: 5 } }),
    ...KEEP_OFFLINE,
  });
