import { getForecast } from '@apt/contract/api/forecast';
import { useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE } from './queries';

const TRAINING_POLL_MS = 4000;

export const useForecast = (id: string, size: number | undefined) =>
  useQuery({
    ...endpointQuery(getForecast, { params: { id }, query: { size } }),
    ...KEEP_OFFLINE,
    refetchInterval: ({ state }) => state.data?.status === 'training' && TRAINING_POLL_MS,
  });
