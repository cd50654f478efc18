import { lastDayOf } from '@apt/contract/dates';
import { MAX_INTEGER } from '@apt/contract/fields';
import { z } from 'zod';

/** Values as people and spreadsheets write them. Each reader gives null for what it cannot read. */

/** The apostrophe with which our own exports keep a spreadsheet from running a name as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@＝＋－＠])/;

export function cleanCell(cell: string | undefined): string | undefined {
  const text = cell?.replaceAll('\0', '').trim().replace(FORMULA_GUARD, '').normalize('NFC');
  return text === '' || text === '-' ? undefined : text;
}

/** A comma only ever groups thousands: `84,97` is refused, not read as 8,497. */
export const readNumber = (text: string): number | null =>
  /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/.test(text) ? Number(text.replaceAll(',', '')) : null;

const SPELT_DATE = /^(\d{4})\s*[-./년]\s*(\d{1,2})\s*[-./월]\s*(\d{1,2})\s*[.일]?(?:[ T]\d{1,2}:[\d:.]+)?$/;
const SPELT_MONTH = /^(\d{4})\s*[-./년]?\s*(\d{1,2})\s*[.월]?$/;

function toMonth(year: string, month: string): string | null {
  const isMonth = /^(19|20)/.test(year) && Number(month) >= 1 && Number(month) <= 12;
  return isMonth ? `${year}-${month.padStart(2, '0')}` : null;
}

/** The year comes first, as in Korea. `01/02/2024` could be either of two days, and is refused. */
export function readDate(text: string): string | null {
  const [, year = '', monthOfYear = '', day = ''] =
    SPELT_DATE.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? [];
  const month = toMonth(year, monthOfYear);
  const date = `${month}-${day.padStart(2, '0')}`;
  return month && Number(day) >= 1 && date <= lastDayOf(month) ? date : null;
}

export function readMonth(text: string): string | null {
  const [, year, month] = SPELT_MONTH.exec(text) ?? [];
  return year && month ? toMonth(year, month) : (readDate(text)?.slice(0, 7) ?? null);
}

export const textCell = z.string('is missing').max(1000, 'is over 1,000 characters');

export const cellOf = <T>(read: (text: string) => T | null, expected: string) =>
  textCell.transform((text, context) => {
    const value = read(text);
    if (value === null) context.addIssue(`"${text}" is not ${expected}`);
    return value ?? z.NEVER;
  });

export const numberCell = cellOf(readNumber, 'a number such as 1,234.5');
export const dateCell = cellOf(readDate, 'a date such as 2025-01-31');
export const monthCell = cellOf(readMonth, 'a month such as 2025-01');

export const rangeCell = (min: number, max: number) =>
  numberCell.refine((value) => value >= min && value <= max, `must be from ${min} to ${max}`);
export const integerCell = (min = 0, max = MAX_INTEGER) =>
  rangeCell(min, max).refine(Number.isInteger, 'must be a whole number');

export const latitudeCell = rangeCell(32, 40);
export const longitudeCell = rangeCell(123, 133);

/** A column that may be absent or blank. */
export const optional = <Cell extends z.ZodType>(cell: Cell) =>
  cell.optional().transform((value) => value ?? null);

/** These two are short enough to be part of a key, which has to fit in an index entry. */
export const codeCell = textCell.max(40, 'is over 40 characters');
export const nameCell = textCell.max(200, 'is over 200 characters');

export const percentCell = textCell.transform((text) => text.replace(/\s*%$/, '')).pipe(rangeCell(0, 100));

/** One of some values, each written as itself or by one of its other names. */
export function choiceCell<Value extends string>(otherNames: Record<Value, string[]>) {
  const values = Object.keys(otherNames) as Value[];
  const plain = (text: string) => text.replace(/\s/g, '').toLowerCase();
  const byName = new Map(
    values.flatMap((value) => [value, ...otherNames[value]].map((name) => [plain(name), value])),
  );
  return cellOf((text) => byName.get(plain(text)) ?? null, `one of ${values.join(', ')}`);
}

export const flagCell = choiceCell({
  yes: ['y', 'true', '1', 'o', '예', '있음'],
  no: ['n', 'false', '0', 'x', '아니오', '없음'],
}).transform((answer) => answer === 'yes');
