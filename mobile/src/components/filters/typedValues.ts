import { MAX_INTEGER } from '@apt/contract/fields';
import { EOK } from '@apt/contract/money';
import { approximateSupplyPyeong } from '@apt/contract/sizes';
import { range } from 'd3-array';

/** Values as people type them into a filter. Each reader gives null for what it cannot read. */

export type RangeEnd = 'min' | 'max';

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const KOREAN_AMOUNT = new RegExp(`^(?:${NUMBER}억)?(?:${NUMBER}천)?(?:${NUMBER}백)?${NUMBER}?만?원?$`);
const KOREAN_UNITS = [EOK, 1000, 100, 1];
const WON_AMOUNT = new RegExp(`^₩?${NUMBER}(k|m|b|원)?$`);
const WON_UNITS: Record<string, number> = { k: 1e3, m: 1e6, b: 1e9, 원: 1 };
const WON_PER_UNIT = 10_000;
const LARGEST_HOME_SIZE = 500;

/** A comma only groups thousands, so `12,5` keeps its comma and is not read. */
const compact = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|,(?=\d{3}(?!\d))/g, '');

function whole(value: number): number | null {
  const rounded = Math.round(value);
  return Math.abs(value - rounded) < 1e-6 && rounded <= MAX_INTEGER ? rounded : null;
}

/** In 10,000 won: `12억`, `12.5억`, `12억 5천`, `125,000`, `₩1.25B`. */
export function readAmount(typed: string): number | null {
  const text = compact(typed);
  const [, won, unit] = WON_AMOUNT.exec(text) ?? [];
  if (won && won !== text) return whole((Number(won) * WON_UNITS[unit ?? '원']!) / WON_PER_UNIT);
  const parts = KOREAN_AMOUNT.exec(text)?.slice(1);
  if (!parts?.some(Boolean)) return null;
  return whole(KOREAN_UNITS.reduce((sum, worth, at) => sum + worth * Number(parts[at] ?? 0), 0));
}

/** In m². `34평` stands for every size that the app calls 34평. */
export function readArea(typed: string, end: RangeEnd): number | null {
  const [, value, unit] = new RegExp(`^${NUMBER}(m2|평형?)?$`).exec(compact(typed)) ?? [];
  if (!value) return null;
  if (!unit?.startsWith('평')) return Number(value);
  const sizes = range(LARGEST_HOME_SIZE).filter((size) => approximateSupplyPyeong(size) === Number(value));
  return sizes.at(end === 'min' ? 0 : -1) ?? null;
}

export function readCount(typed: string): number | null {
  const [, value] = /^(\d+)(세대|년차?)?$/.exec(compact(typed)) ?? [];
  return value ? whole(Number(value)) : null;
}
