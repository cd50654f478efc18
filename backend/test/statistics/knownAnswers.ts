import { sum } from 'd3-array';
import { expect } from 'vitest';
import { noteChanges } from '../../src/repository/system';
import { refreshFigures } from '../../src/usecase/figures/refreshFigures';
import { statisticsCapability } from '../../src/usecase/statistics/capability';

/** For a server that already holds the Seoul folder's deals, as they take minutes to load. */
export async function expectKnownVolumes(server) {
  await noteChanges(server.services.db, [{ topic: 'deals' }]);
  await refreshFigures({ ...server.services, capabilities: [statisticsCapability] });
  const get = async (path, query) => (await server.get(path, query)).body;

  const volumes = async (regionCode) =>
    (await get('/stats', { regionCode })).items
      .filter(({ month }) => ['2006-11', '2022-10', '2025-06'].includes(month))
      .map(({ dealVolume }) => dealVolume);
  expect(await volumes('11')).toEqual([14_063, 558, 11_269]);
  expect(await volumes('11680')).toEqual([515, 30, 523]);

  const { items } = await get('/stats', { regionCode: '11710', kind: 'lease' });
  const hole = items.filter(({ dealVolume }) => dealVolume === null).map(({ month }) => month);
  expect([hole[0], hole.at(-1), hole.length]).toEqual(['2016-07', '2021-07', 61]);

  const [{ id }] = (await get('/properties', { q: '은마', regionCode: '1168010600' })).items;
  const { months, deals } = await get(`/properties/${id}/trend`, { size: 0 });
  expect(sum(months, ({ volume }) => volume)).toBe(2897);
  expect(deals.ordinary.days.length + deals.offMarket.days.length).toBe(2897);
  expect(deals.cancelled.days).toHaveLength(7);
}
