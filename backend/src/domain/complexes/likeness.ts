import type { PropertyType } from '@apt/contract/vocabulary';
import { max } from 'd3-array';
import { districtCodeOf } from '../regions/region';
import { remembered } from '../remembered';
import { isNumberedLot, readRoadAddress } from './addresses';

/** What a property is recognised by. */
export interface Described {
  type?: PropertyType;
  regionCode: string;
  village: string | null;
  lot: string | null;
  /** Empty for land and commercial types. */
  name: string;
  yearBuilt: number | null;
  roadAddress: string | null;
}

/** Sources differ by years on when a complex was built, as approval can lag moving in. A rebuild takes decades. */
const YEARS_OF_ONE_BUILDING = 10;

const spellingOf = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s()[\]]/g, '');

export const plainName = remembered((name) => spellingOf(name).replace(/(?<=.)아파트$/, ''));
const roadIn = remembered(readRoadAddress);

/** Both are known, and they are not the same. */
export const differ = <T>(one: T | null, other: T | null): boolean =>
  one !== null && other !== null && one !== other;

export const yearsApart = (one: Described, other: Described): number =>
  differ(one.yearBuilt, other.yearBuilt) ? Math.abs(one.yearBuilt! - other.yearBuilt!) : 0;

/** A property with no name goes by its lot. */
export const nameKeyOf = ({ regionCode, name, village, lot }: Described): string =>
  `${regionCode} ${name ? plainName(name) : `@${village} ${lot}`}`;

export function siteKeysOf({ regionCode, village, lot, roadAddress }: Described): string[] {
  const keys = lot && isNumberedLot(lot) ? [`${regionCode}/${village}/${lot}`] : [];
  const road = roadAddress && roadIn(roadAddress);
  return road ? [...keys, `${districtCodeOf(regionCode)}/${road}`] : keys;
}

/** Whether two descriptions with one name in one dong can be one property. */
export function canBeNamesakes(one: Described, other: Described): boolean {
  if (yearsApart(one, other) > YEARS_OF_ONE_BUILDING || differ(one.village, other.village)) return false;
  if (!differ(one.lot, other.lot)) return true;
  // One dong has many a 현대빌라.
  if (one.type === 'villa' || other.type === 'villa') return false;
  return yearsApart(one, other) === 0 || spellingOf(one.name) === spellingOf(other.name);
}

function letterPairs(name: string): string[] {
  const words =
    name
      .toLowerCase()
      .replace(/아파트|단지/g, ' ')
      .match(/\p{L}{2,}/gu) ?? [];
  return words.flatMap((word) => Array.from({ length: word.length - 1 }, (_, at) => word.slice(at, at + 2)));
}

/** How many pairs of letters two names share. */
export function nameLikeness(one: string, other: string): number {
  const pairs = new Set(letterPairs(one));
  return new Set(letterPairs(other).filter((pair) => pairs.has(pair))).size;
}

const numberIn = (name: string): string | null =>
  /\d+([,·.]\d+)*/.exec(name.replace(/\([\d-]*\)/g, ''))?.[0] ?? null;

/** As `주공6` and `개포주공7단지` are. */
export const areNumberedApart = (one: string, other: string): boolean =>
  differ(numberIn(one), numberIn(other)) && nameLikeness(one, other) > 0;

/** Those that score highest by the first measure, then among them by the next, and so on. */
export function narrow<T>(candidates: T[], ...measures: ((candidate: T) => number | boolean)[]): T[] {
  return measures.reduce((left, measure) => {
    if (left.length < 2) return left;
    const scores = left.map((candidate) => Number(measure(candidate)));
    const best = max(scores);
    return left.filter((_, index) => scores[index] === best);
  }, candidates);
}

/** Measures for `narrow`: whether any of a candidate's descriptions has the wanted lot, year, name or road. */
export const agreementsWith = (wanted: Described[]): ((candidate: Described[]) => boolean)[] =>
  (['lot', 'yearBuilt', 'name', 'roadAddress'] as const).map(
    (field) => (candidate) =>
      wanted.some((one) => one[field] !== null && candidate.some((other) => other[field] === one[field])),
  );
