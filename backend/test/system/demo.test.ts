import { addDays, koreanDate } from '@apt/contract/dates';
import { PROPERTY_TYPES } from '@apt/contract/vocabulary';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readSettings } from '../../src/infrastructure/settings';
import { imports } from '../../src/repository/schema/imports';
import { loadDemo } from '../../src/usecase/demo/loadDemo';
import { openServices } from '../../src/usecase/services';
import { spawnServer } from '../support/commands';
import { salesCsv } from '../support/dealFiles';
import { scratchState } from '../support/scratchState';

// The demo is always an embedded database.
describe.skipIf(process.env.TEST_DATABASE_URL)('a demo that was first made 40 days ago', () => {
  const today = koreanDate(new Date());
  let state, server, tallies;

  beforeAll(async () => {
    state = await scratchState();
    const demo = await openServices(readSettings(state.environment), 'demo');
    await loadDemo({ ...demo, now: () => new Date(addDays(today, -40)) });
    await loadDemo(demo);
    tallies = (await demo.db.select().from(imports)).map(({ tally }) => tally);
    await demo.close();
    server = await spawnServer(state.environment, ['api', '--demo']);
  }, 900_000);
  afterAll(() => server.stop().then(state.remove));

  it('loads through the importers with no row rejected', () => {
    expect(tallies.length).toBeGreaterThan(100);
    expect(tallies.flatMap(({ reasons }) => reasons)).toEqual([]);
  });

  it('has 1,500 complexes and all ten types, and runs up to today', async () => {
    expect((await server.get('/health')).body.demo).toBe(true);
    expect((await server.get('/properties?type=apartment')).body.total).toBe(1500);
    for (const type of PROPERTY_TYPES)
      expect((await server.get('/properties', { type })).body.total, type).toBeGreaterThan(0);

    const { items } = (await server.get('/properties?sort=households')).body;
    expect(items.some(({ headline }) => headline?.dealDate > addDays(today, -20))).toBe(true);
    const [newest] = (await server.get('/news')).body.items;
    expect(newest.publishedAt > addDays(today, -3)).toBe(true);
  });

  it('stays after a refused file, and is gone with the first real one', async () => {
    expect((await server.upload('fruit,colour\napple,red\n')).status).toBe(400);
    expect((await server.get('/health')).body.demo).toBe(true);

    await server.upload(salesCsv([{}]));
    expect((await server.get('/health')).body.demo).toBe(false);
    expect((await server.get('/properties')).body.items).toMatchObject([{ name: '가람마을' }]);
    for (const list of ['/news', '/lottery', '/auctions'])
      expect((await server.get(list)).body.items).toEqual([]);
  });
});
