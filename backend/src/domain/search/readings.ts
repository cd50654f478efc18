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

const patternsOf = (word: string): string[] => word.split('').map(characterPattern);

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
  const regionThenName = REGION_NAME_LENGTHS.filter((length) => length < word.length).map(
    (length) => [` ${word.slice(0, length)}`, nameFrom(length)] as const,
  );
  return {
    inName: ({ names }: SearchText) => name.test(names),
    byAddress: ({ names, places }: SearchText) =>
      place?.test(places) ||
      regionThenName.some(([region, rest]) => places.includes(region) && rest.test(names)),
  };
}

/** Each word is in the name, begins a word of the address, or is a region run together with the name. */
function wordByWord(query: string, unfinished: boolean): Reading {
  const words = query.split(' ', MOST_WORDS).map((word) => word.slice(0, LONGEST_WORD));
  const tests = words.map((word, at) => wordTests(word, unfinished && at === words.length - 1));
  const last = words.at(-1)!;
  const exactNames = [...new Set([joinWords(query), last])].map((name) => `\n${name}\n`);
  const addressEnd =
    /\d$/.test(last) && new RegExp(`${patternsOf(joinWords(words.slice(-2).join(' '))).join(' ?')}\n`);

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
  return { required, fit: ({ names }) => (names.split('\n').some(isWithin) ? 'name' : undefined) };
}

/** From the strictest to the loosest. The first that finds anything stands. */
export function* readingsOf(typed: string): Generator<Reading> {
  const query = usualSpelling(plainText(typed));
  if (query === '') return;
  yield wordByWord(query, false);
  yield wordByWord(query, true);
  const beforeApartment = query.normalize('NFD').replace(HALF_TYPED_APARTMENT, '').normalize();
  if (beforeApartment !== query) yield wordByWord(beforeApartment, false);
  if (query.length > 2) yield abbreviation(query);
}
