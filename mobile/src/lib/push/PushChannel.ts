import type { PushMessage } from '@apt/contract/api/alerts';

export type PushHandler = (message: PushMessage) => void;

export interface PushChannel {
  /** Gives this device's token, or null if notifications are denied. Safe to call again. */
  register(): Promise<string | null>;
  /** Gives the function that removes the handler. */
  onMessage(handler: PushHandler): () => void;
  unregister(): void;
}
