import { stringify } from 'csv-stringify/sync';

/** Builders of invented files in the layouts that the importers read. Every field of a row has a default. */

const PLACE = { region: '서울특별시 강남구 대치동', lot: '901', name: '가람마을', yearBuilt: 2005 };
const DEAL = { ...PLACE, area: 84.97, date: '2025-03-10', price: 100_000, floor: 7 };

const amount = (value) => value?.toLocaleString('en');
const mark = (value, yes, no) => (value === undefined || value === null ? null : value ? yes : no);

const contractCells = (deal) => ({
  계약년월: deal.date.slice(0, 7).replace('-', ''),
  계약일: deal.date.slice(8),
});

const homeCells = (deal, nameHeading = '단지명') => ({
  시군구: deal.region,
  번지: deal.lot,
  [nameHeading]: deal.name,
  '전용면적(㎡)': deal.area,
  ...contractCells(deal),
  층: deal.floor,
  건축년도: deal.yearBuilt,
  도로명: deal.road,
});

const saleCells = (deal) => ({
  '거래금액(만원)': amount(deal.price),
  해제사유발생일: (deal.cancelled === true ? deal.date : deal.cancelled || null)?.replaceAll('-', ''),
  거래유형: mark(deal.direct, '직거래', '중개거래'),
  등기일자: deal.registered?.slice(2).replaceAll('-', '.'),
});

const leaseCells = (deal) => ({
  전월세구분: deal.rent ? '월세' : '전세',
  '보증금(만원)': amount(deal.price),
  '월세금(만원)': amount(deal.rent ?? 0),
  계약구분: mark(deal.renewal, '갱신', '신규'),
});

/** With `from` and `to` (days) the file states its scope, and so is complete. */
function download(service, toCells, deals, { from, to, province = '서울특별시', district = '전체' }) {
  const scope = [`계약일자 : ${from} ~ ${to}`, `시도 : ${province}`, `시군구 : ${district}`, '읍면동 : 전체'];
  const notices = ['□ 검색조건', `실거래구분 : ${service}`, ...(from ? scope : [])];
  const rows = deals.map((deal) => Object.values(toCells({ ...DEAL, ...deal })).map((cell) => cell ?? '-'));
  return stringify([...notices.map((notice) => [notice]), Object.keys(toCells(DEAL)), ...rows], {
    quoted: true,
  });
}

const SERVICES = { apartment: '아파트', officetel: '오피스텔', villa: '연립다세대', presale: '분양입주권' };
const homeFile =
  (trade, tradeCells) =>
  (deals, { type = 'apartment', ...scope } = {}) =>
    download(
      `${SERVICES[type]}(${trade})`,
      (deal) => ({ ...homeCells(deal, type === 'villa' ? '건물명' : undefined), ...tradeCells(deal) }),
      deals,
      scope,
    );

/**
 * Deals: `{region, lot, name, yearBuilt, road, area, date, price, floor, cancelled, direct, registered}`.
 * Options: `{type, from, to, province, district}`.
 */
export const salesCsv = homeFile('매매', saleCells);

/** As `salesCsv`, with `price` as the deposit, `rent` and `renewal`. */
export const leasesCsv = homeFile('전월세', leaseCells);

/** Deals also take `whole` (a commercial building), `use` (업무 makes a unit an office, not a shop) and `share`. */
export const commercialCsv = (deals, scope = {}) =>
  download(
    '상업업무용(매매)',
    (deal) => ({
      시군구: deal.region,
      유형: deal.whole ? '일반' : '집합',
      지번: deal.lot,
      건축물주용도: deal.use ?? '제2종근린생활',
      '전용/연면적(㎡)': deal.area,
      층: deal.whole ? null : deal.floor,
      ...contractCells(deal),
      지분구분: deal.share ? '지분' : null,
      건축년도: deal.yearBuilt,
      ...saleCells(deal),
    }),
    deals,
    scope,
  );

/** Deals also take `use` (the land category) and `share`. */
export const landCsv = (deals, scope = {}) =>
  download(
    '토지(매매)',
    (deal) => ({
      시군구: deal.region,
      번지: deal.lot,
      지목: deal.use ?? '대',
      ...contractCells(deal),
      계약면적: deal.area,
      지분구분: deal.share ? '지분' : null,
      ...saleCells(deal),
    }),
    deals,
    scope,
  );

export const complexesCsv = (complexes) =>
  stringify(
    complexes.map((complex) => ({ type: 'apartment', ...PLACE, ...complex })),
    {
      header: true,
      columns: 'type region lot name roadAddress aptSeq yearBuilt households lat lng'.split(' '),
    },
  );

/** The default deal as the ministry's API gives it. Fields are the API's own tags. */
export const apiSale = (fields = {}) => ({
  sggCd: '11680',
  umdNm: '대치동',
  jibun: DEAL.lot,
  aptNm: DEAL.name,
  buildYear: '2005',
  excluUseAr: '84.97',
  dealYear: '2025',
  dealMonth: '3',
  dealDay: '10',
  dealAmount: '100,000',
  floor: '7',
  cdealType: ' ',
  cdealDay: ' ',
  ...fields,
});

export function apiReply(items, totalCount = items.length) {
  const tags = (item) =>
    Object.entries(item).flatMap(([tag, text]) => (text === undefined ? [] : `<${tag}>${text}</${tag}>`));
  const body = items.map((item) => `<item>${tags(item).join('')}</item>`).join('');
  return `<response><header><resultCode>000</resultCode><resultMsg>OK</resultMsg></header><body><items>${body}</items><totalCount>${totalCount}</totalCount></body></response>`;
}
