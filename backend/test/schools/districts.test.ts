import { beforeAll, describe, expect, test } from 'vitest';
import { demoGeoJson } from '../../src/domain/demo/files';
import { complexesCsv, salesCsv } from '../support/dealFiles';
import { csvOf, loadFiles, seoulFiles } from '../support/loadFiles';
import { describeOnRealData } from '../support/realData';
import { serverForSuite } from '../support/testServer';

const SCHOOLS = [
  ['M1', '가람중학교', '중학교', '강남구 대치동', 37.5, 127.06],
  ['M1', '나래중학교', '중학교', '강남구 도곡동', 37.49, 127.05],
  ['M2', '다솜중학교', '중학교', '서초구 반포동', 37.5, 127],
  ['M3', '라온중학교', '중학교', '서초구 양재동', 37.47, 127.03],
  ['M4', '마루중학교', '중학교', '서초구 방배동', 37.48, 126.99],
  ['H1', '바다고등학교', '고등학교', '강남구 대치동', 37.5, 127.05],
];
const locations = csvOf(
  SCHOOLS.map(([, 학교명, 학교급구분, place, 위도, 경도], 학교ID) => ({
    학교ID,
    학교명,
    학교급구분,
    소재지지번주소: `서울특별시 ${place} 1`,
    위도,
    경도,
  })),
);
const memberships = csvOf(
  SCHOOLS.map(([학구ID, 학교명, 학교급구분], 학교ID) => ({
    학구ID,
    학교ID,
    학교명,
    학교급구분,
    교육지원청명: '서울특별시강남서초교육지원청',
  })),
);
const results = (...rows) => ['region,school,level,year,graduates,advancementRate', ...rows].join('\n');

const propertySchools = async (server, q) => {
  const [property] = (await server.get('/properties', { q })).body.items;
  return { property, ...(await server.get(`/properties/${property.id}/schools`)).body };
};

describe('school districts', () => {
  const server = serverForSuite();
  const ranking = async (query = {}) => (await server.get('/school-districts', query)).body.items;

  beforeAll(() =>
    loadFiles(
      server,
      results(
        '서울 강남구,가람중학교,middle,2024,300,20',
        '서울 강남구,나래중학교,middle,2024,100,4%',
        '서울 서초구,다솜중학교,middle,2024,200,14',
        '서울 서초구,마루중학교,middle,2024,50,14',
        '서울 서초구,라온중학교,middle,2023,200,90',
        '부산 해운대구,라온중학교,middle,2024,200,90',
        '서울 서초구,다솜중학교,middle,2025,200,50',
      ),
      memberships,
      locations,
      complexesCsv([
        { name: '싼마을', lot: '1', lat: 37.501, lng: 127.06 },
        { name: '비싼마을', lot: '2', lat: 37.502, lng: 127.06 },
        { name: '빈마을', lot: '3', lat: 37.503, lng: 127.06 },
        { name: '숨은마을', lot: '4' },
        { name: '오피스', lot: '5', type: 'officetel', lat: 37.5, lng: 127.06 },
        { name: '이웃마을', region: '경기도 과천시 주암동', lat: 37.46, lng: 127.03 },
      ]),
      salesCsv([
        { name: '싼마을', lot: '1', price: 90_000 },
        { name: '비싼마을', lot: '2', price: 200_000 },
      ]),
    ),
  );

  test('districts rank on all their graduates of one year; ties share a rank; no results, no rank', async () => {
    expect((await ranking()).map(({ id, rank, metricScore, year }) => [id, rank, metricScore, year])).toEqual(
      [
        ['M1', 1, 16, 2024],
        ['M2', 2, 14, 2024],
        ['M4', 2, 14, 2024],
        ['M3', null, null, null],
      ],
    );
  });

  test('a district is named after its area and office, and listed by level and region', async () => {
    expect(await ranking({ regionCode: '11680' })).toMatchObject([
      { name: '강남구 대치동·도곡동 (강남서초)', regionCode: '11680', rankedCount: 3 },
    ]);
    expect(await ranking({ level: 'high' })).toMatchObject([{ name: '강남구 (강남서초)', rank: null }]);
    expect(await ranking({ regionCode: '26' })).toEqual([]);
  });

  test("a district's apartments are sorted by price, those with no sale last", async () => {
    const names = async (query) =>
      (await server.get('/school-districts/M1/apartments', query)).body.items.map(({ name }) => name);
    expect(await names({})).toEqual(['비싼마을', '싼마을', '빈마을']);
    expect(await names({ sort: 'lowPrice' })).toEqual(['싼마을', '비싼마을', '빈마을']);
    expect((await server.get('/school-districts/none/apartments')).status).toBe(404);
  });

  test("without outlines a property takes its nearest school's district, and says so", async () => {
    expect(await propertySchools(server, '싼마을')).toMatchObject({
      property: { schoolDistrictId: 'M1' },
      middle: { id: 'M1', basis: 'nearestSchool', nearestSchool: { name: '가람중학교', distanceM: 111 } },
      high: { id: 'H1' },
    });
  });

  test('no district is guessed without coordinates, or across a provincial border', async () => {
    expect(await propertySchools(server, '숨은마을')).toMatchObject({ middle: null, located: false });
    expect(await propertySchools(server, '이웃마을')).toMatchObject({ middle: null, located: true });
  });

  test('an outline outranks the nearest school, and names its district', async () => {
    const ring = [
      [127.059, 37.5025],
      [127.061, 37.5025],
      [127.06, 37.504],
      [127.059, 37.5025],
    ];
    const outline = {
      districtId: 'M2',
      name: '서초 3학교군',
      geometry: { type: 'Polygon', coordinates: [ring] },
    };
    await loadFiles(server, demoGeoJson('', [outline]).content);
    expect((await propertySchools(server, '빈마을')).middle).toMatchObject({
      name: '서초 3학교군',
      basis: 'outline',
    });
    expect((await propertySchools(server, '비싼마을')).middle.id).toBe('M1');
  });
});

describeOnRealData("Seoul's schools folder", () => {
  const server = serverForSuite();

  test(
    'loads whole, with 46 ranked middle and 11 unranked high districts',
    { timeout: 120_000 },
    async () => {
      await loadFiles(server, ...(await seoulFiles('schools')), ...(await seoulFiles('complexes')));
      const ranks = async (level) =>
        (await server.get('/school-districts', { level })).body.items.map(({ rank }) => rank);
      expect((await ranks('middle')).filter(Boolean)).toHaveLength(46);
      expect(await ranks('high')).toEqual(Array(11).fill(null));
      expect((await propertySchools(server, '은마')).middle).toMatchObject({
        regionCode: '11680',
        year: 2016,
      });
    },
  );
});
