import { getListingTrend, listListings } from '@apt/contract/api/listings';
import type { DealKind } from '@apt/contract/vocabulary';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE, pagedQuery } from './queries';

export interface ListingSelection {
  propertyId: string;
  size?: number;
  kind: DealKind;
}

export const useCurrentListings = ({ propertyId: id, size, kind }: ListingSelection) =>
  useInfiniteQuery({
    ...pagedQuery(listListings, { params: { id }, query: { size, kind, limit: 10 } }),
    ...KEEP_OFFLINE,
  });

export const useListingTrend = ({ propertyId: id, size, kind }: ListingSelection) =>
  useQuery({ ...endpointQuery(getListingTrend, { params: { id }, query: { size, kind } }), ...KEEP_OFFLINE });
