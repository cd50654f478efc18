import { isPricedByArea, sizeOf } from '@apt/contract/sizes';
import type { PropertyType } from '@apt/contract/vocabulary';
import { flatRollup, max, median } from 'd3-array';
import { narrow, plainName } from '../complexes/likeness';
import { refusedFile } from '../refusal';

/** What a row with no type can be about. Land has its own price, which a flat on the same lot must not take. */
const UNIT_TYPES: PropertyType[] = ['apartment', 'villa', 'officetel', 'office', 'shop'];
const YEARS_BEFORE_A_REBUILD = 20;
const WON_PER_UNIT = 10_000;

export interface AnnouncedRow {
  type: PropertyType | null;
  name: string | null;
  areaM2: number;
  year: number;
  price: number;
}

export interface Candidate {
  id: number;
  type: PropertyType;
  name: string;
  formerNames: string[];
  yearBuilt: number | null;
}

export const canBePricedBy = (row: AnnouncedRow, { type, yearBuilt }: Candidate): boolean =>
  (row.type ? type === row.type : UNIT_TYPES.includes(type)) &&
  (type === 'land' || (yearBuilt ?? 0) <= row.year);

/** The register's names are not the deals': `현대1,2차` is two complexes, and prices each that has traded the size. */
export function pricedBy(
  row: AnnouncedRow,
  onLot: Candidate[],
  hasTraded: (id: number, size: number) => boolean,
): Candidate[] {
  const name = plainName(row.name ?? '');
  const tradesSize = ({ id }: Candidate) => hasTraded(id, sizeOf(row.areaM2));
  const newest = max(onLot, ({ yearBuilt }) => yearBuilt) ?? 0;
  const priced = narrow(
    onLot,
    (candidate) => [candidate.name, ...candidate.formerNames].map(plainName).includes(name),
    tradesSize,
    ({ yearBuilt }) => newest - (yearBuilt ?? newest) < YEARS_BEFORE_A_REBUILD,
  );
  if (priced.length > 1 && !priced.some(tradesSize))
    throw refusedFile(
      `fits ${priced.length} properties on its lot, none with its name or a deal of its size`,
    );
  return priced;
}

/** One price for each property, size and year: the median of the rows that share them. */
export function medianPrices(matches: { row: AnnouncedRow; property: Candidate }[]) {
  const priced = matches.map(({ row: { areaM2, year, price }, property: { id, type } }) =>
    isPricedByArea(type)
      ? { id, year, size: 0, price: price / areaM2 }
      : { id, year, size: sizeOf(areaM2), price },
  );
  return flatRollup(
    priced,
    (rows) => median(rows, ({ price }) => price)!,
    ({ id }) => id,
    ({ size }) => size,
    ({ year }) => year,
  ).map(([propertyId, size, year, price]) => ({
    propertyId,
    size,
    year,
    price: size === 0 ? Math.round(price * WON_PER_UNIT) / WON_PER_UNIT : Math.round(price),
  }));
}
