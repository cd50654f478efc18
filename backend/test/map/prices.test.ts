import { gzipSync } from 'node:zlib';
import { range } from 'd3-array';
import { beforeAll, describe, expect, it } from 'vitest';
import { demoGeoJson } from '../../src/domain/demo/files';
import { complexesCsv, leasesCsv, salesCsv } from '../support/dealFiles';
import { loadFiles } from '../support/loadFiles';
import { serverForSuite } from '../support/testServer';

const KOREA = { west: 124, south: 33, east: 132, north: 39 };
const DAECHI = { west: 127.05, south: 37.49, east: 127.07, north: 37.51 };

const complex = (name, lot, households, lat?) => ({ name, lot, households, lat, lng: lat && 127.06 });
const LARGE = complex('큰마을', '1', 3000, 37.495);
const SMALL = complex('작은뜰', '2', 100, 37.497);
const QUIET = complex('옛터', '3', 500, 37.499);
const RENTAL = complex('임대마을', '4', 5000, 37.501);
const UNTRADED = complex('새터', '5', 6000, 37.503);
const UNPLACED = complex('숨은집', '6', 50);
const JAMSIL = { ...complex('강변', '7', 900, 37.512), region: '서울특별시 송파구 잠실동', lng: 127.085 };

describe('prices on the map', () => {
  const server = serverForSuite();
  const view = async (query) => (await server.get('/map', { ...DAECHI, zoom: 15, ...query })).body;
  const pins = async (query) =>
    (await view(query)).pins.map(({ name, deal }) => [name, deal?.kind, deal?.size, deal?.value]);
  const listed = async (query) => (await server.get('/map/properties', { ...DAECHI, ...query })).body;
  const namesOf = ({ items }) => items.map(({ name }) => name);
  let empty;

  beforeAll(async () => {
    empty = await view({});
    const geometry = { type: 'Point', coordinates: [127.06, 37.495] };
    await loadFiles(
      server,
      complexesCsv([LARGE, SMALL, QUIET, RENTAL, UNTRADED, UNPLACED, JAMSIL]),
      salesCsv([
        { ...LARGE, date: '2024-06-10', price: 250_000 },
        { ...LARGE, date: '2025-01-10', price: 140_000, area: 59.9 },
        { ...LARGE, date: '2025-02-10', price: 200_000 },
        { ...LARGE, date: '2025-03-10', price: 300_000, cancelled: true },
        { ...SMALL, price: 50_000, direct: true },
        { ...QUIET, date: '2024-03-31', price: 90_000 },
        { ...UNPLACED, price: 40_000 },
        { ...JAMSIL, price: 150_000 },
      ]),
      leasesCsv([
        { ...LARGE, date: '2025-03-20', price: 80_000 },
        { ...LARGE, date: '2025-03-21', price: 10_000, rent: 250 },
        { ...RENTAL, price: 30_000 },
      ]),
      demoGeoJson('', [
        {
          name: '큰마을 재건축',
          kind: 'reconstruction',
          stage: '조합설립',
          address: '서울 강남구 대치동 1',
          geometry,
        },
      ]).content,
    );
  });

  it('tells an empty database from an empty place', async () => {
    expect(empty).toMatchObject({ connected: false, pins: [] });
    expect(await view({ west: 129, east: 129.1 })).toMatchObject({ connected: true, pins: [], unplaced: [] });
  });

  it('pins the latest live sale, the largest complex first, and then those with no sale', async () => {
    expect(await pins({})).toEqual([
      ['큰마을', 'sale', 84, 200_000],
      ['옛터', 'sale', 84, 90_000],
      ['작은뜰', 'sale', 84, 50_000],
      ['임대마을', 'lease', 84, 30_000],
      ['새터', undefined, undefined, undefined],
    ]);
  });

  it('marks a direct deal, and one from before the last twelve covered months', async () => {
    expect((await view({ kind: 'sale' })).pins.map(({ deal }) => [deal.old, deal.offMarket])).toEqual([
      [false, false],
      [true, false],
      [false, true],
    ]);
  });

  it.each([
    [{ maxArea: 60 }, [['큰마을', 'sale', 59, 140_000]]],
    [{ minPrice: 100_000, maxPrice: 150_000 }, [['큰마을', 'sale', 59, 140_000]]],
    [{ minPrice: 150_000, maxArea: 60 }, []],
    [{ kind: 'lease', maxHouseholds: 4000 }, [['큰마을', 'lease', 84, 80_000]]],
    [{ kind: 'monthly' }, [['큰마을', 'monthly', 84, 10_000]]],
    [{ type: 'reconstruction' }, [['큰마을 재건축', undefined, undefined, undefined]]],
  ])('changes what a pin says under %j', async (filters, expected) => {
    expect(await pins(filters)).toEqual(expected);
  });

  it('gives each metric as Property Detail does', async () => {
    const [{ id }] = (await view({})).pins;
    const figures = (await server.get(`/properties/${id}`)).body.sizes.find(({ size }) => size === 84);
    const metrics = ['pricePerArea', 'fromPeak', 'yearChange', 'leaseRatio'];
    const values = await Promise.all(
      metrics.map(async (metric) => (await view({ metric })).pins[0].deal.value),
    );
    expect(values).toEqual([2367, -20, figures.yearChangePct, figures.leaseRatio]);
  });

  it.each([
    [7, { 서울특별시: 200_000 }],
    [10, { 강남구: 200_000, 송파구: 150_000 }],
    [13, { 대치동: 200_000, 잠실동: 150_000 }],
  ])(
    'at zoom %d gives each region the sale price where most of its households live',
    async (zoom, prices) => {
      const { bubbles, pins } = await view({ ...KOREA, zoom });
      expect(Object.fromEntries(bubbles.map(({ name, typical }) => [name, typical.value]))).toEqual(prices);
      expect(pins).toEqual([]);
    },
  );

  it('filters bubbles, and aims each at its matches', async () => {
    const { bubbles } = await view({ ...KOREA, zoom: 10, minPrice: 145_000, maxPrice: 155_000 });
    expect(bubbles).toMatchObject([{ name: '송파구', count: 1, focus: { lat: 37.512, lng: 127.085 } }]);
  });

  it('gives a property with no coordinates no pin, and lists it under its dong', async () => {
    const { unplaced } = await view({});
    expect(unplaced).toMatchObject([{ name: '대치동', count: 1 }]);
    expect(namesOf(await listed({ unplacedIn: unplaced[0].code }))).toEqual(['숨은집']);
  });

  it('lists what is in view, sorted and in pages', async () => {
    const query = { kind: 'sale', sort: 'lowPrice', limit: 3 };
    const first = await listed(query);
    expect([first.total, namesOf(first)]).toEqual([4, ['숨은집', '작은뜰', '옛터']]);
    expect(namesOf(await listed({ ...query, cursor: first.nextCursor }))).toEqual(['큰마을']);
  });

  it.each([{ west: 128 }, { north: 91 }, { zoom: 'near' }, { metric: 'luck' }, { minPrice: 2, maxPrice: 1 }])(
    'refuses %j',
    async (fault) => expect((await server.get('/map', { ...DAECHI, zoom: 15, ...fault })).status).toBe(400),
  );
});

