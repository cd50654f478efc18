import { beforeAll, expect, it } from 'vitest';
import { complexesCsv, landCsv, leasesCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';
import { load, namesFound, search } from './support';

const OLD = { name: '느티', lot: '1', yearBuilt: 1985 };
const NEW = { name: '새솔', lot: '2', yearBuilt: 2022 };
const UNCOUNTED = { name: '모름', lot: '3', yearBuilt: 2010 };
const RENTAL = { name: '임대', lot: '4', yearBuilt: 2010 };
const UNTRADED = { name: '고요', lot: '5', yearBuilt: 2000, region: '서울특별시 송파구 잠실동' };

const server = serverForSuite();

beforeAll(async () => {
  server.setNow('2025-06-01');
  await load(
    server,
    complexesCsv([
      { ...OLD, households: 3000, lat: 37.5, lng: 127.06 },
      { ...NEW, households: 800, lat: 37.49, lng: 127.05 },
      { ...RENTAL, households: 500 },
      { ...UNTRADED, households: 100 },
    ]),
    salesCsv([
      { ...OLD, area: 59.9, price: 80_000, date: '2025-01-10' },
      { ...OLD, area: 84.97, price: 120_000, date: '2025-02-10' },
      { ...OLD, area: 84.97, price: 990_000, date: '2025-04-10', cancelled: true },
      { ...NEW, area: 84.5, price: 250_000, date: '2024-03-10' },
      { ...NEW, area: 84.5, price: 200_000, date: '2025-03-10' },
      { ...UNCOUNTED, area: 40, price: 70_000, date: '2024-12-10' },
    ]),
    leasesCsv([
      { ...RENTAL, area: 39, price: 20_000 },
      { ...NEW, area: 84.5, price: 10_000, rent: 300 },
    ]),
    landCsv([{ lot: '9**', area: 330, price: 396_000 }]),
  );
});

it.each([
  [{}, ['느티', '새솔', '임대', '모름', '고요'], 0],
  [{ kind: 'lease' }, ['임대'], 1],
  [{ kind: 'monthly', maxPrice: 10_000 }, ['새솔'], 1],
  [{ minPrice: 120_000, maxPrice: 200_000 }, ['느티', '새솔'], 2],
  [{ minPrice: 900_000 }, [], 2],
  [{ minArea: 84.9, maxArea: 84.9 }, ['느티', '새솔'], 1],
  [{ minArea: 80, maxPrice: 100_000 }, [], 2],
  [{ maxArea: 39 }, ['임대'], 1],
  [{ minHouseholds: 800 }, ['느티', '새솔'], 1],
  [{ minHouseholds: 800, maxAge: 3 }, ['새솔'], 0],
  [{ minAge: 40 }, ['느티'], 0],
  [{ regionCode: '11710' }, ['고요'], 0],
  [{ west: 127.055, south: 37, east: 128, north: 38 }, ['느티'], 0],
  [{ q: '새솔', regionCode: '11710' }, [], 0],
])('filters apartments by %o', async (filters, names, unjudged) => {
  const page = await search(server, { type: 'apartment', ...filters });
  expect(page).toMatchObject({ items: names.map((name) => ({ name })), total: names.length, unjudged });
});

it('shows the latest live deal that passes the filters', async () => {
  const headline = async (filters) => (await search(server, { q: '느티', ...filters })).items[0].headline;
  expect(await headline({})).toMatchObject({ size: 84, price: 120_000, dealDate: '2025-02-10' });
  expect(await headline({ maxPrice: 90_000 })).toMatchObject({ size: 59, price: 80_000 });
});

it('shows land by the m², and filters it by the whole deal', async () => {
  const { items } = await search(server, { minPrice: 300_000, minArea: 300 });
  expect(items).toMatchObject([
    {
      type: 'land',
      masked: true,
      headline: { size: 0, price: 1200, whole: { price: 396_000, areaM2: 330 } },
    },
  ]);
});

it.each([
  ['lowPrice', ['모름', '느티', '새솔', '임대', '고요']],
  ['highPrice', ['새솔', '느티', '모름', '임대', '고요']],
  ['lowPricePerArea', ['느티', '모름', '새솔', '임대', '고요']],
  ['peakFall', ['새솔', '느티', '모름', '임대', '고요']],
  ['newest', ['새솔', '임대', '모름', '고요', '느티']],
])('sorts by %s across pages, with no deposit among prices and unknown values last', async (sort, names) => {
  const pages = [0, 2, 4].map((cursor) => namesFound(server, { type: 'apartment', sort, limit: 2, cursor }));
  expect((await Promise.all(pages)).flat()).toEqual(names);
});

it.each([{ minPrice: 2, maxPrice: 1 }, { minAge: 9, maxAge: 0 }, { type: 'castle' }, { minArea: 'wide' }])(
  'refuses %o',
  async (filters) => {
    const { status, body } = await server.get('/properties', filters);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(Object.keys(filters)[0])]);
  },
);
