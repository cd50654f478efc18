import { beforeAll, describe, expect, test } from 'vitest';
import { estimateMarket } from '../../src/domain/lottery/estimate';
import { undoImport } from '../../src/usecase/imports/undoImport';
import { complexesCsv, salesCsv } from '../support/dealFiles';
import { csvOf, loadFiles, seoulFiles } from '../support/loadFiles';
import { describeOnRealData } from '../support/realData';
import { serverForSuite } from '../support/testServer';

const HERE = { lat: 37.4985, lng: 127.0605 };
const NEW = { name: '새봄', lot: '1', yearBuilt: 2020 };
const OLD = { name: '묵은솔', lot: '2', yearBuilt: 1990 };
const FAR = { name: '먼산', lot: '3', yearBuilt: 2021, region: '서울특별시 강서구 마곡동' };

const notice = (noticeNo, facts = {}) => ({
  noticeNo,
  name: noticeNo,
  address: '서울특별시 강남구 대치동 10번지 일원',
  noticeDate: '2025-06-20',
  applyStart: '2025-07-01',
  applyEnd: '2025-07-03',
  ...facts,
});
const unit = (noticeNo, supplyPrice, facts = {}) => ({
  noticeNo,
  unitType: '084.9700A',
  units: 100,
  supplyPrice,
  ...HERE,
  ...facts,
});
const threeSales = (facts) => [1, 2, 3].map((floor) => ({ ...NEW, floor, ...facts }));

describe('offerings', () => {
  const server = serverForSuite();
  const list = async (query = {}) => (await server.get('/lottery', query)).body.items;
  const named = async (name) => (await list()).find((offering) => offering.name === name);

  beforeAll(() =>
    loadFiles(
      server,
      csvOf([
        unit('cheap', 80_000),
        unit('dear', 110_000),
        unit('dear', 50_000, { unitType: '074.0000', units: 2 }),
        unit('level', 100_000),
        unit('hair', 99_990),
        unit('remote', 10_000, { lat: 35.1, lng: 129 }),
        unit('rental', 20_000),
        unit('unplaced', 120_000, { lat: '', lng: '' }),
      ]),
      csvOf([
        ...['cheap', 'dear', 'level', 'hair'].map((name) => notice(name)),
        notice('unplaced', { address: '서울특별시 강남구 삼성로 1 (대치동 재건축)' }),
        notice('remote', { address: '에코델타시티 1블록', province: '부산' }),
        notice('rental', { tenure: '분양전환 가능임대' }),
        notice('unpriced', { applyStart: '2025-06-30', url: 'javascript:alert(1)' }),
      ]),
      salesCsv([
        ...threeSales({ price: 100_000 }),
        ...[
          OLD,
          FAR,
          { cancelled: true },
          { direct: true },
          { area: 59.9 },
          { date: '2025-06-21' },
          { date: '2024-05-01' },
        ].flatMap((facts) => threeSales({ price: 300_000, ...facts })),
      ]),
      complexesCsv([
        { ...NEW, ...HERE },
        { ...OLD, ...HERE },
      ]),
    ),
  );

  test('the estimate comes only from nearby, newer sales of a like size before the notice', async () => {
    const { id } = await named('cheap');
    expect((await server.get(`/lottery/${id}`)).body).toMatchObject({
      quarter: '2025-Q3',
      regionCode: '1168010600',
      size: 84,
      supplyPrice: 80_000,
      marketEstimate: 100_000,
      gapPct: 20,
      evidence: { dealCount: 3, complexes: [{ name: '새봄', price: 100_000 }] },
    });
  });

  test('below market means a gap over 0, however small', async () => {
    expect((await list({ belowMarket: 'true' })).map(({ name }) => name)).toEqual(['cheap', 'hair']);
  });

  test('the commonest size speaks for an offering, not its best bargain', async () => {
    expect(await named('dear')).toMatchObject({ size: 84, gapPct: -10, belowMarket: false });
  });

  test.each(['unpriced', 'remote', 'rental'])('the %s offering has no gap', async (name) => {
    expect(await named(name)).toMatchObject({ marketEstimate: null, gapPct: null, belowMarket: false });
  });

  test('without coordinates an offering lies in the dong that its address names', async () => {
    expect(await named('unplaced')).toMatchObject({ regionCode: '1168010600', gapPct: -20 });
    expect((await named('remote')).regionCode).toBe('26');
  });

  test('offerings are listed by the quarter in which they open, and keep only web links', async () => {
    expect((await server.get('/lottery/quarters')).body.quarters).toEqual(['2025-Q3', '2025-Q2']);
    expect(await list({ quarter: '2025-Q2' })).toMatchObject([{ name: 'unpriced', url: null }]);
    expect((await server.get('/lottery', { quarter: '2025-Q5' })).status).toBe(400);
    expect((await server.get('/lottery/999999')).status).toBe(404);
  });

  test.each([
    ['2025-06-30T23:59+09:00', 'upcoming'],
    ['2025-07-01T00:00+09:00', 'open'],
    ['2025-07-03T23:59+09:00', 'open'],
    ['2025-07-04T00:00+09:00', 'closed'],
  ])('at %s an offering is %s', async (instant, status) => {
    server.setNow(instant);
    expect((await named('cheap')).status).toBe(status);
  });

  test('late-reported sales move the estimate, and undoing them moves it back', async () => {
    const [late] = await loadFiles(server, salesCsv(threeSales({ date: '2025-06-19', price: 120_000 })));
    expect((await named('cheap')).marketEstimate).toBe(110_000);
    await undoImport(server.services, Number(late.id));
    expect((await named('cheap')).marketEstimate).toBe(100_000);
  });

  test('a unit type that a spreadsheet turned into a number is the same type', async () => {
    const [again] = await loadFiles(server, csvOf([unit('dear', 50_000, { unitType: 74, units: 2 })]));
    expect(again).toMatchObject({ added: 0, unchanged: 1 });
  });

  test('a period that ends before it starts is rejected', async () => {
    const { body } = await server.upload(csvOf([notice('cheap'), notice('bad', { applyEnd: '2025-06-01' })]));
    expect(body.reasons).toEqual([{ line: 3, message: 'applyEnd: is before applyStart' }]);
  });
});

test('one building next door does not set the estimate when there are others a little farther', () => {
  const neighbour = (distanceM, price) => ({
    ...{ id: distanceM, name: '', yearBuilt: 2020, distanceM },
    sales: Array(3).fill({ dealDate: '2025-06-01', areaM2: 84, price }),
  });
  const neighbours = [neighbour(300, 50_000), neighbour(1200, 120_000), neighbour(1500, 130_000)];
  expect(estimateMarket(84, '2025-06-20', neighbours).marketEstimate).toBe(120_000);
});

describeOnRealData("Seoul's lottery folder", () => {
  const server = serverForSuite();

  test('loads whole, and finds 래미안 원페를라 below market', { timeout: 180_000 }, async () => {
    const summaries = await loadFiles(server, ...(await seoulFiles('lottery')));
    expect(summaries.map(({ added }) => added)).toEqual([2162, 1003]);
    expect((await server.get('/lottery', { regionCode: '11' })).body.total).toBe(142);

    await loadFiles(server, ...(await seoulFiles('complexes')), ...(await seoulFiles('deals', /sale.*2024/)));
    const { body } = await server.get('/lottery', { quarter: '2025-Q1', belowMarket: 'true' });
    expect(body.items.map(({ name }) => name)).toEqual(['래미안 원페를라']);
  });
});
