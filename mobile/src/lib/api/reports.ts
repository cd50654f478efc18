import { listReports } from '@apt/contract/api/reports';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { sendOrQueue } from '../offline/reportDelivery';
import { usePersonal } from './personal';
import { pagedQuery } from './queries';

export const useReports = () =>
  useInfiniteQuery({ ...usePersonal(pagedQuery(listReports, { query: {} })), staleTime: 0 });

export const useSubmitReport = () => useMutation({ mutationFn: sendOrQueue });
