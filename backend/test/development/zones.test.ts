import { beforeAll, describe, expect, test } from 'vitest';
import { demoGeoJson } from '../../src/domain/demo/files';
import { checkCriteria } from '../../src/domain/development/criteria';
import { undoImport } from '../../src/usecase/imports/undoImport';
import { complexesCsv } from '../support/dealFiles';
import { loadFiles, seoulFiles } from '../support/loadFiles';
import { describeOnRealData } from '../support/realData';
import { serverForSuite } from '../support/testServer';

const POINT = { type: 'Point', coordinates: [127.0605, 37.4985] };
const POLYGON = {
  type: 'Polygon',
  coordinates: [
    [
      [127.06, 37.498],
      [127.062, 37.498],
      [127.062, 37.5],
      [127.06, 37.5],
      [127.06, 37.498],
    ],
  ],
};

const zonesFile = (...zones) =>
  demoGeoJson(
    '',
    zones.map((zone) => ({ kind: 'reconstruction', stage: '조합설립', geometry: POINT, ...zone })),
  ).content;
const findings = ({ criteria }) =>
  Object.fromEntries(criteria.map(({ name, met, value }) => [name, [met, value]]));

test.each([
  ['redevelopment', 'area', 10_000, true],
  ['redevelopment', 'area', 5_000, null],
  ['redevelopment', 'area', 4_999, false],
  ['redevelopment', 'oldBuildings', 60, true],
  ['redevelopment', 'oldBuildings', 59.9, false],
  ['redevelopment', 'smallLots', 40, true],
  ['redevelopment', 'roadAccess', 40, true],
  ['redevelopment', 'roadAccess', 41, false],
  ['redevelopment', 'density', 59, false],
  ['redevelopment', 'ownerConsent', 72, false],
  ['reconstruction', 'ownerConsent', 72, true],
  ['reconstruction', 'age', 30, true],
  ['reconstruction', 'age', 29, false],
  ['reconstruction', 'age', null, null],
  ['reconstruction', 'households', 199, false],
  ['reconstruction', 'assessment', 45, true],
  ['reconstruction', 'assessment', 55, null],
  ['reconstruction', 'assessment', 56, false],
])('for %s, %s of %s is met: %s', (kind, name, value, met) => {
  expect(checkCriteria(kind, { [name]: value }).find((criterion) => criterion.name === name).met).toBe(met);
});

describe('zones', () => {
  const server = serverForSuite();
  const named = async (name) =>
    (await server.get('/development')).body.items.find((zone) => zone.name === name);
  const search = async (query) => (await server.get('/properties', query)).body.items;

  beforeAll(async () => {
    server.setNow('2026-06-01');
    await loadFiles(
      server,
      zonesFile(
        {
          name: '가람 재건축',
          address: '서울특별시 강남구 강남구대치2동901번지일대',
          designatedOn: '2015-01-01',
        },
        {
          name: '헐린 단지',
          address: '서울특별시 강남구 대치동902',
          designatedOn: '2015-01-01',
          existingHouseholds: 150,
        },
        {
          name: '솔빛 재개발',
          address: '역 앞',
          kind: '재개발',
          geometry: POLYGON,
          areaM2: '39,000',
          oldBuildingPct: 55,
        },
        { name: '환승센터', address: '서울특별시 강남구 삼성동', kind: 'other' },
      ),
      complexesCsv([
        { name: '가람', yearBuilt: 1984, households: 1200 },
        { name: '새가람', yearBuilt: 2024, households: 1500 },
        { name: '새터', lot: '902', yearBuilt: 2023, households: 300 },
      ]),
    );
  });

  test('a reconstruction zone takes its age and households from the old complex on its lot', async () => {
    const zone = await named('가람 재건축');
    expect(zone).toMatchObject({ polygon: null, complex: { name: '가람' } });
    expect(findings(zone)).toMatchObject({
      age: [true, '42'],
      households: [true, '1200'],
      assessment: [null, null],
    });
    expect((await server.get('/development', { propertyId: zone.complex.id })).body.items).toEqual([zone]);
  });

  test('what was built in its place says nothing of its age', async () => {
    expect(findings(await named('헐린 단지'))).toMatchObject({
      age: [null, null],
      households: [false, '150'],
    });
  });

  test('a polygon gives its zone a centre and a dong', async () => {
    const { body } = await server.get(`/development/${(await named('솔빛 재개발')).id}`);
    expect(body).toMatchObject({ polygon: POLYGON, regionCode: '1168010600' });
    expect([body.lat, body.lng]).toEqual([expect.closeTo(37.499, 4), expect.closeTo(127.061, 4)]);
    expect(findings(body)).toMatchObject({
      area: [true, '39000'],
      oldBuildings: [false, '55'],
      density: [null, null],
    });
  });

  test('Search finds zones as two property types; other projects are no properties', async () => {
    expect(await search({ type: 'redevelopment' })).toMatchObject([
      { id: (await named('솔빛 재개발')).propertyId },
    ]);
    expect(await search({ type: 'reconstruction' })).toHaveLength(2);
    expect(await named('환승센터')).toMatchObject({ propertyId: null, criteria: [] });
  });

  test('undoing an import takes its zones out of the list and of Search', async () => {
    const [summary] = await loadFiles(
      server,
      zonesFile({ name: '잘못된 구역', address: '서울특별시 강남구 대치동 7' }),
    );
    expect(await search({ q: '잘못된' })).toHaveLength(1);
    await undoImport(server.services, Number(summary.id));
    expect([await named('잘못된 구역'), await search({ q: '잘못된' })]).toEqual([undefined, []]);
  });
});

describeOnRealData("Seoul's development folder", () => {
  const server = serverForSuite();

  test('loads whole, and each zone is a property of its own', { timeout: 120_000 }, async () => {
    await loadFiles(server, ...(await seoulFiles('development')), ...(await seoulFiles('complexes')));
    const { items } = (await server.get('/development', { limit: '500' })).body;
    expect(new Set(items.flatMap(({ propertyId }) => propertyId ?? [])).size).toBe(472);
    expect(findings(items.find(({ name }) => name.includes('은마')))).toMatchObject({
      age: [true, expect.any(String)],
      households: [true, '4424'],
    });
  });
});
