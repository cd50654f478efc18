import { fromMonthNumber } from '@apt/contract/dates';
import { expect, it } from 'vitest';
import { chainProvinceIndex } from '../../src/domain/market/priceIndex';
import { readIndex } from '../../src/repository/market/indexes';
import { priceIndexes, priceModels, sizeFigures } from '../../src/repository/schema/market';
import { undoImport } from '../../src/usecase/imports/undoImport';
import { refreshMarket } from '../../src/usecase/market/refreshMarket';
import { leasesCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';
import { complex, expectNear, marketIn } from './support';

const server = serverForSuite();
const complexes = (count, first = 1) =>
  Array.from({ length: count }, (_, at) => complex(`새솔${first + at}차`, first + at));

async function indexOf(regionCode, kind = 'sale') {
  const points = await readIndex(server.services.db, { regionCode, type: 'apartment', kind });
  return Object.fromEntries(
    points.map(({ month, logLevel }) => [fromMonthNumber(month), Math.exp(logLevel - points[0].logLevel)]),
  );
}

function expectFlat(index, months) {
  expect(Object.keys(index)).toEqual(months);
  for (const level of Object.values(index)) expectNear(level, 1, 0.003);
}

it('stays level when only the mix of homes changes', async () => {
  const market = marketIn(server, '서울특별시 강남구 대치동', '2023-01', '2024-12');
  const [cheap, dear] = [
    { ...complex('낮은마을', 1), price: 40_000 },
    { ...complex('높은마을', 2), price: 300_000 },
  ];
  await market.load(
    salesCsv,
    market.monthly((step) => [cheap, dear, ...Array(8).fill(step < 12 ? cheap : dear)]),
  );
  expectFlat(await indexOf('11680'), market.months);
});

it('does not step up in the month in which renewals begin to be marked', async () => {
  const market = marketIn(server, '서울특별시 서초구 반포동', '2023-01', '2024-12');
  await market.load(
    leasesCsv,
    market.monthly((step) =>
      complexes(4).flatMap((place) =>
        [true, true, false].map((renewal) => ({
          ...place,
          price: renewal ? 50_000 : 60_000,
          renewal: step < 12 ? null : renewal,
        })),
      ),
    ),
  );
  expectFlat(await indexOf('11650', 'lease'), market.months);
  expectNear((await market.size('새솔1차')).leasePrice, 60_000, 0.015);
});

it('has no rows or snapshots in a hole, and links the two sides of it', async () => {
  const region = '서울특별시 송파구 잠실동';
  const [early, late] = [
    marketIn(server, region, '2018-01', '2018-12'),
    marketIn(server, region, '2022-01', '2022-12'),
  ];
  await early.load(
    salesCsv,
    early.monthly(() => complexes(6)),
  );
  await late.load(
    salesCsv,
    late.monthly(() => complexes(6).map((place) => ({ ...place, price: 150_000 }))),
  );

  const index = await indexOf('11710');
  expect(Object.keys(index)).toEqual([...early.months, ...late.months]);
  expectNear(index['2022-12'], 1.5, 0.02);
  const { body } = await server.get(`/properties/${(await late.property('새솔1차')).id}/snapshots`);
  expect(body.items.map(({ date }) => date.slice(0, 7))).toEqual(Object.keys(index));
});

it('lets a busy dong leave its district, and holds a thin one close to it', async () => {
  const market = marketIn(server, '서울특별시 노원구 상계동', '2021-01', '2024-12');
  const rising = (places, dong, step) =>
    places.map((place) => ({ ...place, region: `서울특별시 노원구 ${dong}`, price: 100_000 + 400 * step }));
  await market.load(
    salesCsv,
    market.monthly((step) => [
      ...complexes(40),
      ...rising(complexes(12, 50), '중계동', step),
      ...rising(complexes(step % 12 === 0 ? 1 : 0, 70), '하계동', step),
    ]),
  );
  const [district, busy, thin] = await Promise.all(
    ['11350', '1135010600', '1135010400'].map(async (code) => (await indexOf(code))['2024-12']),
  );
  expect(district).toBeLessThan(1.06);
  expect(busy).toBeGreaterThan(1.11);
  expectNear(thin, district);
});

it('chains a province so that a district that joins late makes no step', () => {
  const district = (first, levels) => ({
    weight: 1,
    points: levels.map((logLevel, at) => ({ month: first + at, logLevel })),
  });
  const chained = chainProvinceIndex([district(0, [0, 1, 2, 3]), district(2, [50, 53])]);
  expect(chained.map(({ logLevel }) => logLevel)).toEqual([0, 1, 2, 4]);
});

it('equals a rebuild after imports and an undo, which leaves nothing behind', async () => {
  const { db } = server.services;
  const tables = [sizeFigures, priceIndexes, priceModels];
  const stored = () =>
    Promise.all(
      tables.map(async (table) => (await db.select().from(table)).map((row) => JSON.stringify(row)).sort()),
    );
  const kept = marketIn(server, '서울특별시 강동구 고덕동', '2023-01', '2024-12');
  await kept.load(
    salesCsv,
    kept.monthly((step) => ({ price: 80_000 + 500 * step })),
  );
  const before = await stored();

  const undone = marketIn(server, '서울특별시 마포구 공덕동', '2023-01', '2024-12');
  const { id } = await undone.load(
    salesCsv,
    undone.monthly((step) => ({ price: 90_000 - 500 * step })),
  );
  expect(await stored()).not.toEqual(before);
  await undoImport(server.services, Number(id));
  expect(await stored()).toEqual(before);

  for (const table of tables) await db.delete(table);
  await refreshMarket(server.services, [{ topic: 'deals' }]);
  expect(await stored()).toEqual(before);
});
