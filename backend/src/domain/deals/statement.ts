import { createHash } from 'node:crypto';
import { lastDayOf } from '@apt/contract/dates';
import { descending } from 'd3-array';
import { remembered } from '../remembered';
import { bookKey, pageKey, type Book, type Page } from './book';

/** What one import says of one page. The deals of a page follow from its statements alone. */
export interface Statement extends Page {
  importId: number;
  asOf: string;
  /** `inferred` from the file's latest date, which its download may have followed by years. */
  dating: 'sync' | 'given' | 'inferred';
  /** A bit for each day of the month that the import's scope takes in. */
  days: number;
  /** On those days it replaces every statement that is not newer. */
  overrules: boolean;
  /** Names its sheet. Null if it has no rows. */
  digest: string | null;
}

export const dayBits = (first: number, last: number): number => 2 ** last - 2 ** (first - 1);
export const wholeMonth = remembered((month) => dayBits(1, Number(lastDayOf(month).slice(8))));

export const digestOf = (book: Book, page: Page, rows: string): string =>
  createHash('sha256')
    .update(`${bookKey(book)} ${pageKey(page)}`)
    .update(rows)
    .digest('base64url')
    .slice(0, 22);

/** A sheet, and the days on which no complete import overrules it. */
export interface Voice {
  digest: string;
  asOf: string;
  days: number;
}

/** The sheets of a page that count, oldest first. Of two complete imports of one date, the later stands. */
export function voicesOf(statements: Statement[]): Voice[] {
  const newestFirst = statements.toSorted(
    (a, b) =>
      descending(a.asOf, b.asOf) || Number(b.overrules) - Number(a.overrules) || b.importId - a.importId,
  );
  const voices = new Map<string, Voice>();
  let open = statements[0] ? wholeMonth(statements[0].month) : 0;
  for (const { digest, asOf, days, overrules } of newestFirst) {
    if (digest && open) voices.set(`${asOf} ${digest} ${open}`, { digest, asOf, days: open });
    if (overrules) open &= ~days;
  }
  return [...voices.keys()].sort().map((key) => voices.get(key)!);
}

/** True if both are sure to settle on the same deals. */
export const sayTheSame = (one: Voice[], other: Voice[]): boolean =>
  one.length === other.length &&
  one.every(
    ({ digest, days, asOf }, at) =>
      digest === other[at]!.digest &&
      days === other[at]!.days &&
      (one.length === 1 || asOf === other[at]!.asOf),
  );
