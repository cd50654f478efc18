import { addMonths, lastDayOf } from '@apt/contract/dates';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { deals } from '../../src/repository/schema/deals';
import { regionTallies } from '../../src/repository/schema/statistics';
import { undoImport } from '../../src/usecase/imports/undoImport';
import { refreshStatistics } from '../../src/usecase/statistics/refreshStatistics';
import { leasesCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();

const REGIONS = [
  '서울특별시 강남구 대치동',
  '서울특별시 강남구 개포동',
  '서울특별시 송파구 잠실동',
  '부산광역시 해운대구 우동',
];

const deal = fc.record({
  step: fc.nat(2),
  area: fc.constantFrom(59.9, 84.97),
  price: fc.integer({ min: 50_000, max: 90_000 }),
  cancelled: fc.constantFrom(false, false, true),
  direct: fc.constantFrom(null, true, false),
});

const upload = fc.record({
  toCsv: fc.constantFrom(salesCsv, leasesCsv),
  region: fc.constantFrom(...REGIONS),
  from: fc.nat(5).map((step) => addMonths('2024-01', step)),
  rows: fc.array(deal, { minLength: 1, maxLength: 8 }),
  isScoped: fc.boolean(),
  isUndone: fc.constantFrom(false, false, true),
});

async function apply({ toCsv, region, from, rows, isScoped, isUndone }) {
  const [province, district] = region.split(' ');
  const scope = { from: `${from}-01`, to: lastDayOf(addMonths(from, 2)), province, district };
  const dated = rows.map(({ step, ...row }) => ({ ...row, region, date: `${addMonths(from, step)}-10` }));
  const { status, body } = await server.upload(toCsv(dated, isScoped ? scope : {}));
  expect(status).toBe(200);
  if (isUndone) await undoImport(server.services, Number(body.id));
}

it('holds after each import and undoing what a rebuild from nothing gives', async () => {
  const { db } = server.services;
  const tallies = () => db.select().from(regionTallies).orderBy(regionTallies.regionCode, regionTallies.type);

  for (const step of fc.sample(upload, { seed: 4, numRuns: 25 })) {
    await apply(step);
    const refreshed = await tallies();
    await db.delete(regionTallies);
    await refreshStatistics(server.services, [{ topic: 'deals' }]);
    expect(refreshed).toEqual(await tallies());

    const live = (await db.select().from(deals)).filter(({ cancelled }) => !cancelled);
    for (const digits of [2, 5, 10]) {
      const ofLevel = refreshed.filter(({ regionCode }) => regionCode.length === digits);
      expect(sum(ofLevel, ({ dealCount }) => dealCount)).toBe(live.length);
    }
  }
});
