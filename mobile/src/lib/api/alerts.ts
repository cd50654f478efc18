import { listAlerts, markAlert, markAllAlertsRead } from '@apt/contract/api/alerts';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { usePreferences } from '@/store/preferences';
import { callApi } from './client';
import { usePersonal } from './personal';
import { keyOf, pagedQuery } from './queries';

/** Keeps the inbox current where notifications are denied and no push comes. */
const REFRESH_MS = 30_000;

export function useAlerts() {
  const language = usePreferences((preferences) => preferences.language);
  const inbox = usePersonal(pagedQuery(listAlerts, { query: { language } }));
  return useInfiniteQuery({ ...inbox, staleTime: 0, refetchInterval: REFRESH_MS });
}

export const useUnreadCount = (): number => useAlerts().data?.pages[0]?.unread ?? 0;

/** Takes the id of one alert, or nothing for all of them. */
export const useMarkRead = () =>
  useMutation({
    mutationFn: (id: string | void) =>
      id ? callApi(markAlert, { params: { id }, body: { read: true } }) : callApi(markAllAlertsRead, {}),
    onSuccess: (_nothing, _id, _before, { client }) => client.invalidateQueries(keyOf(listAlerts)),
  });
