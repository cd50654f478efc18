import { districtCodeOf } from '../regions/region';
import { anyOf } from './anyOf';
import type { Whereabouts } from './gazetteer';

/** What a headline says, in a form that can be compared with another outlet's. */
export interface Gist extends Omit<Whereabouts, 'rest'> {
  title: string;
  districts: string[];
  /** Pairs of neighbouring letters, which survive Korean's loose spacing and its particles. */
  pairs: Set<string>;
  /** The numbers that it gives, by unit. */
  figures: Map<string, string[]>;
  /** For each of the contrasts, the sides that it takes. */
  sides: number[][];
}

const SYNONYMS = Object.entries({
  ' ': '\\[[^\\]]*\\] \\((종합|상보|속보)[^)]*\\)',
  전셋값: '(아파트_)?(전셋값|전세_가격|전세가(?!율))',
  집값: '아파트_(값|매매가격?|매맷값|가격) 주택_가격',
  상승: '올라 올랐다 오른 오름 뛰었다 뛴 뛰어 급등 반등 껑충 ↑',
  하락: '떨어[져진] 떨어졌다 내려 내렸다 내린다? 내림 급락 추락 인하 ↓',
  감소: '줄었다 줄어 급감',
  증가: '늘었다 늘어 급증',
  최고: '(역대|사상)_최[고대다]치? 최[고대다]치? 신고(?=가)',
  절반: '반토막',
  한은: '한국은행 금통위 금융통화위원회',
  정부: '국토교통부 국토부 기획재정부 기재부 금융위원회 금융위 금융당국',
  주담대: '주택_담보_대출',
  토허제: '토지거래_허가(구역|제) 토허구역',
  양도세: '양도소득세',
  종부세: '종합부동산세',
  예타: '예비_타당성(_조사)?',
  무순위: '줍줍',
  '84㎡': '국민_평형 국평',
  '%p': '%_포인트',
  '3개월': '석_달',
  '2개월': '두_달',
  '1개월': '한_달',
  ' 연속': '(?<=주|개월)째',
}).map(([word, others]) => [new RegExp(anyOf(others), 'g'), word] as const);

/** Two headlines that take different sides of one of these tell of different events. */
const CONTRASTS = [
  ['상승 인상', '하락', '동결 보합'],
  ['증가', '감소'],
  ['집값 매매', '전셋값 전세 월세'],
  ['지정 강화', '해제 완화'],
  ['첫째_주', '둘째_주', '셋째_주', '넷째_주'],
].map((sides) => sides.map((terms) => anyOf(terms)));

const FIGURE =
  /(\d+(?:\.\d+)?[만천]?) ?(%p|%|개월|가구|구역|지구|단지|호선|분기|[주억조층명건년월㎡호]|대(?= ?1))?/g;
const PARTICLE = /(?<=[가-힣]{2})(에서|으로|까지|부터|[은는이을를에로도와의])$/;
const FILLER = /아파트|부동산|정부|만에|올해|내년/g;

const inDigits = (text: string): string =>
  text
    .replace(/(?<=\d),(?=\d{3})/g, '')
    .replace(/(\d)천(\d{0,3})/g, (_, thousands, rest: string) => thousands + rest.padStart(3, '0'))
    .replace(/(\d)만 ?(\d{4})/g, '$1$2');

export function gistOf(title: string, whereabouts: Whereabouts): Gist {
  const text = SYNONYMS.reduce(
    (said, [others, word]) => said.replace(others, word),
    inDigits(whereabouts.rest),
  );
  const figures = new Map<string, string[]>();
  for (const [, number, unit] of text.matchAll(FIGURE)) {
    if (unit) figures.set(unit, [...(figures.get(unit) ?? []), number!]);
  }
  const pairs = new Set<string>();
  for (const [written] of text
    .replace(FIGURE, ' ')
    .replace(FILLER, ' ')
    .matchAll(/\p{L}+/gu)) {
    const word = written.replace(PARTICLE, '');
    for (let at = 1; at < word.length; at++) pairs.add(word.slice(at - 1, at + 1));
  }
  const sides = CONTRASTS.map((contrast) =>
    contrast.flatMap((side, index) => (side.test(text) ? [index] : [])),
  );
  const { regionCodes, propertyIds, unsettled } = whereabouts;
  const districts = regionCodes.map((code) => districtCodeOf(code));
  return { title, regionCodes, districts, propertyIds, unsettled, pairs, figures, sides };
}

const overlap = <Item>(one: Item[], other: Item[]): boolean => one.some((item) => other.includes(item));
const differ = <Item>(one: Item[], other: Item[]): boolean =>
  one.length > 0 && other.length > 0 && !overlap(one, other);

const dongsOf = ({ regionCodes }: Gist): string[] => regionCodes.filter((code) => code.length === 10);
const namesPlace = (gist: Gist): boolean => gist.regionCodes.length + gist.unsettled.length > 0;
const lacksPlaceOf = (one: Gist, other: Gist): boolean =>
  namesPlace(one) && other.unsettled.some((name) => !one.title.includes(name));

/** One outlet's 631.6 is another's 631 or 632. */
function isSameFigure(one: string, other: string): boolean {
  const [rough, exact] = one.length <= other.length ? [one, other] : [other, one];
  const step = 10 ** -(rough.split('.')[1]?.length ?? 0);
  return (
    one === other || (exact.includes('.') && rough.length < exact.length && Math.abs(+rough - +exact) < step)
  );
}

/** For each unit in which both give a figure, whether they agree. */
const compareFigures = (one: Gist, other: Gist): boolean[] =>
  [...one.figures].flatMap(([unit, numbers]) => {
    const theirs = other.figures.get(unit);
    return theirs ? [numbers.some((number) => theirs.some((their) => isSameFigure(number, their)))] : [];
  });

export function contradict(one: Gist, other: Gist): boolean {
  return (
    differ(one.districts, other.districts) ||
    differ(dongsOf(one), dongsOf(other)) ||
    differ(one.propertyIds, other.propertyIds) ||
    lacksPlaceOf(one, other) ||
    lacksPlaceOf(other, one) ||
    one.sides.some((sides, contrast) => differ(sides, other.sides[contrast]!)) ||
    compareFigures(one, other).includes(false)
  );
}

const MIN_SHARED_PAIRS = 2;
const BONUS = { figure: 0.15, complex: 0.15, district: 0.1, placeInOneOnly: -0.15 };

/** The share of their wording that two headlines have in common, raised by the facts on which they agree. */
export function likeness(one: Gist, other: Gist): number {
  // Most pairs end here, before their words are compared.
  if (differ(one.districts, other.districts)) return 0;
  const sameComplex = overlap(one.propertyIds, other.propertyIds);
  // One figure about one complex is one event, whatever the wording.
  if (sameComplex && compareFigures(one, other).includes(true)) return 1;

  let shared = 0;
  for (const pair of one.pairs) if (other.pairs.has(pair)) shared++;
  if (shared < MIN_SHARED_PAIRS) return 0;
  const sameDistrict = one.districts.some((code) => code.length === 5 && other.districts.includes(code));
  return (
    shared / Math.sqrt(one.pairs.size * other.pairs.size) +
    BONUS.figure * compareFigures(one, other).filter(Boolean).length +
    (sameComplex ? BONUS.complex : 0) +
    (sameDistrict ? BONUS.district : 0) +
    (namesPlace(one) === namesPlace(other) ? 0 : BONUS.placeInOneOnly)
  );
}
