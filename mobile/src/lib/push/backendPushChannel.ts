import { collectPushes, PUSH_WAIT_SECONDS } from '@apt/contract/api/alerts';
import { toHttpCall, type ResponseOf } from '@apt/contract/endpoint';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { usePreferences } from '@/store/preferences';
import { http } from '../api/client';
import { uniqueId } from '../uniqueId';
import { createLocalPushChannel } from './localPushChannel';
import { askForNotifications } from './notifications';
import type { PushChannel } from './PushChannel';

const POLL_TIMEOUT_MS = (PUSH_WAIT_SECONDS + 10) * 1000;

/** Spread out, so that a restarted server is not met by every phone at once. */
const pauseAfterFailure = () => new Promise((resolve) => setTimeout(resolve, 2000 + Math.random() * 3000));

/** Fed by our own server while the app is in front. The server keeps each push until it is acknowledged. */
export function createBackendPushChannel(): PushChannel {
  const local = createLocalPushChannel(askForNotifications, uniqueId());
  let received: string[] = [];
  let polling: AbortController | undefined;

  async function poll(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const call = toHttpCall(collectPushes, {
        body: { received, language: usePreferences.getState().language },
      });
      try {
        const { data } = await http.request<ResponseOf<typeof collectPushes>>({
          ...call,
          signal,
          timeout: POLL_TIMEOUT_MS,
        });
        received = data.items.map(({ id }) => id);
        for (const message of data.items) local.emit(message);
      } catch {
        if (!signal.aborted) await pauseAfterFailure();
      }
    }
  }

  function pollWhileOpen(): void {
    if (!local.isRegistered() || !onlineManager.isOnline() || !focusManager.isFocused()) {
      polling?.abort();
      polling = undefined;
    } else if (!polling) {
      polling = new AbortController();
      void poll(polling.signal);
    }
  }
  onlineManager.subscribe(pollWhileOpen);
  focusManager.subscribe(pollWhileOpen);

  return {
    onMessage: local.onMessage,
    register: () => local.register().finally(pollWhileOpen),
    unregister() {
      local.unregister();
      received = [];
      pollWhileOpen();
    },
  };
}
