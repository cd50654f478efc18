import { propertyDetail, transaction } from '@apt/contract/api/properties';
import { beforeAll, expect, it } from 'vitest';
import { complexesCsv, landCsv, leasesCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';
import { detailOf, load } from './support';

const NEIGHBOURS = [
  { name: '닮은', lot: '2', households: 900, lat: 37.503, lng: 127.06 },
  { name: '작은', lot: '3', households: 40, yearBuilt: 1980, lat: 37.501, lng: 127.06 },
  { name: '좌표없는', lot: '4', households: 700 },
  { name: '머나먼', lot: '5', households: 1000, region: '서울특별시 노원구 상계동', lat: 37.66, lng: 127.06 },
];

const server = serverForSuite();
let property;
const dealsOf = async (query, { id } = property) =>
  (await server.get(`/properties/${id}/transactions`, query)).body;
const pricesOf = async (query) => (await dealsOf(query)).items.map(({ price }) => price);

beforeAll(async () => {
  await load(
    server,
    complexesCsv([{ households: 1000, lat: 37.5, lng: 127.06, roadAddress: '삼성로 1' }, ...NEIGHBOURS]),
    salesCsv([
      { date: '2024-01-10', price: 100_000, floor: 2, direct: false },
      { date: '2024-02-29', price: 110_000, floor: 9, direct: false, area: 84.43 },
      { date: '2024-03-10', price: 150_000, floor: 9, direct: false, cancelled: true },
      { date: '2024-04-10', price: 140_000, floor: 3, direct: true },
      { date: '2024-05-10', price: 120_000, floor: 15, direct: false },
      { date: '2024-06-10', price: 120_000, floor: 14, direct: false },
      { date: '2024-07-10', price: 108_000, floor: 5, direct: false },
      { date: '2024-08-10', price: 70_000, area: 59.9, direct: false },
      ...NEIGHBOURS.map((neighbour) => ({ ...neighbour, area: 82 })),
      { name: '넓은', lot: '6', area: 135 },
    ]),
    leasesCsv([
      { date: '2024-05-01', price: 60_000, renewal: true },
      { date: '2024-06-01', price: 10_000, rent: 250 },
    ]),
    landCsv([
      { lot: '9**', area: 100, price: 50_000, date: '2024-01-05' },
      { lot: '8**', area: 100, price: 90_000, date: '2024-02-05' },
      { lot: '7**', area: 3, price: 9000, date: '2024-03-05', share: true },
    ]),
  );
  property = await detailOf(server, { q: '가람마을' });
});

it('gives the headline figures of each size, without cancelled or direct deals in the peak', () => {
  expect(propertyDetail.strict().parse(property)).toMatchObject({
    address: '서울특별시 강남구 대치동 901',
    households: 1000,
    yearBuilt: 2005,
    schoolDistrictId: null,
    sizes: [
      { size: 59, mostTraded: false, latest: { lease: null }, announcedPrice: null, lowestListing: null },
      {
        size: 84,
        mostTraded: true,
        dealCounts: { sale: 6, lease: 1, monthly: 1 },
        latest: {
          sale: { price: 108_000, dealDate: '2024-07-10', floor: 5 },
          lease: { price: 60_000, offMarket: true },
          monthly: { price: 10_000, monthlyRent: 250 },
        },
        peak: { price: 120_000, dealDate: '2024-05-10' },
        fromPeakPct: -10,
      },
    ],
  });
});

it('lists deals newest first, and marks a record only where an open-market deal beat all before it', async () => {
  const { items } = await dealsOf({ kind: 'sale', size: 84 });
  const marksOf = (deal) => ['recordHigh', 'cancelled', 'direct'].filter((mark) => deal[mark]);
  expect(items.map((deal) => [transaction.strict().parse(deal).price, ...marksOf(deal)])).toEqual([
    [108_000],
    [120_000],
    [120_000, 'recordHigh'],
    [140_000, 'direct'],
    [150_000, 'cancelled'],
    [110_000, 'recordHigh'],
    [100_000],
  ]);
});

it('gives a lease its deposit and rent', async () => {
  expect((await dealsOf({ kind: 'monthly' })).items).toMatchObject([
    { deposit: 10_000, monthlyRent: 250, renewal: null },
  ]);
});

it('selects by days, months and floors, and still judges records by the whole history', async () => {
  expect((await dealsOf({ from: '2024-02', to: '2024-02' })).items).toMatchObject([
    { price: 110_000, recordHigh: true },
  ]);
  expect(await pricesOf({ from: '2024-07-10', to: '2024-08-10' })).toEqual([70_000, 108_000]);
  expect(await pricesOf({ minFloor: 3, maxFloor: 5 })).toEqual([108_000, 140_000]);
});

it('pages through every deal once', async () => {
  const pages = await Promise.all([0, 4, 8, 12].map((cursor) => dealsOf({ limit: 4, cursor })));
  expect(pages.map(({ total, nextCursor }) => [total, nextCursor])).toEqual([
    [10, '4'],
    [10, '8'],
    [10, null],
    [10, null],
  ]);
  expect(pages.flatMap(({ items }) => items)).toEqual((await dealsOf({})).items);
});

it('prices a masked group by the m² without share sales, and sets no record among its different plots', async () => {
  const land = await detailOf(server, { type: 'land' });
  expect(land.sizes).toMatchObject([{ size: 0, latest: { sale: { price: 900, whole: { price: 90_000 } } } }]);
  const { items } = await dealsOf({ size: 0 }, land);
  expect(items.map(({ share, recordHigh }) => [share, recordHigh])).toEqual([
    [true, false],
    [false, false],
    [false, false],
  ]);
});

it('offers nearby complexes with a like size, the most alike first', async () => {
  const { body } = await server.get(`/properties/${property.id}/similar`);
  expect(body.items.map(({ name, distanceM, headline }) => [name, distanceM, headline.size])).toEqual([
    ['닮은', 334, 82],
    ['좌표없는', null, 82],
    ['작은', 111, 82],
  ]);
});

it.each([
  ['/properties/999999', 404],
  ['/properties/999999/transactions', 404],
  ['/properties/999999/similar', 404],
  ['/properties/abc', 400],
  ['/properties/1/transactions?from=2024-02-30', 400],
  ['/properties/1/transactions?kind=swap', 400],
])('answers %s with %i', async (path, status) => {
  expect((await server.get(path)).status).toBe(status);
});

it('repeats an answer to callers with and without gzip, until an import changes it', async () => {
  const read = async (encoding) => {
    const address = `${server.url}/api/v1/properties/${property.id}/transactions`;
    const reply = await fetch(address, { headers: { 'accept-encoding': encoding } });
    return [reply.headers.get('content-encoding'), (await reply.json()).total];
  };
  const [, total] = await read('gzip');
  expect(await read('gzip')).toEqual(['gzip', total]);
  expect(await read('identity')).toEqual([null, total]);

  await load(server, salesCsv([{ date: '2024-09-01' }]));
  expect(await read('gzip')).toEqual(['gzip', total + 1]);
});
