import { getMarketPrice, listSnapshots } from '@apt/contract/api/market';
import { sum } from 'd3-array';
import { beforeAll, describe, expect, it } from 'vitest';
import { landCsv, leasesCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';
import { complex, expectNear, marketIn } from './support';

const server = serverForSuite();

describe('in a market that rises 1% a month', () => {
  const market = marketIn(server, '서울특별시 강남구 대치동', '2022-01', '2024-12');
  const risen = (price, step) => Math.round(price * 1.01 ** step);
  const busy = complex('가람마을', 1);

  beforeAll(() =>
    market.load(salesCsv, [
      ...market.monthly((step) =>
        [1, 2, 3, 4].map((lot) => ({
          ...(lot === 1 ? busy : complex(`누리${lot}차`, lot)),
          price: risen(100_000, step),
        })),
      ),
      ...market.monthly((step) => ({ ...busy, area: 59.9, price: risen(75_000, step) })),
      { ...complex('다솜빌', 9), date: '2022-12-10', price: risen(50_000, 11) },
    ]),
  );

  it('prices a busy size at its present level, with its change over a year', async () => {
    const figures = await market.size('가람마을');
    expectNear(figures.marketPrice, risen(100_000, 35));
    expectNear(figures.yearChangePct, 12.7, 0.05);
    expect(figures.asOf).toBe('2024-12');
  });

  it('brings an old deal forward with the index, in a wider range', async () => {
    const [thin, thick] = [await market.size('다솜빌'), await market.size('가람마을')];
    expectNear(thin.marketPrice, risen(50_000, 35), 0.025);
    expect(Math.log(thin.marketHigh / thin.marketLow)).toBeGreaterThan(
      2 * Math.log(thick.marketHigh / thick.marketLow),
    );
  });

  it('lists the deals whose weighted mean is the price, siblings among them', async () => {
    const { id, sizes } = await market.property('가람마을');
    const { body } = await server.get(`/properties/${id}/market-price?size=84`);
    const { deals, otherWeightPct, ...estimate } = getMarketPrice.response.parse(body).estimate;
    const { marketPrice, marketLow, marketHigh } = sizes[1];
    expect(estimate).toEqual({
      size: 84,
      asOf: '2024-12',
      pastError: { deals: 60, medianPct: 1 },
      marketPrice,
      marketLow,
      marketHigh,
      recentSales: 12,
    });

    const listedWeight = sum(deals, (deal) => deal.weightPct);
    expectNear(listedWeight + otherWeightPct, 100);
    expectNear(sum(deals, (deal) => deal.adjustedPrice * deal.weightPct) / listedWeight, marketPrice, 0.002);
    expectNear(deals.find(({ size }) => size === 59).adjustedPrice, marketPrice);
  });

  it('serves monthly snapshots, oldest first, that end at the market price', async () => {
    const { id, sizes } = await market.property('가람마을');
    const { items, total } = listSnapshots.response.parse(
      (await server.get(`/properties/${id}/snapshots?size=84`)).body,
    );
    expect(total).toBe(36);
    expect(items[0]).toMatchObject({
      propertyId: id,
      date: '2022-01-31',
      announcedPrice: null,
      listingCount: null,
    });
    expectNear(items[12].marketPrice, risen(100_000, 12));
    expect(items.at(-1)).toMatchObject({ date: '2024-12-31', marketPrice: sizes[1].marketPrice });
  });

  it('has nothing for a size that never traded, and refuses what is not a property or a size', async () => {
    const { id } = await market.property('가람마을');
    expect((await server.get(`/properties/${id}/market-price?size=3`)).body.estimate).toBeNull();
    expect((await server.get(`/properties/${id}/snapshots?size=3`)).body.items).toEqual([]);
    for (const resource of ['market-price', 'snapshots', 'forecast']) {
      expect((await server.get(`/properties/999999/${resource}`)).status).toBe(404);
      expect((await server.get(`/properties/${id}/${resource}?size=big`)).status).toBe(400);
    }
  });
});

describe('in a flat market', () => {
  const market = marketIn(server, '서울특별시 서초구 반포동', '2015-01', '2024-12');
  const lastYear = (dealIn) => market.monthly((step) => (step >= 108 ? dealIn(step - 108) : []));
  const steady = (place, last) => [...lastYear(() => place), { ...place, date: '2024-12-28', ...last }];
  const leases = (place, count, rest = {}) =>
    lastYear((step) => (step < count ? { ...place, price: 55_000, ...rest } : []));

  beforeAll(async () => {
    await market.load(salesCsv, [
      ...market.monthly(() => [21, 22, 23, 24, 25, 26].map((lot) => complex(`바탕${lot}차`, lot))),
      ...steady(complex('낮은값', 1), { price: 50_000 }),
      ...steady(complex('오타난값', 2), { price: 1_000_000 }),
      ...steady(complex('해제된값', 3), { price: 108_000, cancelled: true }),
      ...steady(complex('가족거래', 4), { price: 92_000, direct: true }),
      ...lastYear((step) => ({ ...complex('첫값오타', 5), price: step === 0 ? 1_000_000 : 100_000 })),
      { ...complex('오래된값', 6), date: '2016-12-10' },
      { ...complex('직거래뿐', 7), date: '2024-12-10', direct: true },
    ]);
    await market.load(leasesCsv, [
      ...leases(complex('낮은값', 1), 5),
      ...leases(complex('오타난값', 2), 4),
      ...leases(complex('오타난값', 2), 6, { renewal: true, price: 45_000 }),
      ...leases(complex('오타난값', 2), 6, { rent: 100, price: 10_000 }),
    ]);
  });

  it.each(['낮은값', '오타난값', '해제된값', '가족거래', '첫값오타'])(
    'is not moved by the one odd deal of %s',
    async (name) => {
      expectNear((await market.size(name)).marketPrice, 100_000, 0.015);
    },
  );

  it('keeps a cancelled deal out of the latest and highest prices', async () => {
    expect(await market.size('해제된값')).toMatchObject({
      dealCounts: { sale: 12 },
      latest: { sale: { price: 100_000, dealDate: '2024-12-10' } },
      peak: { price: 100_000 },
    });
  });

  it.each(['오래된값', '직거래뿐'])(
    'gives %s no price, for want of an ordinary sale in eight years',
    async (name) => {
      expect(await market.size(name)).toMatchObject({
        marketPrice: null,
        marketLow: null,
        yearChangePct: null,
      });
    },
  );

  it('gives a lease ratio only with five leases that are neither renewals nor monthly', async () => {
    expectNear((await market.size('낮은값')).leaseRatio, 55, 0.015);
    expect(await market.size('오타난값')).toMatchObject({ leasePrice: 55_000, leaseRatio: null });
  });
});

it('does not read a run of ground-floor sales as a fall', async () => {
  const market = marketIn(server, '서울특별시 송파구 잠실동', '2022-01', '2024-12');
  const onFloor = (floor) => ({ floor, price: floor === 1 ? 90_000 : 100_000 });
  await market.load(salesCsv, [
    ...market.monthly((step) =>
      [1, 2, 3, 4].map((lot) => ({
        ...complex(`마루${lot}차`, lot),
        ...onFloor([1, 9, 10, 15][(step + lot) % 4]),
      })),
    ),
    ...['20', '22', '24'].map((day) => ({ ...complex('마루1차', 1), date: `2024-12-${day}`, ...onFloor(1) })),
  ]);
  expectNear((await market.size('마루1차')).marketPrice, 100_000, 0.02);
});

it('prices land by the m², without share sales, even below 10,000 won', async () => {
  const market = marketIn(server, '서울특별시 강동구 고덕동', '2024-01', '2024-12');
  await market.load(landCsv, [
    ...market.monthly((step) => ({ lot: '4**', area: 1000 * (step + 1), price: 450 * (step + 1) })),
    { lot: '4**', date: '2024-12-28', area: 10, price: 9000, share: true },
  ]);
  const { id, sizes } = await market.property('고덕동', 'land');
  expect(sizes).toMatchObject([
    { size: 0, marketPrice: 0.45, peak: { price: 0.45 }, latest: { sale: { price: 0.45 } } },
  ]);
  expect((await server.get(`/properties/${id}/forecast`)).body).toMatchObject({
    status: 'pricedByArea',
    horizons: [],
  });
});
