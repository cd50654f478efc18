import { readFileSync } from 'node:fs';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, expect, it } from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import { openEmbeddedPool } from '../../src/infrastructure/database/embeddedPool';
import { PreparingPool } from '../../src/infrastructure/database/preparingPool';
import { openServerPool } from '../../src/infrastructure/database/serverPool';
import { PROJECT_ROOT } from '../../src/infrastructure/settings';
import { databaseFolder } from '../../src/usecase/services';
import { spawnServer } from '../support/commands';
import { salesCsv } from '../support/dealFiles';
import { scratchState } from '../support/scratchState';

const MIGRATIONS = path.join(PROJECT_ROOT, 'backend/migrations');

async function storeAsFirstRelease(environment) {
  const migrationsFolder = path.join(environment.STATE_DIR, 'first-migration');
  await cp(MIGRATIONS, migrationsFolder, { recursive: true });
  await writeFile(
    path.join(migrationsFolder, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );
  const { pool, close } = await (environment.DATABASE_URL
    ? openServerPool(environment.DATABASE_URL, console)
    : openEmbeddedPool(databaseFolder(environment, 'real'), console));
  const db = drizzle(new PreparingPool(pool));
  await migrate(db, { migrationsFolder });
  await db.execute(readFileSync(new URL('releases/1.0.0.sql', import.meta.url), 'utf8'));
  await close();
}

let state, server;
beforeAll(async () => {
  state = await scratchState();
  await storeAsFirstRelease(state.environment);
  server = await spawnServer(state.environment);
});
afterAll(() => server.stop().then(state.remove));

const itemsOf = async (caller, list) => (await caller.get(list)).body.items;

it('leaves the released migration as it was', () => {
  expect(readMigrationFiles({ migrationsFolder: MIGRATIONS })[0].hash).toBe(
    '6c8bae59ac66b755781d02c913f402711230b1bead079029d2234fe3a046a2f8',
  );
});

it("serves the first release's records and figures", async () => {
  expect((await server.get('/properties/1')).body).toMatchObject({
    name: '가람마을',
    households: 480,
    sizes: [{ size: 84, dealCounts: { sale: 4, lease: 1, monthly: 1 }, announcedPrice: 152_000 }],
  });
  expect((await server.get('/properties/1/market-price')).body.estimate.deals).toHaveLength(4);
  expect((await server.get('/properties/1/listing-trend')).body.days).toMatchObject([{ lowest: 105_000 }]);
  expect(await itemsOf(server, '/stats?regionCode=11680&to=2025-04')).toMatchObject([
    { dealVolume: 2 },
    { dealVolume: 2 },
  ]);
  expect(await itemsOf(server, '/auctions')).toMatchObject([
    { rights: [{ amount: 60_000 }, { amount: 30_000 }] },
  ]);
  expect(await itemsOf(server, '/properties/2/registers')).toMatchObject([{ kind: 'building' }]);
  expect(await itemsOf(server, '/news?regionCode=11680')).toMatchObject([
    { title: '강남구 아파트값 오름세' },
  ]);
});

it("keeps the first release's users", async () => {
  const { body } = await server.post('/auth/signin', {
    email: 'buyer@example.com',
    password: 'a long password',
  });
  const user = server.as(body.token);
  expect(await itemsOf(user, '/watches')).toMatchObject([{ propertyId: '1', notifyListings: false }]);
  expect(await itemsOf(user, '/alerts')).toMatchObject([{ kind: 'deal', read: false }]);
  expect(await itemsOf(user, '/reports')).toMatchObject([{ note: '0이 하나 빠졌어요' }]);
  expect(await itemsOf(server.asOperator(), '/admin/messages')).toHaveLength(1);
});

it("goes on with the first release's ledger: ids and corrections stay, and its imports can be undone", async () => {
  const pricesById = async () =>
    Object.fromEntries(
      (await itemsOf(server, '/properties/1/transactions')).map(({ id, price }) => [id, price]),
    );
  const sales = { 1: 100_000, 2: 100_000, 3: 104_000, 4: 103_000, 7: 101_000 };
  expect(await pricesById()).toEqual({ ...sales, 5: 60_000, 6: 10_000 });

  await server.upload(
    salesCsv([{}, { date: '2025-04-20', price: 10_300 }, { date: '2025-08-01', price: 99_000 }]),
  );
  await server.asOperator().post('/admin/imports/2/undo');
  expect(await pricesById()).toEqual({ ...sales, 8: 99_000 });
});
