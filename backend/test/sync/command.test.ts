import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { readSettings } from '../../src/infrastructure/settings';
import { openServices } from '../../src/usecase/services';
import { daysAgo } from '../accounts/homes';
import { runCommand, spawnServer } from '../support/commands';
import { startPortal } from '../support/portal';
import { scratchState } from '../support/scratchState';
import { saleOn } from './support';

let portal, state;
let written = '';
beforeAll(async () => void ([portal, state] = [await startPortal(), await scratchState()]));
afterAll(() => Promise.all([portal.stop(), state.remove()]));

const settings = (more) => ({ ...state.environment, ...portal.environment, LOG_LEVEL: 'debug', ...more });

async function sync(args, more) {
  const result = await runCommand(['sync', ...args], settings(more));
  written += result.output;
  return result;
}

async function withServer(more, work) {
  const server = await spawnServer(settings(more));
  await work(server).finally(server.stop);
  written += server.output();
}

it('asks for a key in one line', async () => {
  expect(await sync([], { MOLIT_SERVICE_KEY: '' })).toEqual({
    code: 1,
    output: 'Set MOLIT_SERVICE_KEY to your data.go.kr key. See docs/sync.md.\n',
  });
});

it('fails when the key opens no data set', async () => {
  const { code, output } = await sync(['--regions', '서울 강남구']);
  expect([code, output.match(/The key is refused/g).length]).toEqual([1, 1]);
});

it('syncs the data sets that were applied for, and names the others', async () => {
  portal.data.AptTradeDev = [saleOn(daysAgo(3))];
  const { code, output } = await sync([]);
  expect(output).toMatch(/apartment sales .*: 1 added[^]*not applied for.*land sales \(15126466\)/);
  expect(code).toBe(0);
});

it('syncs beside a running server that has no key of its own', () =>
  withServer({ MOLIT_SERVICE_KEY: '' }, async (server) => {
    portal.data.AptTradeDev.push(saleOn('2024-05-04'));
    const { code, output } = await sync(['--from', '2024-05', '--to', '2024-06', '--types', 'apartment']);
    expect([code, output]).toEqual([0, expect.stringContaining('1 added')]);
    await vi.waitFor(
      async () => expect((await server.get('/properties/1/transactions')).body.total).toBe(2),
      20_000,
    );
  }));

it('catches up when a server starts', () =>
  withServer({ SYNC_REGIONS: '11110' }, async (server) => {
    await vi.waitFor(() => expect(server.output()).toContain('Sync: The key is refused'), 60_000);
    const { body: health } = await server.asOperator().get('/admin/sync');
    expect(health.sources[0]).toMatchObject({ status: 'ok', waiting: 0 });
    expect(
      portal.calls.filter(({ name, district }) => name === 'AptTradeDev' && district === '11110'),
    ).toHaveLength(12);
    written += JSON.stringify(health);
  }));

it('has put the key in no output and no table, though each refusal quoted it', async () => {
  const { db, close } = await openServices(readSettings(state.environment));
  const { rows: tables } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of tables)
    written += JSON.stringify((await db.execute(sql`select * from ${sql.identifier(tablename)}`)).rows);
  await close();
  expect([written.includes('code 30'), /invented\W/.test(written)]).toEqual([true, false]);
});
