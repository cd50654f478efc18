import { addMonths, lastDayOf, monthsBetween } from '@apt/contract/dates';
import { expect } from 'vitest';

/** A town's worth of separate test markets: each district is fitted alone, so one server holds them all. */
export function marketIn(server, region, from, to) {
  const [province, district] = region.split(' ');
  const months = monthsBetween(from, to);
  const scope = { from: `${from}-01`, to: lastDayOf(to), province, district };

  async function property(name, type?) {
    const { items } = (await server.get('/properties', { q: name, ...(type && { type }) })).body;
    const { id } = items.find(({ address }) => address.startsWith(`${province} ${district}`));
    return (await server.get(`/properties/${id}`)).body;
  }

  return {
    months,
    property,
    /** The deals that `dealsIn(step, month)` gives for each month, on its 10th unless they say. */
    monthly: (dealsIn) =>
      months.flatMap((month, step) =>
        [dealsIn(step, month)].flat().map((deal) => ({ date: `${month}-10`, ...deal })),
      ),
    async load(toCsv, deals, options = {}) {
      const file = toCsv(
        deals.map((deal) => ({ region, ...deal })),
        { ...scope, ...options },
      );
      const reply = await server.upload(file, { asOf: `${addMonths(to, 6)}-01` });
      expect(reply.body).toMatchObject({ rejected: 0 });
      return reply.body;
    },
    size: async (name, size = 84) => (await property(name)).sizes.find((figures) => figures.size === size),
  };
}

export const complex = (name, lot) => ({ name, lot: String(lot) });

export function expectNear(value, expected, share = 0.01) {
  expect(value).toBeGreaterThan(expected * (1 - share));
  expect(value).toBeLessThan(expected * (1 + share));
}
