import { assemble, disassemble } from 'es-hangul';

/** Brands that are written both in Latin letters and in Hangul, or often misspelt. A space may be left out. */
const SPELLINGS: Record<string, string[]> = {
  이편한: ['e 편한'],
  아이파크: ['i park', 'i 파크'],
  에스케이: ['sk'],
  엘지: ['lg'],
  엘에이치: ['lh'],
  지에스: ['gs'],
  케이씨씨: ['kcc'],
  디엠씨: ['dmc', '디엠시'],
  뷰: ['view'],
  자이: ['xi'],
  래미안: ['raemian', '레미안'],
  푸르지오: ['prugio'],
  힐스테이트: ['hillstate'],
  더샵: ['더샾', '더#', 'the#', 'the sharp'],
  캐슬: ['케슬'],
  맨션: ['맨숀'],
  팰리스: ['펠리스'],
  시티: ['씨티'],
  파크: ['팍'],
  패밀리: ['훼밀리', '훼미리'],
  아파트: ['apt'],
};

const withoutSpaces = (text: string): string => text.replaceAll(' ', '');

const USUAL_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([usual, others]) =>
    others.map((other) => [withoutSpaces(other), usual]),
  ),
);
const OTHER_SPELLING = new RegExp(Object.values(SPELLINGS).flat().join('|').replaceAll(' ', ' ?'), 'g');

/** A keyboard fuses the initials ㄹㅁ into ㄻ, and a faulty one leaves 은 as ㅇㅡㄴ. */
const tidyLetters = (letters: string): string =>
  disassemble(letters).replace(/[ㄱ-ㅎ][ㅏ-ㅣ]{1,2}([ㄱ-ㅎ](?![ㅏ-ㅣ]))?/g, (syllable) =>
    assemble([...syllable]),
  );

/** Lower case and composed, with single spaces for punctuation. A hyphen stays only inside a lot's number. */
export const plainText = (text: string): string =>
  text
    .replace(/[ㄱ-ㅣ]+/g, tidyLetters)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<!\d)-|-(?!\d)|['’]/g, '')
    .replace(/[\s.,·:/~()[\]]+/g, ' ')
    .trim();

/** Plain text with each brand in one spelling, and without the words that people add or leave out at will. */
export const usualSpelling = (plain: string): string =>
  plain
    .replace(OTHER_SPELLING, (other) => USUAL_SPELLING.get(withoutSpaces(other))!)
    .replace(/아파트|(?<=\d)(단지|차|번지)/g, ' ')
    .replace(/ +/g, ' ')
    .trim() || plain;

/** Spacing in a name means nothing, except between two numbers. */
export const joinWords = (plain: string): string => plain.replace(/(?<!\d) | (?!\d)/g, '');
