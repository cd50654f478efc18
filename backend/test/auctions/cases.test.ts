import { beforeAll, expect, test } from 'vitest';
import { landCsv, salesCsv } from '../support/dealFiles';
import { csvOf, loadFiles } from '../support/loadFiles';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();

const ofCase = (number) => ({ court: '서울중앙지방법원', caseNo: `2025타경${number}` });
const lot = (number, facts = {}) => ({
  ...ofCase(number),
  region: '서울 강남구 대치동',
  lot: '901',
  name: '가람마을아파트',
  areaM2: 84.97,
  appraisal: '100,000',
  minBid: 64_000,
  saleDate: '2025-09-10',
  round: 2,
  status: 'scheduled',
  ...facts,
});
const mortgage = {
  ...ofCase(1),
  item: '근저당권',
  holder: '가람은행',
  registeredOn: '2022-05-10',
  amount: 50_000,
};
const list = async (query = {}) => (await server.get('/auctions', query)).body.items;

async function detail(number) {
  const { id } = (await list()).find(({ caseNo }) => caseNo === ofCase(number).caseNo);
  return (await server.get(`/auctions/${id}`)).body;
}

beforeAll(async () => {
  server.setNow('2025-09-01');
  await loadFiles(
    server,
    csvOf([{ ...ofCase(1), tenant: '김○○', movedInOn: '2022-05-09', deposit: 10_000, claimedPayment: 'N' }]),
    csvOf([{ ...ofCase(1), item: '소유권이전', registeredOn: '2015-01-01' }, mortgage]),
    csvOf([
      lot(1),
      lot(2, { status: '취하' }),
      lot(3, { type: 'land', lot: '55', name: '', areaM2: 200, saleDate: '2025-09-03' }),
    ]),
  );
});

test('a case with no deals is priced from its appraisal, less the deposit that the buyer takes on', async () => {
  expect(await detail(1)).toMatchObject({
    propertyId: expect.any(String),
    marketPrice: null,
    assumedDeposit: 10_000,
    suggestedBid: 84_700,
    rights: [
      { item: '임차인', extinguished: false, risk: 'high' },
      { item: '근저당권', extinguished: true, risk: 'low', reason: 'baseline' },
    ],
  });
});

test('deals that arrive later give it the market price of its size, and land that of its area', async () => {
  await loadFiles(server, salesCsv([{ price: 120_000 }]), landCsv([{ lot: '55', area: 100, price: 50_000 }]));
  const auction = await detail(1);
  expect(auction).toMatchObject({ marketPrice: 120_000, suggestedBid: 94_170 });
  expect((await server.get('/properties', { q: '가람마을' })).body.items).toMatchObject([
    { id: auction.propertyId },
  ]);
  expect((await detail(3)).marketPrice).toBe(100_000);
});

test('a withdrawn case hides its bid', async () => {
  expect(await detail(2)).toMatchObject({ suggestedBid: null, suggestedLow: null, suggestedHigh: null });
  expect(await list({ status: 'withdrawn' })).toMatchObject([{ suggestedBid: null }]);
});

test('coming sales are listed first, soonest first', async () => {
  expect((await list()).map(({ caseNo }) => caseNo.slice(6))).toEqual(['3', '1', '2']);
  expect((await server.get('/auctions/999999')).status).toBe(404);
});

test('only earlier results of the same province, type and round count', async () => {
  const sold = (number, facts = {}) =>
    lot(number, { status: 'sold', saleDate: '2025-06-01', winningBid: 83_700, ...facts });
  const unlike = [
    { round: 1 },
    { type: 'villa' },
    { region: '부산 해운대구 우동' },
    { saleDate: '2025-09-10' },
  ];
  await loadFiles(server, csvOf([sold(10), ...unlike.map((facts, at) => sold(11 + at, facts))]));
  expect((await detail(1)).bidBasis).toMatchObject({ pastResults: 1, ratio: expect.closeTo(0.937, 6) });
  expect((await detail(10)).bidBasis.pastResults).toBe(0);
});

test('an older file never takes a case back to an earlier round or to before its result', async () => {
  const { id } = await detail(10);
  const earlier = [
    lot(10, { saleDate: '2025-06-01' }),
    lot(10, { saleDate: '2025-05-01', status: 'failed' }),
  ];
  expect(await loadFiles(server, csvOf(earlier))).toMatchObject([{ updated: 0, unchanged: 2 }]);
  expect(await detail(10)).toMatchObject({ id, status: 'sold' });
});

test('a registry with a bad row is refused whole, and a good one replaces the list', async () => {
  const injunction = (registeredOn) => ({ ...ofCase(1), item: '가처분', registeredOn });
  const refused = await server.upload(csvOf([mortgage, injunction('5/1/2020')]));
  expect([refused.status, refused.body.error.message]).toEqual([400, expect.stringContaining('Line 3')]);

  await loadFiles(server, csvOf([mortgage, injunction('2020-05-01')]));
  expect((await detail(1)).rights).toHaveLength(3);
  await loadFiles(server, csvOf([mortgage]));
  expect((await detail(1)).rights).toHaveLength(2);
});

test.each([
  [{ minBid: 120_001 }, 'minBid: is over 1.2 times the appraisal'],
  [{ status: 'sold', winningBid: 1 }, 'winningBid: is under minBid'],
  [{ status: 'postponed' }, 'is not one of scheduled, failed, sold, withdrawn'],
])('a case with %o is rejected', async (facts, cause) => {
  expect((await server.upload(csvOf([lot(99, facts)]))).body.error.message).toContain(cause);
});
