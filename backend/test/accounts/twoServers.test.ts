import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { spawnServer } from '../support/commands';
import { salesCsv } from '../support/dealFiles';
import { scratchState } from '../support/scratchState';
import { collectPushes, newUser, registerDevice } from '../support/users';
import { daysAgo, importHomes } from './homes';

const skipped = process.env.TEST_DATABASE_URL ? '' : ' (skipped: TEST_DATABASE_URL is not set)';

describe.skipIf(skipped)(`two servers on one PostgreSQL${skipped}`, () => {
  let state, servers, homes;
  beforeAll(async () => {
    state = await scratchState();
    servers = await Promise.all([1, 2].map(() => spawnServer(state.environment)));
    homes = await importHomes(servers[0], 54);
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await state.remove();
  });

  const onEach = ({ session }) => servers.map((server) => server.as(session.token));
  const countOf = (status, replies) => replies.filter((reply) => reply.status === status).length;

  it('share sessions', async () => {
    const [onFirst, onSecond] = onEach(await newUser(servers[0]));
    expect((await onSecond.post('/auth/signout')).status).toBe(204);
    expect((await onFirst.get('/watches')).status).toBe(401);
  });

  it('share the limit on sign-ins', async () => {
    const guess = { email: 'someone@example.com', password: 'a guess' };
    const replies = await Promise.all(
      Array.from({ length: 14 }, (_, turn) => servers[turn % 2].post('/auth/signin', guess)),
    );
    expect([countOf(401, replies), countOf(429, replies)]).toEqual([10, 4]);
  });

  it('share the request rate, and answer again after its window', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map(() => spawnServer({ ...state.environment, REQUESTS_PER_SECOND: '5' })),
    );
    onTestFinished(() => Promise.all([first.stop(), second.stop()]));
    const allowed = await Promise.all(Array.from({ length: 50 }, () => first.get('/health')));
    expect(countOf(200, allowed)).toBe(50);

    // Too seldom for the second server's own count to refuse any.
    const seldom = { interval: 500, timeout: 20_000 };
    const statusOnSecond = async () => (await second.get('/health')).status;
    await expect.poll(statusOnSecond, seldom).toBe(429);
    await expect.poll(statusOnSecond, seldom).toBe(200);
  });

  it('share the limits on watches and reports', async () => {
    const user = onEach(await newUser(servers[0]));
    const watches = homes.map(({ id }, turn) => user[turn % 2].post('/watches', { propertyId: id }));
    const reports = user.map((client) =>
      client.post('/reports', { propertyId: homes[0].id, claimedPrice: 1 }),
    );
    expect([countOf(201, await Promise.all(watches)), countOf(201, await Promise.all(reports))]).toEqual([
      50, 1,
    ]);
  });

  it('give each run of a job to one of them', async () => {
    let runs = 0;
    const schedulers = [1, 2].map(() =>
      fork(new URL('../support/tickingScheduler.ts', import.meta.url), {
        execArgv: ['--import', 'tsx'],
        env: { ...process.env, ...state.environment },
      }),
    );
    onTestFinished(() => schedulers.forEach((scheduler) => scheduler.kill()));
    await Promise.all(schedulers.map((scheduler) => once(scheduler, 'message')));

    const began = Date.now();
    for (const scheduler of schedulers) scheduler.on('message', () => runs++).send('start');
    await expect.poll(() => runs, { timeout: 60_000 }).toBeGreaterThanOrEqual(6);
    expect(runs).toBeLessThanOrEqual(Math.ceil((Date.now() - began) / 1000));
  });

  it('push from one what the other wrote, and share the acknowledgement', async () => {
    const [onFirst, onSecond] = onEach(await newUser(servers[0]));
    await onFirst.post('/watches', { propertyId: homes[0].id });
    await registerDevice(onFirst);
    const waiting = collectPushes(onSecond, { waitSeconds: 25 });
    await servers[0].upload(salesCsv([{ ...homes[0], date: daysAgo(1) }]));

    const pushes = await waiting;
    expect(pushes).toMatchObject([{ propertyId: homes[0].id, kind: 'deal' }]);
    await collectPushes(onFirst, { received: [pushes[0].id] });
    expect(await collectPushes(onSecond)).toEqual([]);
  });
});
