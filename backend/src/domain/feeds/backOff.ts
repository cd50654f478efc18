import { DAY_MS } from '@apt/contract/dates';

const FIRST_PAUSE_MS = 5 * 60_000;
const LONGEST_PAUSE_MS = DAY_MS / 4;
// So that a mistaken header cannot silence a feed for good.
const LONGEST_RETRY_AFTER_MS = 7 * DAY_MS;

/** How long a feed is left alone after this many failures in a row. */
export const pauseAfter = (failures: number, retryAfterMs: number | null): number =>
  Math.max(
    Math.min(FIRST_PAUSE_MS * (2 ** (failures - 1) - 1), LONGEST_PAUSE_MS),
    Math.min(retryAfterMs ?? 0, LONGEST_RETRY_AFTER_MS),
  );
