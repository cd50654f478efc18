import { gzipSync } from 'node:zlib';
import { MAP_LAYERS } from '@apt/contract/api/map';
import { range, sum } from 'd3-array';
import { polygonContains } from 'd3-polygon';
import { describe, expect, it } from 'vitest';
import { demoGeoJson } from '../../src/domain/demo/files';
import { csvOf, loadFiles, seoulFiles } from '../support/loadFiles';
import { describeOnRealData } from '../support/realData';
import { serverForSuite } from '../support/testServer';

const SEOUL = { west: 126.7, south: 37.4, east: 127.3, north: 37.75 };
const SPOT = { lat: 37.495, lng: 127.06 };
const RING = JSON.parse('[[127.06,37.498],[127.062,37.498],[127.062,37.5],[127.06,37.5],[127.06,37.498]]');
const areaFile = (properties) =>
  demoGeoJson('', [{ ...properties, geometry: { type: 'Polygon', coordinates: [RING] } }]).content;
const OUTLINE = { type: 'MultiPolygon', coordinates: [[RING]] };

const layerOf = async (server, layer, query = {}) =>
  (await server.get(`/map/layers/${layer}`, { ...SEOUL, zoom: 16, ...query })).body;

describe('map layers', () => {
  const server = serverForSuite();
  const itemsOf = async (layer, query?) => (await layerOf(server, layer, query)).items;

  it.each(MAP_LAYERS)('says that %s has no source yet', async (layer) => {
    expect(await layerOf(server, layer)).toEqual({ layer, items: [], total: 0, connected: false });
  });

  it('shows facilities, and keeps the station where two cannot be told apart', async () => {
    const file = csvOf([
      { layer: 'facility', category: 'park', name: '가람공원', lat: 37.496, lng: 127.061 },
      { layer: 'Facility', category: 'Subway', name: '가람역', detail: '3호선', ...SPOT },
    ]);
    expect(await loadFiles(server, file, file)).toMatchObject([{ added: 2 }, { added: 0, unchanged: 2 }]);
    expect(await itemsOf('facilities')).toMatchObject([
      { name: '가람역', category: 'subway', detail: '3호선', ...SPOT },
      { name: '가람공원' },
    ]);
    expect(await layerOf(server, 'facilities', { zoom: 9 })).toMatchObject({
      items: [{ name: '가람역' }],
      total: 2,
    });
    expect(await layerOf(server, 'facilities', { east: 127 })).toMatchObject({ items: [], connected: true });
  });

  it('names each station once among the pins', async () => {
    await loadFiles(
      server,
      csvOf([{ layer: 'facility', category: 'subway', name: '가람역(시청)', lat: 37.497, lng: 127.06 }]),
    );
    expect((await server.get('/map', { ...SEOUL, zoom: 16 })).body.stations).toMatchObject([
      { name: '가람역' },
    ]);
  });

  it('reports a bad row with its line and cause, and loads the rest', async () => {
    const rows = ['facility,누리병원,37.6,126.9', 'casino,가,37.6,126.9', 'facility,나,126.9,37.6'];
    const { body } = await server.upload(['layer,name,위도,경도', ...rows].join('\n'));
    expect(body).toMatchObject({ added: 1, rejected: 2 });
    expect(body.reasons).toMatchObject([
      { line: 3, message: expect.stringContaining('casino') },
      { line: 4, message: expect.stringContaining('lat') },
    ]);
  });

  it('makes a district of ten academies or more, named after its dong', async () => {
    const street = (count, lat) =>
      range(count).map((n) => ({ layer: 'academy', lat, lng: SPOT.lng + (n % 3) / 1000 }));
    const file = csvOf([...street(12, SPOT.lat), ...street(9, 37.52)]);
    expect(await loadFiles(server, file, file)).toMatchObject([{ added: 21 }, { added: 0 }]);

    const [district, ...scattered] = await itemsOf('academy');
    expect(district).toMatchObject({ category: 'academyDistrict', name: '대치동', count: 12 });
    const isInside = ({ lng, lat }) => polygonContains(district.outline.coordinates[0][0], [lng, lat]);
    expect(street(3, SPOT.lat).map(isInside)).toEqual([true, true, true]);
    expect(scattered.map(isInside)).toEqual([false, false, false]);
  });

  it('outlines a commercial district until it is too small to see', async () => {
    await loadFiles(server, areaFile({ layer: 'commercial', category: '골목상권', name: '가람골목' }));
    expect(await itemsOf('commercial')).toMatchObject([{ name: '가람골목', outline: OUTLINE }]);
    expect(await itemsOf('commercial', { east: 127.0601 })).toHaveLength(1);
    expect((await itemsOf('commercial', { zoom: 10 })).map(({ outline }) => outline)).toEqual([undefined]);
  });

  it('shows school districts before their schools', async () => {
    const school = { level: 'middle', name: '가람중학교' };
    await loadFiles(
      server,
      csvOf([{ id: 'S1', ...school, address: '서울특별시 강남구 대치동 1', ...SPOT }]),
      csvOf([
        { districtId: 'D1', schoolId: 'S1', schoolName: school.name, level: 'middle', office: '강남서초' },
      ]),
      areaFile({ districtId: 'D1' }),
    );
    expect(await itemsOf('school')).toMatchObject([
      { category: 'middleDistrict', outline: OUTLINE },
      { name: '가람중학교', category: 'middle' },
    ]);
  });

  it('shows development zones with their stage', async () => {
    await loadFiles(
      server,
      areaFile({
        name: '가람1구역',
        address: '서울 강남구 대치동 1',
        kind: 'redevelopment',
        stage: '조합설립',
      }),
    );
    expect(await itemsOf('development')).toMatchObject([
      { name: '가람1구역', category: 'redevelopment', detail: '조합설립', outline: OUTLINE },
    ]);
  });
});

describeOnRealData("Seoul's places", () => {
  const server = serverForSuite();

  it('load whole, and no view of them passes 30 KB', async () => {
    await loadFiles(server, ...(await seoulFiles('places')));
    expect((await layerOf(server, 'commercial')).total).toBe(1650);
    expect(sum((await layerOf(server, 'academy')).items, ({ count }) => count)).toBeGreaterThan(100);
    for (const layer of ['commercial', 'facilities', 'academy'])
      for (const zoom of range(8, 19))
        expect(gzipSync(JSON.stringify(await layerOf(server, layer, { zoom }))).length).toBeLessThan(30_000);
  });
});
