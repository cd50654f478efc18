import { MAX_INTEGER } from '@apt/contract/fields';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { z } from 'zod';
import { readDate, readMonth } from './speltDates';

export { readDate, readMonth };

/** Values as people and spreadsheets write them. Each reader gives null for what it cannot read. */

/** The apostrophe with which our own exports keep a spreadsheet from running a name as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@＝＋－＠])/;

/** Control codes, marks of no width, and half a surrogate pair, which JSON can spell and PostgreSQL cannot hold. */
const INVISIBLE = /(?![\t\n\r])[\p{Cc}\p{Cs}\u200B\uFEFF]/gu;
const ODD_SPACE_OR_WIDE_LETTER = /[\u00A0\u2000-\u200A\u202F\u3000０-９Ａ-Ｚａ-ｚ，．]/g;

/** pandas writes every whole number of a column so, once one of its cells is empty. */
const NEEDLESS_POINT = /^(-?\d+)\.0$/;

export function cleanCell(cell: string | undefined): string | undefined {
  const text = cell
    ?.replace(INVISIBLE, '')
    .replace(ODD_SPACE_OR_WIDE_LETTER, (letter) => letter.normalize('NFKC'))
    .trim()
    .replace(FORMULA_GUARD, '')
    .replace(NEEDLESS_POINT, '$1')
    .normalize('NFC');
  return text === '' || text === '-' ? undefined : text;
}

/** A comma only ever groups thousands: `84,97` is refused, not read as 8,497. */
const NUMBER = /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d\d?)?$/i;

function readNumber(text: string): number | null {
  const value = NUMBER.test(text) ? Number(text.replaceAll(',', '')) : NaN;
  return Number.isFinite(value) ? value : null;
}

export const textCell = z
  .string('is missing')
  .max(1000, 'is over 1,000 characters')
  .regex(/^[^\uFFFD]*$/, 'has letters that were garbled when the file was saved');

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
  textCell
    .refine(
      (text) => !/^[1-9]\d{0,2}\.\d{3}$/.test(text),
      'must be a whole number, with commas between its thousands',
    )
    .pipe(rangeCell(min, max).refine(Number.isInteger, 'must be a whole number'));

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

export const propertyTypeCell = choiceCell<PropertyType>({
  apartment: ['아파트'],
  officetel: ['오피스텔'],
  villa: ['빌라', '연립', '다세대', '연립다세대'],
  presale: ['분양권', '입주권', '분양입주권'],
  office: ['사무실'],
  shop: ['상가'],
  commercial: ['건물'],
  land: ['토지'],
  reconstruction: ['재건축'],
  redevelopment: ['재개발'],
});

export const dealKindCell = choiceCell<DealKind>({
  sale: ['매매'],
  lease: ['jeonse', '전세'],
  monthly: ['월세'],
});

export const flagCell = choiceCell({
  yes: ['y', 'true', '1', 'o', '예', '있음'],
  no: ['n', 'false', '0', 'x', '아니오', '없음'],
}).transform((answer) => answer === 'yes');
