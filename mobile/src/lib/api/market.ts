import { getMarketPrice, listSnapshots } from '@apt/contract/api/market';
import { useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE } from './queries';

export const useMarketPrice = (id: string, size: number | undefined, enabled: boolean) =>
  useQuery({
    ...endpointQuery(getMarketPrice, { params: { id }, query: { size } }),
    ...KEEP_OFFLINE,
    enabled,
  });

export const useSnapshots = (id: string, size: number | undefined) =>
  useQuery({ ...endpointQuery(listSnapshots, { params: { id }, query: { size } }), ...KEEP_OFFLINE });
