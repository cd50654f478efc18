import { joinWords, plainText, usualSpelling } from './spelling';

/** What a property is found by. Each line ends with a line break. */
export interface SearchText {
  /** Each spelling of each name, without spaces, after a line break. */
  names: string;
  /** Each address, with a space before every word. */
  places: string;
}

export function toSearchText(names: string[], places: string[]): SearchText {
  const spellings = names.map(plainText).flatMap((name) => [name, usualSpelling(name)].map(joinWords));
  // 압구정로29길 is also typed as 압구정로 29길.
  const words = (place: string) => plainText(place).replace(/(?<=[가-힣])(?=\d)/g, ' ');
  return {
    names: ['', ...new Set(spellings), ''].join('\n'),
    places: places.map((place) => ` ${words(place)}\n`).join(''),
  };
}
