import { anyOf } from './anyOf';

export interface Span {
  start: number;
  end: number;
}

const LONGEST_NAME = 26;
const PHRASES = /[\p{L}\d]+(?: [\p{L}\d]+)*/gu;

/** What may be written right behind a name. Anything else makes it part of another word, as in 세종대왕. */
const ENDINGS = anyOf(
  '[은는이가의에도와과을를만엔선서로] 에[서선도는] 에서[도는만] 으로 까지 부터 마저 보다 처럼 이어',
  '[권발행청] 지역 일대 신도시 뉴타운 아파트값? 집값 전셋값 재건축 재개발',
);
const NAME_END = new RegExp(`(?:${ENDINGS.source}){0,2}(?: |$)`, 'y');

function endsName(phrase: string, at: number): boolean {
  NAME_END.lastIndex = at;
  return phrase[at - 1] !== ' ' && NAME_END.test(phrase);
}

/** The longest runs of whole words that `recognise` knows, from left to right. */
export function findSpans<Found extends object>(
  text: string,
  recognise: (words: string) => Found | undefined,
): (Span & Found)[] {
  const spans: (Span & Found)[] = [];
  for (const { 0: phrase, index } of text.matchAll(PHRASES)) {
    const ends = Array.from({ length: phrase.length }, (_, at) => phrase.length - at).filter((at) =>
      endsName(phrase, at),
    );
    for (let start = 0; start < phrase.length; start++) {
      if (start > 0 && phrase[start - 1] !== ' ') continue;
      for (const end of ends) {
        const found = end > start && end - start <= LONGEST_NAME && recognise(phrase.slice(start, end));
        if (!found) continue;
        spans.push({ ...found, start: index + start, end: index + end });
        start = end;
        break;
      }
    }
  }
  return spans;
}