describe('a busy district', () => {
  const server = serverForSuite();

  it('shows its change over the last twelve months', async () => {
    const deals = range(36).flatMap((month) =>
      range(20).map((floor) => ({
        ...(floor % 2 ? LARGE : SMALL),
        date: new Date(Date.UTC(2022, month, 10)).toISOString().slice(0, 10),
        price: Math.round(100_000 * 1.1 ** (month / 12)),
      })),
    );
    await loadFiles(server, salesCsv(deals));
    const [bubble] = (await server.get('/map', { ...KOREA, zoom: 10, metric: 'yearChange' })).body.bubbles;
    expect(Math.abs(bubble.yearChangePct - 10)).toBeLessThan(1);
    expect(bubble.typical.value).toBe(bubble.yearChangePct);
  });

  it('keeps the largest 500 pins, counts the rest, and stays under 30 KB', async () => {
    await loadFiles(
      server,
      complexesCsv(range(1, 601).map((n) => complex(`마을${n}단지`, `${n}-1`, n, 37.49 + n / 1e5))),
    );
    const { body } = await server.get('/map', { ...DAECHI, zoom: 14 });
    expect([body.pins[0].name, body.pins.length, body.omitted]).toEqual(['마을600단지', 500, 100]);
    expect(gzipSync(JSON.stringify(body)).length).toBeLessThan(30_000);
  });
});
