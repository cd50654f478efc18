import { DAY_MS, fromDayNumber, toDayNumber, toMonthNumber } from '@apt/contract/dates';
import type { ChartDate, DateRange, Grain } from './types';

/** A stretch of time in day numbers, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

export const GRAINS: Grain[] = ['day', 'week', 'month', 'quarter', 'year'];
export const GRAIN_DAYS = { day: 1, week: 7, month: 30.44, quarter: 91.31, year: 365.25 };
const GRAIN_MONTHS = { month: 1, quarter: 3, year: 12 };
const FIRST_MONDAY = 4;

export const monthStart = (month: number): number => Date.UTC(Math.floor(month / 12), month % 12) / DAY_MS;

export function monthAt(day: number): number {
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export const isMonth = (date: ChartDate): boolean => typeof date === 'string' && date.length === 7;

export function spanOf(date: ChartDate): Span {
  if (typeof date === 'number') return { start: date, end: date + 1 };
  if (!isMonth(date)) return spanOf(toDayNumber(date));
  const month = toMonthNumber(date);
  return { start: monthStart(month), end: monthStart(month + 1) };
}

export const middleOf = ({ start, end }: Span): number => (start + end) / 2;
export const holds = ({ start, end }: Span, time: number): boolean => time >= start && time < end;
export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;
export const intersect = (a: Span, b: Span): Span => ({
  start: Math.max(a.start, b.start),
  end: Math.min(a.end, b.end),
});

export const toDateRange = ({ start, end }: Span): DateRange => ({
  from: fromDayNumber(Math.round(start)),
  to: fromDayNumber(Math.round(end) - 1),
});

/** The calendar bucket that holds a time. Weeks begin on Monday. */
export function bucketAt(time: number, grain: Grain): Span {
  if (grain === 'day') return spanOf(Math.floor(time));
  if (grain === 'week') {
    const start = Math.floor((time - FIRST_MONDAY) / 7) * 7 + FIRST_MONDAY;
    return { start, end: start + 7 };
  }
  const months = GRAIN_MONTHS[grain];
  const first = Math.floor(monthAt(time) / months) * months;
  return { start: monthStart(first), end: monthStart(first + months) };
}

/** The whole calendar buckets that touch a span. */
export function bucketsOver(span: Span, grain: Grain): Span[] {
  const buckets = [];
  for (let next = bucketAt(span.start, grain); next.start < span.end; next = bucketAt(next.end, grain))
    buckets.push(next);
  return buckets;
}

export const grainsFrom = (finest: Grain): Grain[] => GRAINS.slice(GRAINS.indexOf(finest));

export const grainFor = ({ start, end }: Span, finest: Grain, mostBuckets: number): Grain =>
  grainsFrom(finest).find((grain) => (end - start) / GRAIN_DAYS[grain] <= mostBuckets) ?? 'year';
