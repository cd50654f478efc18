import { addDays } from '@apt/contract/dates';
import { mean, range } from 'd3-array';
import { expect } from 'vitest';
import { salesCsv } from '../support/dealFiles';

/** Successive downloads of one month. Each withdraws, cancels and adds deals, so half of one matches none. */

const DEALS = 3000;
const REPLACED = 1000;

const dealsOf = (edition) =>
  range(DEALS + edition).map((at) => ({ price: 50_000 + edition * REPLACED + at, cancelled: at < 200 }));

export const uploadEdition = (server, edition) =>
  server.upload(salesCsv(dealsOf(edition), { from: '2025-03-01', to: '2025-03-31', district: '강남구' }), {
    name: String(edition),
    asOf: addDays('2025-06-01', edition),
  });

async function storedDeals(server) {
  const [{ id }] = (await server.get('/properties', { q: '가람마을' })).body.items;
  const deals = [];
  for (let cursor = '0'; cursor;) {
    const { body } = await server.get(`/properties/${id}/transactions`, { limit: '500', cursor });
    deals.push(...body.items.map(({ price, cancelled }) => ({ price, cancelled })));
    cursor = body.nextCursor;
  }
  return deals.sort((a, b) => a.price - b.price);
}

/** Checks that the last logged edition is there whole and that its figures follow, and gives its number. */
export async function wholeEdition(server) {
  const edition = Number((await server.asOperator().get('/admin/imports')).body.items[0].name);
  expect(await storedDeals(server)).toEqual(dealsOf(edition));

  const live = dealsOf(edition).filter(({ cancelled }) => !cancelled);
  const march = { regionCode: '11680', from: '2025-03', to: '2025-03' };
  await expect
    .poll(async () => (await server.get('/stats', march)).body.items, { timeout: 90_000 })
    .toMatchObject([{ dealVolume: live.length, avgPrice: Math.round(mean(live, ({ price }) => price)) }]);
  return edition;
}
