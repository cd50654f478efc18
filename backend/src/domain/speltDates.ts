import { addDays, koreanDate, lastDayOf, monthOf } from '@apt/contract/dates';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** The year comes first, as in Korea, or the month is named. `01/02/2024` could be either of two days. */
const DATE_SPELLINGS = [
  /^(?<year>\d{4})\s*[-./년]\s*(?<month>\d\d?)\s*[-./월]\s*(?<day>\d\d?)\s*[.일]?$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)[- ](?<month>[a-z]{3})[a-z]*[- ](?<year>\d{4})$/i,
  /^(?<month>[a-z]{3})[a-z]*\.? (?<day>\d\d?),? (?<year>\d{4})$/i,
];

/** Excel saves `2025-01` as `Jan-25`. */
const MONTH_SPELLINGS = [
  /^(?<year>\d{4})\s*[-./년]?\s*(?<month>\d\d?)\s*[.월]?$/,
  /^(?<month>[a-z]{3})[a-z]*[-. ](?<year>\d\d|\d{4})$/i,
];

const LOCAL_TIME = /[ T](오[전후] )?\d\d?:[\d:.]+( [AP]M)?$/;
const ZONED_TIME = /^(\d{4}-\d\d-\d\d)[ T][\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** A date cell that lost its format shows Excel's count of days. These are 1982 to 2091. */
const EXCEL_DAY = /^[3-6]\d{4}$/;
const EXCEL_DAY_ZERO = '1899-12-30';

function readSpelling(spellings: RegExp[], text: string): { month: string; day?: string } | undefined {
  // A spreadsheet's number format makes `202,501` of a month.
  const plain = /^[\d,]+$/.test(text) ? text.replace(/,(?=\d{3})/g, '') : text;
  const { year = '', month = '', day } = spellings.find((one) => one.test(plain))?.exec(plain)?.groups ?? {};
  const fullYear = year.length === 2 ? (year < '70' ? '20' : '19') + year : year;
  const monthOfYear = Number(month) || MONTH_NAMES.indexOf(month.toLowerCase()) + 1;
  if (!/^(19|20)/.test(fullYear) || monthOfYear < 1 || monthOfYear > 12) return undefined;
  return { month: `${fullYear}-${String(monthOfYear).padStart(2, '0')}`, day };
}

export function readDate(text: string): string | null {
  if (EXCEL_DAY.test(text)) return addDays(EXCEL_DAY_ZERO, Number(text));
  const [, zonedDay] = ZONED_TIME.exec(text) ?? [];
  if (zonedDay) return readDate(zonedDay) && Date.parse(text) ? koreanDate(new Date(text)) : null;

  const { month, day = '' } = readSpelling(DATE_SPELLINGS, text.replace(LOCAL_TIME, '')) ?? {};
  const date = `${month}-${day.padStart(2, '0')}`;
  return month && Number(day) >= 1 && date <= lastDayOf(month) ? date : null;
}

export function readMonth(text: string): string | null {
  // It is January, or what a spreadsheet makes of October.
  if (/^\d{4}\.1$/.test(text)) return null;
  const date = readDate(text);
  return date ? monthOf(date) : (readSpelling(MONTH_SPELLINGS, text)?.month ?? null);
}
