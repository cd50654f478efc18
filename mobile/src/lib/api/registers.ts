import { listRegisters } from '@apt/contract/api/registers';
import { useInfiniteQuery } from '@tanstack/react-query';
import { KEEP_OFFLINE, pagedQuery } from './queries';

export const useRegisters = (id: string) =>
  useInfiniteQuery({
    ...pagedQuery(listRegisters, { params: { id }, query: { limit: 5 } }),
    ...KEEP_OFFLINE,
  });
