import { readDate } from '../cells';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const KOREAN_ZONE = '+0900';

const YEAR_FIRST = /(?<year>\d{4}) ?[-./년] ?(?<month>\d{1,2}) ?[-./월] ?(?<day>\d{1,2})/;
const DAY_FIRST = /(?<day>\d{1,2}) (?<month>[a-z]{3}|\d{1,2})(?:[a-z]*|월) (?<year>\d{4}|\d{2})/i;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:(\d\d)(\d\d)(\d\d)?)?$/;
const CLOCK = /(\d{1,2}):(\d\d)(?::(\d\d))?(.*)/;

function zoneIn(text: string): string {
  const offset = /([+-]\d\d):?(\d\d)?/.exec(text);
  if (offset) return `${offset[1]}${offset[2] ?? '00'}`;
  return /Z\b|GMT|UTC?|[ECMP][SD]T/.exec(text)?.[0] ?? KOREAN_ZONE;
}

function onFullClock(hour: number, text: string): number {
  if (/오후|\bPM\b/i.test(text)) return (hour % 12) + 12;
  return /오전|\bAM\b/i.test(text) ? hour % 12 : hour;
}

/** A time with no zone is Korean time. `Date` alone would take the server's zone, and fails on `KST`. */
export function readFeedDate(written: string): Date | null {
  const text = written
    .slice(0, 100)
    .replace(/\s+/g, ' ')
    .replace(COMPACT, (_, y, m, d, hour = '00', minute = '00') => `${y}-${m}-${d} ${hour}:${minute}`);
  const { year = '', month = '', day = '' } = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups ?? {};
  const monthNumber = Number(month) || MONTHS.indexOf(month.toLowerCase()) + 1;
  const date = readDate(`${year.padStart(4, '20')}-${monthNumber}-${day}`);
  if (!date) return null;

  const [, hour = '0', minute = '00', second = '00', rest = ''] = CLOCK.exec(text) ?? [];
  const time = Date.parse(`${date} ${onFullClock(Number(hour), text)}:${minute}:${second} ${zoneIn(rest)}`);
  // A publishing system that lacks the date writes the start of 1970.
  return time > Date.UTC(1971) ? new Date(time) : null;
}
