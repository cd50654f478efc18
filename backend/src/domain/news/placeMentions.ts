import { anyOf } from './anyOf';
import { zoneKey, type PlaceName } from './placeNames';
import { findSpans, type Span } from './spans';

export interface PlaceMention extends Span {
  /** Empty for a name such as 중구, when nothing says which one is meant. */
  codes: string[];
}

type Candidate = Span & PlaceName;

/** After one of these an everyday word is surely a place: 경기 아파트 is no business cycle. */
const MARKET_WORD = new RegExp(`^ ?(${anyOf('아파트 집값 전셋값 미분양 [남북]부').source})`);
const NOT_A_PLACE_AFTER = anyOf('(건설|부동산|주택|분양|내수|체감|실물)_$');
/** 대구의 강남 and 제2의 판교 are somewhere else. */
const COMPARISON = /(의|판) (강남|판교|분당|대치동|여의도)$/;

const liesIn = (inner: string[], outer: string[]): boolean =>
  inner.every((code) => outer.some((parent) => code.startsWith(parent)));

const provinceOf = ([code]: string[]): string[] => [code!.slice(0, 2)];
const isCertain = ({ doubtful, meanings }: Candidate): boolean => !doubtful && meanings.length === 1;

/** The meanings that the rest of the headline allows. */
function plausibleMeanings(title: string, candidates: Candidate[], at: number): string[][] {
  const { [at - 1]: before, [at]: self, [at + 1]: after } = candidates;
  const { start, end, meanings, doubtful } = self!;
  if (isCertain(self!)) return meanings;
  const gapBefore = before && title.slice(before.end, start);
  const gapAfter = after && title.slice(end, after.start);
  const inside = (parents: string[][]) =>
    meanings.filter((meaning) => parents.some((parent) => liesIn(meaning, parent)));

  const listedWith = [gapBefore === '·' && before, gapAfter === '·' && after].filter((other) => !!other);
  const isSurelyPlace =
    !doubtful || (MARKET_WORD.test(title.slice(end)) && !NOT_A_PLACE_AFTER.test(title.slice(0, start)));
  const readings = [
    gapBefore === ' ' && !(doubtful && before!.doubtful) ? inside(before!.meanings) : [],
    inside(listedWith.filter(isCertain).map(({ meanings: [only] }) => provinceOf(only!))).filter(
      ([code]) => !doubtful || code!.length < 10,
    ),
    listedWith.some(isCertain) ? meanings.filter(([code]) => code!.length === 2) : [],
    doubtful ? [] : inside(candidates.filter(isCertain).flatMap((other) => other.meanings)),
    isSurelyPlace ? meanings.filter(([code]) => !doubtful || code!.length < 10) : [],
  ];
  return readings.find((reading) => reading.length > 0) ?? [];
}

export function findPlaces(title: string, names: Map<string, PlaceName>): PlaceMention[] {
  const candidates = findSpans(title, (words) => names.get(zoneKey(words.replace(/ (?=\d)/, '')))).filter(
    ({ end }) => !COMPARISON.test(title.slice(0, end)),
  );
  const mentions = candidates.flatMap(({ start, end }, at) => {
    const meanings = plausibleMeanings(title, candidates, at);
    return meanings.length === 0 ? [] : [{ start, end, codes: meanings.length === 1 ? meanings[0]! : [] }];
  });
  // 수원 영통구 is one ward, not all of the city's.
  return mentions.map((mention, at) => {
    const next = mentions[at + 1]?.codes ?? [];
    return next.length > 0 && liesIn(next, mention.codes) ? { ...mention, codes: next } : mention;
  });
}
