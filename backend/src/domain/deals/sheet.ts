import { sizeOf } from '@apt/contract/sizes';
import type { Appearance } from '../complexes/sighting';
import type { Page } from './book';
import type { ReportedDeal } from './deal';

/**
 * The rows that one import has for one page, as seven numbers each: sighting, day, area, floor, price, rent and marks.
 * Sheets are stored, so this order and the marks' bits are fixed.
 */
export type Sheet = number[];
const WIDTH = 7;

export const MARKS = {
  cancelled: 1,
  direct: 2,
  brokered: 4,
  renewal: 8,
  newContract: 16,
  share: 32,
  noFloor: 64,
  /** The day is the first of a range of about ten. */
  dayRange: 128,
};

export const rowCountOf = (sheet: Sheet): number => sheet.length / WIDTH;

/** While a file is read, a row names its sighting by position among the file's descriptions. */
export function replacePositionsWithIds(sheet: Sheet, ids: number[]): void {
  for (let at = 0; at < sheet.length; at += WIDTH) sheet[at] = ids[sheet[at]!]!;
}

const eitherOf = (marks: number, yes: number, no: number): boolean | null =>
  marks & (yes | no) ? (marks & yes) > 0 : null;

export interface SheetDeal extends ReportedDeal {
  dayRange: boolean;
}

/** The sheet's deals on `days`, which has a bit for each day of the month. */
export function dealsOn(
  sheet: Sheet,
  { trade, month }: Page,
  days: number,
  propertyIds: Map<number, number>,
): SheetDeal[] {
  const dates: string[] = [];
  const deals: SheetDeal[] = [];
  for (let at = 0; at < sheet.length; at += WIDTH) {
    const day = sheet[at + 1]!;
    if (!(days & (1 << (day - 1)))) continue;
    const rent = sheet[at + 5]!;
    const marks = sheet[at + 6]!;
    deals.push({
      sightingId: sheet[at]!,
      propertyId: propertyIds.get(sheet[at]!)!,
      kind: trade === 'sale' ? 'sale' : rent > 0 ? 'monthly' : 'lease',
      dealDate: (dates[day] ??= `${month}-${String(day).padStart(2, '0')}`),
      areaM2: sheet[at + 2]!,
      floor: marks & MARKS.noFloor ? null : sheet[at + 3]!,
      price: sheet[at + 4]!,
      monthlyRent: rent || null,
      cancelled: (marks & MARKS.cancelled) > 0,
      direct: eitherOf(marks, MARKS.direct, MARKS.brokered),
      renewal: eitherOf(marks, MARKS.renewal, MARKS.newContract),
      share: (marks & MARKS.share) > 0,
      dayRange: (marks & MARKS.dayRange) > 0,
    });
  }
  return deals;
}

/** What one import's sheets say of each sighting. */
export function appearancesIn(pages: { month: string; sheet: Sheet }[]): Map<number, Appearance> {
  const seen = new Map<number, { turn: number; sizes: Set<number> }>();
  for (const { month, sheet } of pages) {
    const monthDigits = Number(month.replace('-', '')) * 100;
    for (let at = 0; at < sheet.length; at += WIDTH) {
      let appearance = seen.get(sheet[at]!);
      if (!appearance) seen.set(sheet[at]!, (appearance = { turn: 0, sizes: new Set() }));
      appearance.turn = Math.max(appearance.turn, monthDigits + sheet[at + 1]!);
      appearance.sizes.add(sizeOf(sheet[at + 2]!));
    }
  }
  return seen;
}
