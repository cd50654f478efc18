import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../../src/infrastructure/settings';
import { openServices } from '../../src/usecase/services';
import { spawnServer } from '../support/commands';
import { onServer, scratchState } from '../support/scratchState';
import { newUser, registerDevice } from '../support/users';
import { uploadEdition, wholeEdition } from './editions';
import { startOwnCluster } from './ownCluster';

const PATIENCE = { timeout: 60_000 };

describe.runIf(process.env.TEST_DATABASE_URL)('when PostgreSQL goes away', () => {
  let cluster, state, server, services;
  beforeAll(async () => {
    cluster = await startOwnCluster();
    state = await scratchState(cluster.url);
    server = await spawnServer(state.environment);
    services = await openServices(readSettings({ ...state.environment, LOG_LEVEL: 'silent' }));
    await uploadEdition(server, 0);
  });
  afterAll(async () => {
    await Promise.all([server.stop(), services.close()]);
    await state.remove().finally(cluster.remove);
  });
  const query = (statement) => onServer(state.environment.DATABASE_URL, statement);

  /** Starts an import, and returns once it is held up at its first write to this table. */
  async function importUpTo(table, edition) {
    const blocker = await services.db.$client.connect();
    onTestFinished(() => blocker.release());
    await blocker.query(`begin; lock table ${table} in share mode`);
    const reply = uploadEdition(server, edition);
    const waiting = `select from pg_locks where not granted and relation = '${table}'::regclass`;
    await expect.poll(() => query(waiting), PATIENCE).not.toEqual([]);
    return { reply };
  }

  it.each([
    { mode: 'immediate', when: 'before its file is published', table: 'pending_refreshes', gained: 0 },
    { mode: 'fast', when: 'before its figures are made', table: 'size_figures', gained: 1 },
  ])('the API answers 503 and recovers from a stop ($mode) in an import, $when', async (outage) => {
    const user = await newUser(server);
    const statuses = async () =>
      (await Promise.all([server.get('/health'), user.get('/watches'), registerDevice(user)])).map(
        ({ status }) => status,
      );
    const before = await wholeEdition(server);
    const { reply } = await importUpTo(outage.table, before + 1);

    await cluster.stop(outage.mode);
    expect(await reply).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
    expect(await statuses()).toEqual([503, 503, 503]);
    expect((await server.get('/properties', { q: '가람' })).body.total).toBe(1);

    await cluster.start();
    expect(await statuses()).toEqual([200, 200, 204]);
    expect(await wholeEdition(server)).toBe(before + outage.gained);
    expect((await uploadEdition(server, before + 2)).status).toBe(200);
    expect(await wholeEdition(server)).toBe(before + 2);
  });

  it('work that has lost its lock writes no more', async () => {
    await query('create table written (step int)');
    const write = (step) => services.db.execute(sql`insert into written values (${step})`);
    const work = services.withLock('test', async () => {
      await write(1);
      await query(
        `select pg_terminate_backend(pid, 10000) from pg_locks where objid = hashtext('test')::oid`,
      );
      await write(2);
    });
    await expect(work).rejects.toThrow();
    await services.withLock('test', () => write(3));
    expect(await query('select step from written')).toEqual([{ step: 1 }, { step: 3 }]);
  });

  it('connections that die as a transaction begins go back to the pool', async () => {
    for (let lost = 0; lost < 12; lost++) {
      const neverReleased = await services.db.$client.connect();
      await expect(neverReleased.query('select pg_terminate_backend(pg_backend_pid())')).rejects.toThrow();
    }
    expect((await services.db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
  });
});
