import { csvParseRows } from 'd3-dsv';
import {
  apiReply,
  apiSale,
  commercialCsv,
  complexesCsv,
  landCsv,
  leasesCsv,
  salesCsv,
} from '../support/dealFiles';
import { rss } from '../support/newsFeeds';
import { sheetOf, workbook } from '../support/workbooks';

const DONG = '서울특별시 강남구 대치동';
const CASE = '가람법원,2025타경1';
const MARCH = { from: '2025-03-01', to: '2025-03-31', district: '강남구' };
const SALES = salesCsv([{ road: '가람로 12' }, { cancelled: '2025-04-02', direct: true }], MARCH);
const LISTING = {
  id: 'a',
  region: DONG,
  name: '가람마을',
  kind: 'sale',
  areaM2: 84.97,
  floor: 3,
  price: 105_000,
};

const RING = '[[127.05,37.49],[127.06,37.49],[127.06,37.5],[127.05,37.49]]';
const geoJson = (properties) =>
  `{"features":[{"properties":${JSON.stringify(properties)},"geometry":{"type":"Polygon","coordinates":[${RING}]}}]}`;

/** A small, sound file for each kind of import and each of its layouts, in an order in which they load. */
export const SAMPLES = [
  ['region-codes', `법정동코드,법정동명,폐지여부\n1168019900,서울특별시 강남구 새터동,존재`],
  ['region-outlines', geoJson({ code: '1168019900', name: '새터동' })],
  ['complexes', complexesCsv([{ households: 480, lat: 37.5, lng: 127.06, aptSeq: '11680-1' }])],
  [
    'seoul-complexes',
    `k-아파트명,주소(시군구),주소(읍면동),나머지주소,k-전체세대수,k-사용검사일-사용승인일,k-수정일자,좌표X,좌표Y
    대치가람,강남구,대치동,901,480,2005-03-01,2024-01-05,127.06,37.5`,
  ],
  ['deals', SALES],
  ['deals', workbook(sheetOf(csvParseRows(SALES)))],
  ['deals', leasesCsv([{ rent: 120, renewal: true }, {}], MARCH)],
  ['deals', commercialCsv([{ whole: true, lot: '9**' }, {}])],
  ['deals', landCsv([{ share: true }])],
  ['deals', apiReply([apiSale({ aptSeq: '11680-1' })])],
  ['deal-coverage', 'regionCode,type,kind,from,to,state\n11,apartment,lease,2025-01,2025-03,partial'],
  [
    'announced prices',
    `region,lot,name,type,areaM2,year,price\n${DONG},901,가람마을,apartment,84.97,2025,70000`,
  ],
  ['macro series', 'month,baseRate,cpi,m2\n2025-01,3,115.7,4200000\n2025-02,2.75,116.1,4210000'],
  ['place-points', 'layer,category,name,lat,lng\nfacility,subway,가람역,37.5,127.06'],
  ['place-areas', geoJson({ layer: 'commercial', category: '골목상권', name: '가람 상가' })],
  ['school-district-outlines', geoJson({ districtId: 'D1', name: '가람학교군' })],
  ['school-locations', `id,name,level,address,lat,lng\nS1,가람중학교,middle,${DONG},37.5,127.06`],
  ['school-districts', 'districtId,schoolId,schoolName,level,office\nD1,S1,가람중학교,middle,가람교육지원청'],
  [
    'school-results',
    `region,school,level,year,graduates,advancementRate\n${DONG},가람중학교,middle,2024,200,12.5`,
  ],
  [
    'lottery-notices',
    `noticeNo,name,address,totalUnits,noticeDate,applyStart,applyEnd,resultDate,moveInMonth
    1,나루,${DONG} 5,300,2025-03-01,2025-03-10,2025-03-12,2025-03-20,2027-09`,
  ],
  ['lottery-unit-types', 'noticeNo,unitType,units,supplyPrice,lat,lng\n1,084.9500A,120,90000,37.5,127.06'],
  [
    'auction-cases',
    `court,caseNo,type,region,lot,name,areaM2,floor,appraisal,minBid,saleDate,round,status,winningBid
    ${CASE},apartment,${DONG},901,가람마을,84.97,3,100000,80000,2025-05-01,2,sold,91000`,
  ],
  [
    'auction-registry',
    `court,caseNo,item,holder,registeredOn,amount\n${CASE},근저당권,가람은행,2020-01-02,50000`,
  ],
  [
    'auction-tenants',
    `court,caseNo,tenant,movedInOn,stampedOn,deposit,claimedPayment\n${CASE},김○○,2019-01-02,2019-01-02,30000,yes`,
  ],
  [
    'building-register',
    `region,lot,fetchedAt,mainUse,structure,floorsAbove,siteArea,totalFloorArea,approvedOn
    ${DONG},905,2025-01-02,업무시설,철골구조,9,500,3000,2001-05-06`,
  ],
  [
    'land-register',
    `region,lot,fetchedAt,category,landArea,zoning\n${DONG},905,2025-01-02,대,500,일반상업지역`,
  ],
  [
    'development zones',
    geoJson({
      name: '가람 재건축',
      address: `${DONG} 901`,
      kind: 'reconstruction',
      stage: '조합설립',
      areaM2: 20_000,
      existingHouseholds: 480,
    }),
  ],
  ['listings', JSON.stringify({ partner: '가람', date: '2025-03-10', listings: [LISTING] })],
  ['listings', `partner,date,${Object.keys(LISTING)}\n나루,2025-03-10,${Object.values(LISTING)}`],
  [
    'news-feed',
    rss('가람일보', [{ title: '대치동 전셋값 올랐다', date: new Date('2025-03-10'), summary: '가람마을' }]),
  ],
];
