/** Days are `YYYY-MM-DD` and months `YYYY-MM`, always on the Korean calendar. */

export const DAY_MS = 86_400_000;
export const FIRST_DEAL_MONTH = '2006-01';

// Korea has kept UTC+9 all year since 1988, so no zone database is needed.
const KOREAN_OFFSET_MS = 9 * 3_600_000;

/** `YYYY-MM-DD HH:mm` in Korea. */
export const koreanDateTime = (instant: Date): string =>
  new Date(instant.getTime() + KOREAN_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ');

export const koreanDate = (instant: Date): string => koreanDateTime(instant).slice(0, 10);

export const monthOf = (date: string): string => date.slice(0, 7);

/** Days since 1970-01-01. */
export const toDayNumber = (date: string): number => Date.parse(date) / DAY_MS;
export const fromDayNumber = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const addDays = (date: string, days: number): string => fromDayNumber(toDayNumber(date) + days);

/** Months since January of year 0. */
export const toMonthNumber = (monthOrDate: string): number =>
  Number(monthOrDate.slice(0, 4)) * 12 + Number(monthOrDate.slice(5, 7)) - 1;
export const fromMonthNumber = (month: number): string =>
  `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}`;
export const addMonths = (month: string, months: number): string =>
  fromMonthNumber(toMonthNumber(month) + months);

export const lastDayOf = (month: string): string => addDays(`${addMonths(month, 1)}-01`, -1);

/** Every month from `from` to `to`, both included. */
export const monthsBetween = (from: string, to: string): string[] =>
  Array.from({ length: toMonthNumber(to) - toMonthNumber(from) + 1 }, (_, step) => addMonths(from, step));
