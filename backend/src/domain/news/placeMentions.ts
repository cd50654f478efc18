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
/** 대구의 강남 is somewhere else, 여의도 정치권 is parliament, 여야 대치 a stand-off and 고양이 a cat. */
const FIGURES_OF_SPEECH = new RegExp(
  anyOf(
    '[의판]\\s(강남|판교|분당|대치동|여의도)(?![구\\d]) 용산_대통령실 여의도_(정치권|정가|증권가|면적) 세종_관가',
    '(여야|조합|시공사|노조|강대강|극한|팽팽한|[와과])\\s대치(?![동·\\d]) 대치_(국면|정국|상태|장기화|끝)',
    '(보증금|월세|채권)_상계 상계_처리 (현장|실시간)_중계 고양이 (의지|의식|사기)_고양',
  ),
  'g',
);

const liesIn = (inner: string[], outer: string[]): boolean =>
  inner.every((code) => outer.some((parent) => code.startsWith(parent)));

const provinceOf = ([code]: string[]): string[] => [code!.slice(0, 2)];
const isCertain = ({ doubtful, meanings }: Candidate): boolean => !doubtful && meanings.length === 1;

/** In 도곡동 경남 or 부산 송도, the second word is a building or a quarter of the first place. */
const isBorrowedBy = ({ doubtful, meanings }: Candidate, [code]: string[]): boolean =>
  !doubtful &&
  meanings.every((meaning) => meaning[0]!.length !== code!.length && !liesIn([code!], provinceOf(meaning)));

/** The meanings that the rest of the headline allows. */
function plausibleMeanings(title: string, candidates: Candidate[], at: number): string[][] {
  const { [at - 1]: before, [at]: self, [at + 1]: after } = candidates;
  const { start, end, meanings, doubtful } = self!;
  const gapBefore = before && title.slice(before.end, start);
  if (isCertain(self!)) return gapBefore === ' ' && isBorrowedBy(before!, meanings[0]!) ? [] : meanings;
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
  const literal = title.replace(FIGURES_OF_SPEECH, (figure) => '…'.repeat(figure.length));
  const candidates = findSpans(literal, (words) => names.get(zoneKey(words.replace(/ (?=\d)/, ''))));
  const mentions = candidates.flatMap(({ start, end }, at) => {
    const meanings = plausibleMeanings(title, candidates, at);
    return meanings.length === 0 ? [] : [{ start, end, codes: meanings.length === 1 ? meanings[0]! : [] }];
  });
  // 수원 영통구 is one ward, not all of the city's.
  for (let at = mentions.length - 1; at > 0; at--) {
    const [wider, { codes }] = [mentions[at - 1]!, mentions[at]!];
    if (codes.length > 0 && liesIn(codes, wider.codes)) wider.codes = codes;
  }
  return mentions;
}
