import { fromDayNumber } from '@apt/contract/dates';
import { cumsum } from 'd3-array';
import { expect, it } from 'vitest';
import { expectNear, marketIn } from '../market/support';
import { landCsv, leasesCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();

async function trendOf(market, query = {}) {
  const { id } = await market.property('가람마을');
  const { body } = await server.get(`/properties/${id}/trend`, query);
  return { ...body, each: (field) => body.months.map((month) => month[field]) };
}

it('keeps cancelled, direct and freak deals off the line, and cancelled ones out of volume', async () => {
  const market = marketIn(server, '서울특별시 강남구 대치동', '2024-01', '2024-05');
  await market.load(salesCsv, [
    ...market.monthly(() => Array(3).fill({ direct: false })),
    { date: '2024-02-20', price: 10_000, direct: false },
    ...Array(4).fill({ date: '2024-03-20', price: 94_000, direct: true }),
    ...Array(4).fill({ date: '2024-04-20', price: 106_000, direct: false, cancelled: true }),
  ]);
  const { each, deals } = await trendOf(market);
  expect(each('price')).toEqual(Array(5).fill(100_000));
  expect(each('volume')).toEqual([3, 4, 7, 3, 3]);
  expect(deals.ordinary.prices).toHaveLength(16);
  expect(deals.offMarket.prices).toEqual(Array(4).fill(94_000));
  expect([...cumsum(deals.cancelled.days)].map(fromDayNumber)).toEqual(Array(4).fill('2024-04-20'));
});

it('tells no deals from no data and from months still being reported', async () => {
  const region = '서울특별시 송파구 잠실동';
  const market = marketIn(server, region, '2023-01', '2023-03');
  await market.load(leasesCsv, [{ date: '2023-01-10' }, { date: '2023-03-10' }]);
  const later = ['2023-06-10', '2023-07-10'].map((date) => ({ region, date, price: 104_000 }));
  await server.upload(leasesCsv(later, { from: '2023-06-01', to: '2023-07-31', district: '송파구' }), {
    asOf: '2023-08-05',
  });
  const { each } = await trendOf(market, { kind: 'lease' });
  expect(each('state').join(' ')).toBe('complete complete complete missing missing complete provisional');
  expect(each('volume')).toEqual([1, 0, 1, null, null, 1, 1]);
  expect(each('price')).toEqual([100_000, 100_000, 100_000, null, null, 104_000, 104_000]);
});

it('gives no price between deals that are over a year apart, nor after the last', async () => {
  const market = marketIn(server, '서울특별시 광진구 구의동', '2020-01', '2022-06');
  await market.load(salesCsv, [
    { date: '2020-01-10', price: 50_000 },
    { date: '2021-01-10', price: 56_000 },
    { date: '2022-02-10', price: 62_000 },
  ]);
  const prices = (await trendOf(market)).each('price');
  expect(prices.map((price) => (price ? 'x' : '.')).join('')).toBe('xxxxxxxxxxxxx............x....');
  expectNear(prices[25], 62_000, 0.02);
});

it('does not pass the first renewal marks off as a rise', async () => {
  const market = marketIn(server, '서울특별시 마포구 아현동', '2024-01', '2024-12');
  const leasesIn = (step) =>
    [
      { price: 50_000, renewal: true },
      { price: 50_000, renewal: true },
      { price: 55_000, renewal: false },
    ].map((lease) => (step < 6 ? { price: lease.price } : lease));
  await market.load(leasesCsv, market.monthly(leasesIn));
  const { each, marking } = await trendOf(market, { kind: 'lease' });
  expect(each('price')).toEqual([...Array(6).fill(50_000), ...Array(6).fill(55_000)]);
  expect(marking).toEqual({ month: '2024-07', shift: 1.1 });
});

it('keeps sizes, floors and kinds apart', async () => {
  const market = marketIn(server, '서울특별시 서초구 반포동', '2024-01', '2024-01');
  await market.load(
    salesCsv,
    market.monthly(() => [
      { floor: 5, price: 90_000 },
      { floor: 6, price: 100_000 },
      { floor: 15, price: 110_000 },
      { area: 50, price: 70_000 },
    ]),
  );
  await market.load(
    leasesCsv,
    market.monthly(() => [{ price: 60_000 }, { price: 10_000, rent: 250 }]),
  );
  const only = async (query) => (await trendOf(market, query)).months[0];

  expect(await trendOf(market)).toMatchObject({ size: 84, floors: { low: 5, middle: 10, high: 15 } });
  expect(await only({})).toMatchObject({ price: 100_000, volume: 3, propertyVolume: 4 });
  expect(await only({ floor: 'low' })).toMatchObject({ price: 90_000, volume: 1 });
  expect(await only({ floor: 'high' })).toMatchObject({ price: 110_000, volume: 1 });
  expect(await only({ size: 50 })).toMatchObject({ price: 70_000, volume: 1 });
  expect(await only({ kind: 'monthly' })).toMatchObject({ price: 10_000, monthlyRent: 250, volume: 1 });
  expect((await trendOf(market, { size: 0 })).deals.ordinary.prices).toEqual([1400, 1059, 1177, 1295]);
  expect((await trendOf(market, { size: 50, kind: 'lease' })).months).toEqual([]);
});

it('prices land by the m², and counts a share sale without its price', async () => {
  const market = marketIn(server, '서울특별시 노원구 상계동', '2024-01', '2024-01');
  await market.load(
    landCsv,
    market.monthly(() => [
      { area: 2000, price: 1500 },
      { area: 10, price: 900, share: true },
    ]),
  );
  const [{ id }] = (await server.get('/properties', { type: 'land' })).body.items;
  expect((await server.get(`/properties/${id}/trend`)).body).toMatchObject({
    size: 0,
    months: [{ price: 0.75, volume: 2 }],
    deals: { ordinary: { prices: [0.75] }, shares: { days: [expect.any(Number)] } },
  });
});

it('refuses an unknown property or floor', async () => {
  expect((await server.get('/properties/999999/trend')).status).toBe(404);
  expect((await server.get('/properties/1/trend', { floor: 'roof' })).status).toBe(400);
});
