import { addDays, koreanDate } from '@apt/contract/dates';
import { salesCsv } from '../support/dealFiles';

export const daysAgo = (days) => addDays(koreanDate(new Date()), -days);

let lastLot = 1000;

/** Imports new properties, each with one old sale. Spread one into a row of `salesCsv` to add a deal to it. */
export async function importHomes(server, count = 1) {
  const homes = Array.from({ length: count }, () => ({ lot: String(++lastLot), name: `누리${lastLot}마을` }));
  await server.upload(salesCsv(homes.map((home) => ({ ...home, date: '2020-05-04', price: 70_000 }))));
  const { items } = (await server.get('/properties', { limit: '500' })).body;
  return homes.map((home) => ({ ...home, id: items.find(({ name }) => name === home.name).id }));
}

export const listingFeed = ({ name, lot }, date, count) =>
  JSON.stringify({
    partner: `제휴사 ${lot}`,
    date,
    listings: Array.from({ length: count }, (_, index) => ({
      id: String(index),
      region: '서울특별시 강남구 대치동',
      name,
      kind: 'sale',
      areaM2: 84.97,
      floor: index + 1,
      price: 72_000,
    })),
  });
