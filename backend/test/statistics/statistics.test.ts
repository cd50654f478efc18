import { beforeAll, describe, expect, it } from 'vitest';
import { complex, marketIn } from '../market/support';
import { leasesCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();
const stats = async (regionCode, query = {}) => (await server.get('/stats', { regionCode, ...query })).body;
const each = async (field, regionCode, query?) =>
  (await stats(regionCode, query)).items.map((month) => month[field]);

describe('a district', () => {
  beforeAll(async () => {
    const market = marketIn(server, '부산광역시 해운대구 우동', '2024-01', '2024-04');
    await market.load(salesCsv, [
      ...market.monthly((step) => (step === 2 ? [] : { area: 80, price: 90_000, direct: false })),
      { date: '2024-02-11', area: 80, price: 40_000, direct: true },
      { date: '2024-02-12', area: 80, price: 150_000, direct: false, cancelled: true },
    ]);
    await market.load(leasesCsv, [
      { date: '2024-02-10', area: 80, price: 60_000, renewal: false },
      { date: '2024-02-10', area: 80, price: 30_000, renewal: true },
      { date: '2024-02-10', area: 80, price: 5000, rent: 200, renewal: false },
      { date: '2024-02-10', area: 30, price: 20_000, renewal: false },
    ]);
  });

  it('counts direct deals in volume alone and cancelled ones nowhere, and sets leases against their own size', async () => {
    expect(await stats('26350', { from: '2024-02', to: '2024-02' })).toMatchObject({
      total: 1,
      nextCursor: null,
      items: [
        {
          regionCode: '26350',
          month: '2024-02',
          avgPrice: 90_000,
          pricePerM2: 1125,
          changePct: 0,
          leasePrice: 40_000,
          leaseRatio: 66.7,
          listingVolume: null,
          dealVolume: 2,
        },
      ],
    });
  });

  it('has zero deals and no price in a quiet month, at every level', async () => {
    for (const code of ['26', '26350', '2635010500']) {
      expect(await each('dealVolume', code)).toEqual([1, 2, 0, 1]);
      expect(await each('avgPrice', code)).toEqual([90_000, 90_000, null, 90_000]);
    }
    expect(await each('dealVolume', '2635010600')).toEqual([0, 0, 0, 0]);
    expect((await stats('26')).districts).toEqual({ covered: 1, total: 16 });
  });

  it('gives other kinds and types when told, and pages', async () => {
    expect(await each('dealVolume', '26350', { kind: 'lease' })).toEqual([0, 3, 0, 0]);
    expect(await each('dealVolume', '26350', { kind: 'monthly' })).toEqual([0, 1, 0, 0]);
    expect(await each('dealVolume', '26350', { type: 'villa' })).toEqual([]);
    const { nextCursor: cursor } = await stats('26350', { limit: 3 });
    expect(await each('month', '26350', { cursor })).toEqual(['2024-04']);
  });

  it.each([
    [{ regionCode: '263' }, 400],
    [{ regionCode: '26350', from: '2024-13' }, 400],
    [{ regionCode: '26350', from: '2024-03', to: '2024-02' }, 400],
    [{ regionCode: '99999' }, 404],
  ])('answers %o with %i', async (query, status) => {
    expect((await server.get('/stats', query)).status).toBe(status);
  });
});

it('does not take a month of large flats for a rise', async () => {
  const market = marketIn(server, '대구광역시 수성구 범어동', '2024-01', '2024-06');
  const [small, large] = [
    { area: 59, price: 60_000 },
    { area: 134, price: 180_000 },
  ];
  await market.load(
    salesCsv,
    market.monthly((step) => (step === 4 ? [large, large] : [small, large])),
  );
  expect(await each('avgPrice', '27260', { from: '2024-04' })).toEqual([120_000, 180_000, 120_000]);
  expect(await each('changePct', '27260', { from: '2024-04' })).toEqual([0, 0, 0]);
});

it('leaves months without data unknown, and gives no change for one still being reported', async () => {
  const region = '대전광역시 서구 둔산동';
  const market = marketIn(server, region, '2024-01', '2024-02');
  await market.load(
    salesCsv,
    market.monthly(() => ({})),
  );
  const later = ['04', '05', '06'].map((month) => ({ region, date: `2024-${month}-10` }));
  const scope = { from: '2024-04-01', to: '2024-06-30', province: '대전광역시', district: '서구' };
  await server.upload(salesCsv(later, scope), { asOf: '2024-07-10' });
  for (const code of ['30', '30170']) {
    expect((await each('state', code)).join(' ')).toBe(
      'complete complete missing complete complete provisional',
    );
    expect(await each('dealVolume', code)).toEqual([1, 1, null, 1, 1, 1]);
    expect(await each('changePct', code)).toEqual([null, 0, null, null, 0, null]);
  }
});

it('shows no province from one district’s months, and compares districts over the same ones', async () => {
  const long = marketIn(server, '서울특별시 강남구 대치동', '2024-01', '2024-06');
  const short = marketIn(server, '서울특별시 송파구 잠실동', '2024-04', '2024-06');
  const rising = (_, month) =>
    [1, 2, 3].map((lot) => ({
      ...complex(`가람${lot}차`, lot),
      price: 100_000 + 2000 * Number(month.slice(5)),
    }));
  await long.load(salesCsv, long.monthly(rising));
  await short.load(salesCsv, short.monthly(rising));
  expect(await each('dealVolume', '11')).toEqual([6, 6, 6]);

  const [gangnam, songpa] = (await server.get('/stats/regions', { regionCode: '11' })).body.items;
  expect([gangnam, songpa]).toMatchObject([
    { name: '강남구', dealVolume: 9, avgPrice: 110_000 },
    { name: '송파구', dealVolume: 9, avgPrice: 110_000 },
  ]);
  expect(gangnam.changePct).toBeGreaterThan(2);
  expect(gangnam.changePct).toBeLessThan(4.5);
});
