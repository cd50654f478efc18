import { assemble, disassemble, hasBatchim } from 'es-hangul';

/** Syllables are laid out in Unicode by initial, then vowel, then final consonant. */
const FIRST_SYLLABLE = 0xac00;
const FIRST_INITIAL = 0x1100;
const INITIALS = 19;
const PER_INITIAL = 588;
const PER_VOWEL = 28;

const syllableRange = (first: number, count: number): string =>
  `[${String.fromCharCode(first)}-${String.fromCharCode(first + count - 1)}]`;

/** A consonant on its own, as NFKC writes it. */
export const isInitial = (code: number): boolean => code >= FIRST_INITIAL && code < FIRST_INITIAL + INITIALS;

/** The number of the consonant that a character is or begins with, or -1. */
function initialOf(code: number): number {
  if (isInitial(code)) return code - FIRST_INITIAL;
  const initial = Math.floor((code - FIRST_SYLLABLE) / PER_INITIAL);
  return initial >= 0 && initial < INITIALS ? initial : -1;
}

export const INITIAL_PAIRS = INITIALS ** 2;

/** A number below `INITIAL_PAIRS` for each two Hangul characters in a row. */
export function initialPairs(text: string): number[] {
  const pairs = [];
  for (let at = 1; at < text.length; at++) {
    const first = initialOf(text.charCodeAt(at - 1));
    const second = initialOf(text.charCodeAt(at));
    if (first >= 0 && second >= 0) pairs.push(first * INITIALS + second);
  }
  return pairs;
}

/** The pattern of a typed character: a lone consonant stands for every syllable that it begins. */
export function characterPattern(character: string): string {
  const code = character.charCodeAt(0);
  if (isInitial(code)) return syllableRange(FIRST_SYLLABLE + initialOf(code) * PER_INITIAL, PER_INITIAL);
  return `\\u${code.toString(16).padStart(4, '0')}`;
}

/** The pattern of a syllable that is still being typed: 마 may become 만, and 옷 may become 오시. */
export function unfinishedPattern(character: string): string {
  if (!/[가-힣]/.test(character)) return characterPattern(character);
  if (!hasBatchim(character)) return syllableRange(character.charCodeAt(0), PER_VOWEL);
  const letters = [...disassemble(character)];
  const nextInitial = letters.pop()!.normalize('NFKC');
  return assemble(letters) + characterPattern(nextInitial);
}
