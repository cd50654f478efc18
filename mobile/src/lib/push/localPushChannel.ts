import type { PushChannel, PushHandler } from './PushChannel';

/** A channel with no network behind it: `emit` delivers a message while it is registered. */
export function createLocalPushChannel(
  isAllowed: () => boolean | Promise<boolean> = () => true,
  token = 'local-push-token',
): PushChannel & { emit: PushHandler; isRegistered(): boolean } {
  const handlers = new Set<PushHandler>();
  let wanted = false;
  let allowed = false;
  const isRegistered = () => wanted && allowed;

  return {
    isRegistered,
    async register() {
      wanted = true;
      allowed = await isAllowed();
      return isRegistered() ? token : null;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    unregister() {
      wanted = false;
    },
    emit(message) {
      if (isRegistered()) for (const handler of handlers) handler(message);
    },
  };
}
