import type { z } from 'zod';
import {
  cellOf,
  cleanCell,
  integerCell,
  monthCell,
  nameCell,
  optional,
  rangeCell,
  readDate,
  textCell,
} from '../cells';
import { refusedFile } from '../refusal';
import type { DealField, DealLayout } from './layouts';
import { DEAL_HEADINGS } from './layouts';
import { MARKS } from './sheet';

/** The ministry writes later events as `25.01.31`. */
const eventDateCell = cellOf(
  (text) => readDate(text.replace(/^(?=\d\d[./-]\d\d?[./-]\d\d?$)/, '20')),
  'a date such as 25.01.31',
);

interface ContractDay {
  day: number;
  isRange?: boolean;
  /** Where the cell holds the whole date. */
  month?: string;
}

function readContractDay(text: string): ContractDay | null {
  const [, first, last] = /^(\d\d?)(?:\s*~\s*(\d\d))?일?$/.exec(text) ?? [];
  if (first) return { day: Number(first), isRange: last !== undefined };
  const date = readDate(text);
  return date ? { day: Number(date.slice(8)), month: date.slice(0, 7) } : null;
}

const markCell = (words: Record<string, number>) =>
  cellOf(
    (text) => (Object.hasOwn(words, text) ? words[text]! : null),
    Object.keys(words).join(' or '),
  ).default(0);

const anyText = optional(textCell);

const DEAL_CELLS = {
  // The ministry writes 0 or 1900 for a year that it does not know.
  buildYear: optional(integerCell(0, 2100)).transform((year) => (year && year > 1900 ? year : null)),
  dealYear: integerCell(1900, 2099),
  dealMonth: integerCell(1, 12).transform((month) => String(month).padStart(2, '0')),
  dealYearMonth: monthCell,
  dealDay: cellOf(readContractDay, 'a day such as 15 or 11~20'),
  excluUseAr: rangeCell(0.0001, 100_000_000),
  floor: optional(integerCell(-20, 200)),
  dealAmount: integerCell(1),
  deposit: integerCell(),
  monthlyRent: optional(integerCell()),
  rentType: anyText,
  cdealType: markCell({ O: MARKS.cancelled }),
  cdealDay: optional(eventDateCell),
  // It only helps to date the file, so a deal is not lost over it.
  rgstDate: optional(eventDateCell).catch(null),
  dealingGbn: markCell({ 중개거래: MARKS.brokered, 직거래: MARKS.direct }),
  contractType: markCell({ 신규: MARKS.newContract, 갱신: MARKS.renewal }),
  shareDealingType: anyText.transform((text) => (text?.startsWith('지분') ? MARKS.share : 0)),
} satisfies Partial<Record<DealField, z.ZodType>>;

type ValueField = keyof typeof DEAL_CELLS;

/** For each field, a function that reads it from a row, or throws a `Refusal`. Names and addresses are `text`. */
export type CellReaders = {
  [Field in ValueField]: (cells: string[]) => z.output<(typeof DEAL_CELLS)[Field]>;
} & {
  text(cells: string[], field: DealField): string | null;
};

function checked<Value>(
  { columns, headings }: DealLayout,
  field: DealField,
  schema: z.ZodType<Value>,
  cell: string | undefined,
): Value {
  const { data, error } = schema.safeParse(cell);
  if (!error) return data;
  const heading = headings[columns[field] ?? -1]?.trim() ?? DEAL_HEADINGS[field][0];
  throw refusedFile(`${heading}: ${error.issues[0]!.message}`);
}

function columnReader(layout: DealLayout, field: ValueField): (cells: string[]) => unknown {
  const at = layout.columns[field];
  // A million rows hold a few thousand different values, so each is checked once.
  const values = new Map<string | undefined, unknown>();
  let lastCell: string | undefined | null = null;
  let lastValue: unknown;
  return (cells) => {
    const cell = at === undefined ? undefined : cells[at];
    if (cell === lastCell) return lastValue;
    let value = values.get(cell);
    if (value === undefined)
      values.set(cell, (value = checked<unknown>(layout, field, DEAL_CELLS[field], cleanCell(cell))));
    lastCell = cell;
    return (lastValue = value);
  };
}

export function cellReaders(layout: DealLayout): CellReaders {
  function text(cells: string[], field: DealField): string | null {
    const at = layout.columns[field];
    const cell = at === undefined ? undefined : cleanCell(cells[at]);
    return cell === undefined ? null : checked(layout, field, nameCell, cell);
  }
  const fields = Object.keys(DEAL_CELLS) as ValueField[];
  return {
    ...Object.fromEntries(fields.map((field) => [field, columnReader(layout, field)])),
    text,
  } as CellReaders;
}
