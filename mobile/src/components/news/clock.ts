import { DAY_MS } from '@apt/contract/dates';
import { useSyncExternalStore } from 'react';
import { useNewsText } from '@/i18n/news';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Keeps what is read from the time true on a screen that is left open, and renders only when it changes. */
export const useClock = <Reading extends string | null>(read: (now: number) => Reading): Reading =>
  useSyncExternalStore(everyMinute, () => read(Date.now()));

export function describeAge(ageMs: number): string {
  const t = useNewsText.now;
  if (ageMs < MINUTE_MS) return t('justNow');
  if (ageMs < HOUR_MS) return t('minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return t('daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}
