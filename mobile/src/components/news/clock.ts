import { DAY_MS } from '@apt/contract/dates';
import { useSyncExternalStore } from 'react';
import { useNewsText } from '@/i18n/news';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

const endOfMinute = (): number => Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The present, rounded up to the minute, so that relative times stay true on a screen that is left open. */
export const useMinute = (): number => useSyncExternalStore(everyMinute, endOfMinute);

export function describeAge(ageMs: number): string {
  const t = useNewsText.now;
  if (ageMs < 2 * MINUTE_MS) return t('justNow');
  if (ageMs < HOUR_MS) return t('minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return t('daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}
