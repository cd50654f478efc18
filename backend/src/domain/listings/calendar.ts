import { addDays, toDayNumber } from '@apt/contract/dates';
import { bisectRight, mode, pairs, sort } from 'd3-array';

/** For each partner, the dates of its accepted feeds, oldest first. */
export type FeedCalendar = Map<string, string[]>;

const DAYS_UNTIL_EXPIRY = 14;
const WEEK = 7;

export const daysBetween = (from: string, to: string): number => toDayNumber(to) - toDayNumber(from);

/** The partners whose last word still stands on that day. */
export function partnersReporting(calendar: FeedCalendar, day: string): Set<string> {
  const oldest = addDays(day, -DAYS_UNTIL_EXPIRY);
  const reporting = [...calendar].filter(([, dates]) => (dates[bisectRight(dates, day) - 1] ?? '') > oldest);
  return new Set(reporting.map(([partner]) => partner));
}

export const reportedDays = (calendar: FeedCalendar): string[] =>
  sort(new Set([...calendar.values()].flat()));

/** Feeds are due daily, unless they usually come a week apart. Today's may still come. */
export function missedDays(days: string[], today: string): { from: string; to: string }[] {
  const interval = days.length > 2 && mode(pairs(days, daysBetween)) === WEEK ? WEEK : 1;
  return pairs([...days, today])
    .filter(([last, next]) => daysBetween(last, next) > interval)
    .map(([last, next]) => ({ from: addDays(last, 1), to: addDays(next, -1) }));
}
