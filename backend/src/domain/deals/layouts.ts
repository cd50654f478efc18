import type { PropertyType } from '@apt/contract/vocabulary';
import type { Market, Trade } from './book';

/** Every layout of the ministry: the headings of its downloads, and the tags of its API, new and old. */
export const DEAL_HEADINGS = {
  address: ['시군구'],
  districtCode: ['sggCd', '지역코드', '법정동시군구코드'],
  dongName: ['umdNm', '법정동'],
  jibun: ['번지', '지번'],
  bonbun: ['본번'],
  bubun: ['부번'],
  roadNm: ['도로명'],
  roadNmBonbun: ['도로명건물본번호코드'],
  roadNmBubun: ['도로명건물부번호코드'],

  aptNm: ['단지명', '아파트'],
  offiNm: ['단지'],
  mhouseNm: ['건물명', '연립다세대'],
  aptSeq: ['단지일련번호'],
  buildYear: ['건축년도', '건축연도'],
  houseType: ['주택유형'],
  ownershipGbn: ['분양권/입주권', '분양입주권', '분/입구분', '권리구분'],
  buildingType: ['유형', '건물유형'],
  buildingUse: ['건축물주용도', '건물주용도'],
  jimok: ['지목'],

  dealYear: ['년'],
  dealMonth: ['월'],
  dealYearMonth: ['계약년월', '계약연월'],
  dealDay: ['계약일', '일', '계약일자'],
  excluUseAr: [
    '전용면적(㎡)',
    '전용면적',
    '전용/연면적(㎡)',
    '전용/연면적',
    'buildingAr',
    '건물면적',
    '계약면적(㎡)',
    '계약면적',
    'dealArea',
    '거래면적',
  ],
  floor: ['층'],
  dealAmount: ['거래금액(만원)', '거래금액'],
  deposit: ['보증금(만원)', '보증금', '보증금액'],
  monthlyRent: ['월세금(만원)', '월세(만원)', '월세금', '월세', '월세금액'],
  rentType: ['전월세구분'],

  cdealType: ['해제여부'],
  cdealDay: ['해제사유발생일'],
  rgstDate: ['등기일자'],
  dealingGbn: ['거래유형'],
  contractType: ['계약구분'],
  shareDealingType: ['지분구분', '지분거래구분', '구분'],
} as const;

export type DealField = keyof typeof DEAL_HEADINGS;
export type DealColumns = Partial<Record<DealField, number>>;

/** What a table holds: where each field is, and which of the ministry's data sets it comes from. */
export interface DealLayout {
  columns: DealColumns;
  headings: string[];
  market: Market;
  trade: Trade;
}

/** A market is known by a field that only it has, or else by its title. */
const MARKETS: { market: Market; field?: DealField; title: RegExp }[] = [
  { market: 'land', field: 'jimok', title: /토지/ },
  { market: 'commercial', field: 'buildingUse', title: /상업/ },
  { market: 'presale', field: 'ownershipGbn', title: /분양.?권|입주권/ },
  { market: 'villa', field: 'mhouseNm', title: /연립|다세대/ },
  { market: 'officetel', field: 'offiNm', title: /오피스텔/ },
  { market: 'apartment', title: /아파트/ },
];

export const UNSUPPORTED_TITLE = /단독|다가구|공장|창고/;

export const marketTitled = (text: string): Market | undefined =>
  MARKETS.find(({ title }) => title.test(text))?.market;

export const marketWithColumns = (columns: DealColumns): Market | undefined =>
  MARKETS.find(({ field }) => field && field in columns)?.market;

export const tradeWithColumns = (columns: DealColumns): Trade =>
  'deposit' in columns || 'monthlyRent' in columns ? 'rent' : 'sale';

/** The headings of the columns that a deal cannot be read without, and that the table lacks. */
export function missingHeadings(columns: DealColumns): string[] {
  const market = marketWithColumns(columns);
  const needed: DealField[] = [
    'districtCode' in columns ? 'dongName' : 'address',
    'dealDay',
    'excluUseAr',
    ...(tradeWithColumns(columns) === 'rent'
      ? (['deposit', 'monthlyRent'] as const)
      : (['dealAmount'] as const)),
  ];
  if (market === 'commercial') needed.push('buildingType');
  if (!market) needed.push('aptNm');
  return needed.filter((field) => !(field in columns)).map((field) => DEAL_HEADINGS[field][0]);
}

/** `일반` is a whole building, and `집합` one unit of it. */
export function commercialTypeOf(buildingType: string | null, use: string | null): PropertyType {
  if (buildingType === '일반') return 'commercial';
  return use?.startsWith('업무') ? 'office' : 'shop';
}
