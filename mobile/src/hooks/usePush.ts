import { listAlerts, registerDevice, unregisterDevice } from '@apt/contract/api/alerts';
import { listWatches } from '@apt/contract/api/watches';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { callApi } from '@/lib/api/client';
import { keyOf } from '@/lib/api/queries';
import { showNotification } from '@/lib/push/notifications';
import type { PushChannel } from '@/lib/push/PushChannel';
import { useUser } from '@/store/session';

const REGISTER_AGAIN_MS = 30_000;

async function register(channel: PushChannel, signal: AbortSignal): Promise<string | null> {
  const pushToken = await channel.register();
  if (pushToken) await callApi(registerDevice, { body: { pushToken, platform: Platform.OS } }, signal);
  else await callApi(unregisterDevice, {}, signal);
  return pushToken;
}

function refreshAfterPush(client: QueryClient): void {
  // The property that the alert is about must not open from an answer that predates it.
  void client.invalidateQueries({ refetchType: 'none' });
  for (const list of [listAlerts, listWatches]) void client.invalidateQueries(keyOf(list));
}

/** Receives push while someone is signed in. */
export function usePush(channel: PushChannel): void {
  const userId = useUser()?.id;
  const client = useQueryClient();

  // Runs again on every return to the app, since the permission may have changed in the phone's settings.
  useQuery({
    queryKey: [registerDevice.path, userId],
    queryFn: ({ signal }) => register(channel, signal),
    enabled: userId !== undefined,
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && REGISTER_AGAIN_MS,
    notifyOnChangeProps: [],
    meta: { personal: true, silent: true },
  });

  useEffect(() => {
    if (userId === undefined) return;
    let refresh: ReturnType<typeof setTimeout> | undefined;
    const stopListening = channel.onMessage((message) => {
      showNotification(message);
      // One refresh serves a whole batch.
      clearTimeout(refresh);
      refresh = setTimeout(() => refreshAfterPush(client));
    });
    return () => {
      clearTimeout(refresh);
      stopListening();
      channel.unregister();
    };
  }, [channel, client, userId]);
}
