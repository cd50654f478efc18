import { beforeAll, expect, it } from 'vitest';
import { commercialCsv, complexesCsv, landCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';
import { detailOf, load, search } from './support';

const server = serverForSuite();

const announcedCsv = (...rows) =>
  ['region,lot,name,type,areaM2,year,price', ...rows.map((row) => `서울 강남구 대치동,${row}`)].join('\n');

const announcedFor = async (query) =>
  (await detailOf(server, query)).sizes.map(({ size, announcedYear, announcedPrice }) => [
    size,
    announcedYear,
    announcedPrice,
  ]);

beforeAll(() =>
  load(
    server,
    complexesCsv([
      { name: '한빛1차', lot: '10', aptSeq: '11680-1' },
      { name: '한빛2차', lot: '10', aptSeq: '11680-2' },
      { name: '거래없는', lot: '50' },
    ]),
    salesCsv([
      {},
      { name: '한빛1차', lot: '10', area: 59.5 },
      { name: '한빛1차', lot: '10', area: 84.5 },
      { name: '한빛2차', lot: '10', area: 84.9 },
      { name: '한빛2차', lot: '10', area: 114.2 },
      { name: '헐린집', lot: '20', yearBuilt: 1980, date: '2015-01-05' },
      { name: '새로지은', lot: '20', yearBuilt: 2023 },
    ]),
    landCsv([{ lot: '901', area: 200 }]),
    commercialCsv([{ lot: '30', whole: true, area: 500 }]),
  ),
);

it('shows the latest year, as the median of the areas that share a size, and adds nothing the second time', async () => {
  const file = announcedCsv(
    '901,딴이름,,84.1,2025,70000',
    '901,딴이름,,84.5,2025,71000',
    '901,딴이름,,84.9,2025,"90,000"',
    '901,딴이름,,84.9,2024,60000',
    '901,딴이름,,200,2025,160000',
  );
  expect((await server.upload(file)).body).toMatchObject({ added: 3, rejected: 0 });
  expect(await announcedFor({ q: '가람마을' })).toEqual([[84, 2025, 71_000]]);
  expect(await announcedFor({ type: 'land' })).toEqual([[0, null, null]]);
  expect((await server.upload(file)).body).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
});

it('prices each complex of a shared lot that has traded the size', async () => {
  const rows = ['59.5,2025,40000', '84.7,2025,60000', '114.2,2025,80000', '150,2025,99000'];
  const { body } = await server.upload(announcedCsv(...rows.map((row) => `10,"한빛1,2차",,${row}`)));
  expect(body.reasons).toEqual([{ line: 5, message: expect.stringContaining('fits 2 properties') }]);
  expect(await announcedFor({ q: '한빛1차' })).toEqual([
    [59, 2025, 40_000],
    [84, 2025, 60_000],
  ]);
  expect(await announcedFor({ q: '한빛2차' })).toEqual([
    [84, 2025, 60_000],
    [114, 2025, 80_000],
  ]);
});

it('keeps the prices of a rebuilt lot with what stood on it that year', async () => {
  await load(server, announcedCsv('20,,,84.9,2015,30000', '20,,,84.9,2025,150000'));
  expect(await announcedFor({ q: '헐린집' })).toEqual([[84, 2015, 30_000]]);
  expect(await announcedFor({ q: '새로지은' })).toEqual([[84, 2025, 150_000]]);
});

it('keeps land and whole buildings by the m², and prices a complex that has no deal', async () => {
  await load(
    server,
    announcedCsv('901,,land,1,2025,1875.4', '30,,commercial,500,2025,400000', '50,,,59.9,2025,30000'),
  );
  expect(await announcedFor({ type: 'land' })).toEqual([[0, 2025, 1875.4]]);
  expect(await announcedFor({ type: 'commercial' })).toEqual([[0, 2025, 800]]);
  expect(await announcedFor({ q: '거래없는' })).toEqual([[59, 2025, 30_000]]);
});

it('rejects an unknown complex without creating it, and a price left in won', async () => {
  const { body } = await server.upload(
    announcedCsv('901,,,84.9,2020,50000', '777,없는단지,,84.9,2025,50000', '901,,,84.9,2026,750000000'),
  );
  expect(body).toMatchObject({
    added: 1,
    reasons: [
      { line: 3, message: expect.stringContaining('no known complex') },
      { line: 4, message: expect.stringContaining('looks like won') },
    ],
  });
  expect((await search(server, { q: '없는단지' })).total).toBe(0);
});
