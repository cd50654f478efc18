import { characterPattern, unfinishedPattern } from './hangul';
import type { SearchText } from './searchText';
import { joinWords, plainText, usualSpelling } from './spelling';

/** How well a property fits, best first. */
export const FITS = ['exact', 'name', 'lot', 'address'] as const;
export type Fit = (typeof FITS)[number];

/** One way to understand a query. */
export interface Reading {
  /** Every character of this is in any property that fits. */
  required: string;
  fit(text: SearchText): Fit | undefined;
}

const MOST_WORDS = 12;
const LONGEST_WORD = 40;
const REGION_NAME_LENGTHS = [2, 3, 4];
const HALF_TYPED_APARTMENT = new RegExp('(?<=.{4}) ?(아팥|아파|앞|아|\u110b|\u11bc)$'.normalize('NFD'));

/** What people add to a name, and the number of an administrative dong: 은마 34평 시세, 잠실2동. */
const ASIDES =
  / ?(시세|실거래가?|매매가?|전세가?|월세|가격|\d+(평형?|m2))(?= |$)|(?<=[가-힣])\d+(?=동( |$))/g;
const INITIAL = /[\u1100-\u1112]/;
const REGION_ENDING = '([시군구동읍면]|si|gun?|dong)?[ \n]';

const patternsOf = (word: string): string[] => word.split('').map(characterPattern);

/** Finds a whole word of an address, whose ending may be left out: 대치 for 대치동. */
const regionPattern = (word: string): RegExp => new RegExp(` ${patternsOf(word).join(' ?')}${REGION_ENDING}`);

/** A number is matched whole, so that 7 is not found in 17, unless it is still being typed. */
function wordTests(word: string, unfinished: boolean) {
  const patterns = patternsOf(word);
  if (unfinished) patterns.splice(-1, 1, unfinishedPattern(word.at(-1)!));
  const end = /\d$/.test(word) && !unfinished ? '(?!\\d)' : '';
  const nameFrom = (start: number) =>
    new RegExp((/\d/.test(word[start]!) ? '(?<!\\d)' : '') + patterns.slice(start).join('') + end);

  const name = nameFrom(0);
  // Initials would fit half of all addresses.
  const place = /[\u1100-\u1112]./.test(word) ? undefined : new RegExp(` ${patterns.join(' ?')}${end}`);
  const regionThenName = REGION_NAME_LENGTHS.filter(
    (length) => length < word.length && !INITIAL.test(word.slice(0, length)),
  ).map((length) => [regionPattern(word.slice(0, length)), nameFrom(length)] as const);
  return {
    inName: ({ names }: SearchText) => name.test(names),
    byAddress: ({ names, places }: SearchText) =>
      place?.test(places) || regionThenName.some(([region, rest]) => rest.test(names) && region.test(places)),
  };
}

/** Each word is in the name, begins a word of the address, or is a region run together with the name. */
function wordByWord(query: string, { unfinished = false, asRegion = false } = {}): Reading {
  const words = query.split(' ', MOST_WORDS).map((word) => word.slice(0, LONGEST_WORD));
  const tests = words.map((word, at) => wordTests(word, unfinished && at === words.length - 1));
  const last = words.at(-1)!;
  const exactNames = [...new Set([joinWords(query), last])].map((name) => `\n${name}\n`);
  const addressEnd =
    /\d$/.test(last) && new RegExp(`${patternsOf(joinWords(words.slice(-2).join(' '))).join(' ?')}\n`);
  const regions = asRegion && !addressEnd && !INITIAL.test(query) && words.map(regionPattern);

  return {
    required: words.join(' ').slice(0, unfinished ? -1 : undefined),
    fit(text) {
      let fit: Fit = 'name';
      for (const { inName, byAddress } of tests) {
        if (inName(text)) continue;
        if (!byAddress(text)) return undefined;
        fit = 'address';
      }
      if (exactNames.some((name) => text.names.includes(name))) return 'exact';
      // 강남 means the district sooner than a small complex of that name, so size alone orders them.
      if (regions && regions.every((region) => region.test(text.places))) return 'exact';
      return fit === 'address' && addressEnd && addressEnd.test(text.places) ? 'lot' : fit;
    },
  };
}

/** The characters in their order within one name: 마래푸 for 마포래미안푸르지오. */
function abbreviation(query: string): Reading {
  const required = joinWords(query).slice(0, LONGEST_WORD);
  function isWithin(name: string): boolean {
    let from = 0;
    return required.split('').every((character) => (from = name.indexOf(character, from) + 1) > 0);
  }
  function fit({ names }: SearchText): Fit | undefined {
    const fitting = names.split('\n').filter(isWithin);
    if (fitting.length === 0) return undefined;
    return fitting.some((name) => name[0] === required[0]) ? 'exact' : 'name';
  }
  return { required, fit };
}

/** From the strictest to the loosest. The first that finds anything stands. */
export function* readingsOf(typed: string): Generator<Reading> {
  const plain = plainText(typed);
  const query = usualSpelling(plain);
  if (query === '') return;
  yield wordByWord(query, { asRegion: !/\S아파트/.test(plain) });
  yield wordByWord(query, { unfinished: true });
  const beforeApartment = query.normalize('NFD').replace(HALF_TYPED_APARTMENT, '').normalize();
  if (beforeApartment !== query) yield wordByWord(beforeApartment);
  const bare = query.replace(ASIDES, '').trim();
  if (bare && bare !== query) yield wordByWord(bare, { asRegion: true });
  if (query.length > 2) yield abbreviation(query);
}
