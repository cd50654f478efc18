import { getForecast } from '@apt/contract/api/forecast';
import { beforeAll, describe, expect, it } from 'vitest';
import { seededChance } from '../../src/domain/demo/chance';
import { backtestForecasts } from '../../src/usecase/forecast/backtestForecasts';
import { complex, expectNear, marketIn } from '../market/support';
import { salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();
const train = () => server.asOperator().post('/admin/forecasts');

async function forecastOf(market, name, query = {}) {
  const { body } = await server.get(`/properties/${(await market.property(name)).id}/forecast`, query);
  return getForecast.response.parse(body);
}

describe('after fifteen years of 5% growth', () => {
  const market = marketIn(server, '서울특별시 강남구 대치동', '2010-01', '2024-12');
  const chance = seededChance('forecast');
  let untrained;

  beforeAll(async () => {
    const priceIn = (step) => Math.round(50_000 * 1.05 ** (step / 12) * chance.scatter(0.02));
    await market.load(
      salesCsv,
      market.monthly((step) =>
        [1, 2, 3, 4, 5].map((lot) => ({ ...complex(`한결${lot}차`, lot), price: priceIn(step) })),
      ),
    );
    untrained = await forecastOf(market, '한결1차');
    server.setNow('2025-06-30T16:00:00Z');
    await server.runJob('forecast');
  });

  it('answers an upload without training, and says so until the job has run', () => {
    expect(untrained).toMatchObject({ status: 'training', horizons: [], investmentScore: null });
  });

  it('carries the growth on for four years, in a band that widens', async () => {
    const { horizons, marketPrice, ...forecast } = await forecastOf(market, '한결1차');
    expect(forecast).toMatchObject({ status: 'ready', size: 84, asOf: '2024-12', modelDate: '2025-07-01' });
    expect(horizons.map(({ years }) => years)).toEqual([1, 2, 3, 4]);
    let lastWidth = 1;
    for (const { years, price, low, high, pastErrorPct } of horizons) {
      expectNear(price, marketPrice * 1.05 ** years, 0.03);
      expect(Math.min(high / price, price / low)).toBeGreaterThan(lastWidth);
      expect(pastErrorPct).toBeGreaterThan(0);
      lastWidth = high / price;
    }
  });

  it('scores from the parts that have data', async () => {
    const { investmentScore, scoreParts } = await forecastOf(market, '한결1차');
    const scores = Object.fromEntries(scoreParts.map(({ name, score }) => [name, score]));
    expect(scores).toMatchObject({ leaseSupport: null, location: null, liquidity: 50 });
    expect(investmentScore).toBe(Math.round((30 * scores.outlook + 20 * scores.value + 25 * 50) / 75));
  });

  it('beats a forecast of no change in the backtest', async () => {
    const horizons = await backtestForecasts(server.services);
    expect(horizons.map(({ origins }) => origins)).toEqual([10, 9, 8, 7]);
    for (const { years, errors } of horizons) {
      expectNear(errors.noChange, Math.log(1.05) * years, 0.2);
      expect(errors.model).toBeLessThan(errors.noChange / 2);
    }
  });

  it('starts from a new market price at once, before it is trained again', async () => {
    const before = await forecastOf(market, '한결2차');
    const price = Math.round(before.marketPrice * 1.05);
    await server.upload(
      salesCsv(['20', '21'].map((day) => ({ ...complex('한결2차', 2), date: `2024-12-${day}`, price }))),
      { asOf: '2025-06-30' },
    );
    const after = await forecastOf(market, '한결2차');
    expect(after.marketPrice).toBeGreaterThan(before.marketPrice * 1.01);
    expectNear(
      after.horizons[0].price / after.marketPrice,
      before.horizons[0].price / before.marketPrice,
      0.002,
    );
  });

  it('has none for a size without a market price', async () => {
    expect((await forecastOf(market, '한결1차', { size: '59' })).status).toBe('noMarketPrice');
  });
});

it('has none with under a year of sales', async () => {
  const market = marketIn(server, '서울특별시 서초구 반포동', '2024-03', '2024-12');
  await market.load(
    salesCsv,
    market.monthly(() => ({})),
  );
  await train();
  expect((await forecastOf(market, '가람마을')).status).toBe('shortHistory');
});

it('does not carry a two-year boom on for four more, nor claim a measured error for it', async () => {
  const market = marketIn(server, '서울특별시 송파구 잠실동', '2023-01', '2024-12');
  await market.load(
    salesCsv,
    market.monthly((step) => Array(5).fill({ price: Math.round(30_000 * 1.2 ** (step / 12)) })),
    { type: 'officetel' },
  );
  await train();
  const { horizons, marketPrice } = await forecastOf(market, '가람마을');
  expect(horizons[3].price / marketPrice).toBeLessThan(1.4);
  expect(horizons[3].low).toBeLessThan(marketPrice);
  expect(horizons.map(({ pastErrorPct }) => pastErrorPct)).toEqual([null, null, null, null]);
});

it('lets only the operator start a training', async () => {
  expect((await server.post('/admin/forecasts')).status).toBe(401);
});
