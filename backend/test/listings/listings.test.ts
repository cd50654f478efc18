import { sql } from 'drizzle-orm';
import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { undoImport } from '../../src/usecase/imports/undoImport';
import { listPartnerFeeds, releaseHeldFeed } from '../../src/usecase/listings/partnerFeeds';
import { salesCsv } from '../support/dealFiles';
import { startLoopback } from '../support/loopback';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();
const PLACE = { region: '서울특별시 강남구 대치동', name: '가람마을' };
let property;
const imports = [];

const home = (floor, fields = {}) => ({
  id: `h${floor}`,
  ...PLACE,
  kind: 'sale',
  areaM2: 84.97,
  floor,
  price: 110_000,
  agency: '가',
  ...fields,
});
const homes = (count) => Array.from({ length: count }, (_, index) => home(index + 1));
const feedText = (day, listings, partner = '알파') =>
  JSON.stringify({ partner, date: `2026-03-${day}`, listings });

async function upload(content) {
  const reply = await server.upload(content);
  if (reply.body.id) imports.push(Number(reply.body.id));
  return reply.body;
}
const send = (...feed) => upload(feedText(...feed));
const trend = async () => (await server.get(`${property}/listing-trend`, { size: '84' })).body;
const listed = async (query = {}) => (await server.get(`${property}/listings`, query)).body.items;
const headline = async () => (await server.get(property)).body.sizes[0];

beforeAll(async () => {
  server.setNow('2026-03-10T03:00:00Z');
  const oneAMonth = Array.from({ length: 12 }, (_, month) => ({
    date: `2025-${String(month + 1).padStart(2, '0')}-10`,
  }));
  await server.upload(salesCsv(oneAMonth, { from: '2025-01-01', to: '2025-12-31' }), { asOf: '2026-03-10' });
  property = `/properties/${(await server.get('/properties', { q: PLACE.name })).body.items[0].id}`;
});
beforeEach(() => server.setNow('2026-03-10T03:00:00Z'));
afterEach(async () => {
  for (const id of imports.splice(0)) await undoImport(server.services, id);
});

it('says that no partner is connected, also once every feed is undone', async () => {
  await send('09', homes(2));
  await undoImport(server.services, imports.pop());
  expect(await trend()).toEqual({ connected: false, days: [], gaps: [], current: null });
  expect(await headline()).toMatchObject({ lowestListing: null, listingCount: null });
});

it('derives new, withdrawn and repriced homes, and leaves a missed day as a gap', async () => {
  await send('10', [home(1, { price: 104_000 }), home(3), home(4)]);
  await send('07', [home(1), home(2)]);
  await send('08', [home(1), home(2), home(3)]);

  const { days, gaps, current } = await trend();
  expect(
    days.map(({ counts, added, withdrawn, repriced }) => [counts.sale, added, withdrawn, repriced]),
  ).toEqual([
    [2, 0, 0, 0],
    [3, 1, 0, 0],
    [3, 1, 1, 1],
  ]);
  expect(gaps).toEqual([{ from: '2026-03-09', to: '2026-03-09' }]);
  expect(current).toEqual({
    count: 3,
    lowest: 104_000,
    median: 110_000,
    premiumPct: 10,
    priceCutPct: 33.3,
    medianDaysOnMarket: 2,
    monthsOfSupply: 3,
  });
  expect((await listed())[0]).toMatchObject({
    daysOnMarket: 3,
    priceHistory: [
      { date: '2026-03-07', price: 110_000 },
      { date: '2026-03-10', price: 104_000 },
    ],
  });
  expect(await headline()).toMatchObject({ lowestListing: 104_000, listingCount: 3 });
});

it('stores nothing for a listing that did not change', async () => {
  for (const day of ['07', '08', '09']) await send(day, homes(5));
  expect(await send('08', homes(5))).toMatchObject({ added: 0, updated: 0, unchanged: 5 });
  expect((await server.services.db.execute(sql`select from listing_spans`)).rowCount).toBe(5);
});

it("counts a home once across agencies and partners, but one agency's two adverts twice", async () => {
  await send('10', [
    home(5),
    home(5, { id: 'other', agency: '나', price: 112_000 }),
    home(9),
    home(9, { id: 'twin' }),
  ]);
  await send('10', [home(5, { areaM2: 84.9 })], '베타');
  expect((await listed()).map(({ floor, adverts }) => [floor, adverts.length]).sort()).toEqual([
    [5, 3],
    [9, 1],
    [9, 1],
  ]);
  expect((await headline()).listingCount).toBe(3);
});

it('keeps the days of a home that is posted afresh under a new id', async () => {
  await send('09', [home(1)]);
  await send('10', [home(1, { id: 'fresh' })]);
  expect((await listed())[0].listedOn).toBe('2026-03-09');
});

it.each([0, 2])('holds a feed of %d after one of 10 until it is released', async (count) => {
  await send('09', homes(10));
  expect(await send('10', homes(count))).toMatchObject({
    withdrawn: 0,
    notes: [expect.stringContaining('is held')],
  });
  expect(await listed()).toHaveLength(10);

  const held = (await listPartnerFeeds(server.services)).find(({ status }) => status === 'held');
  await releaseHeldFeed(server.services, Number(held.id));
  expect(await listed()).toHaveLength(count);
});

it('lets a second feed of one day correct the first, unless it is held', async () => {
  await send('10', homes(10));
  expect((await send('10', [])).notes).toEqual([expect.stringContaining('is held')]);
  expect(await listed()).toHaveLength(10);
  await send('10', homes(9));
  expect(await listed()).toHaveLength(9);
});

it("expires a silent partner's listings, and restores them when it returns", async () => {
  await send('10', homes(3));
  server.setNow('2026-03-24T03:00:00Z');
  await server.runJob('expire-listings');
  expect([await listed(), (await trend()).current, (await headline()).lowestListing]).toEqual([
    [],
    null,
    null,
  ]);
  await send('24', homes(3));
  expect((await headline()).listingCount).toBe(3);
});

describe('files', () => {
  it('reads CSV, and reports each bad row with its line', async () => {
    const row = (cells) => `알파,2026.3.10,${PLACE.region},${cells}`;
    const { added, reasons } = await upload(
      [
        'partner,date,region,name,id,kind,areaM2,price,deposit,monthlyRent,link',
        row('가람마을,1,월세,84.97,,"10,000",250,https://partner.example/1'),
        row('가람마을,1,sale,84.97,110000,,,'),
        row('없는단지,2,sale,84.97,110000,,,'),
        row('가람마을,3,sale,84.97,110000,,,javascript:void(0)'),
        row('가람마을,4,monthly,84.97,,5000,,'),
      ].join('\r\n'),
    );
    expect(added).toBe(1);
    expect(reasons).toEqual(
      [/already/, /없는단지/, /^link/, /monthlyRent/].map((cause, index) => ({
        line: index + 3,
        message: expect.stringMatching(cause),
      })),
    );
    expect(await listed({ kind: 'monthly' })).toMatchObject([{ price: 10_000, monthlyRent: 250 }]);
  });

  it('refuses a feed from the future', async () => {
    expect((await send('11', homes(1))).error.message).toMatch(/still to come/);
  });

  it('polls the address that the operator sets', async () => {
    const portal = await startLoopback((_request, response) => response.end(feedText('10', homes(4))));
    server.services.settings.LISTING_FEEDS = [`${portal.url}/feed.json`];
    await server.runJob('poll-listings').finally(portal.stop);
    expect(await listed()).toHaveLength(4);
  });
});
