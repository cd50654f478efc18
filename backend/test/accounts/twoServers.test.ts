import { afterAll, beforeAll, describe, expect, it } from 'vitest';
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

  it('share rate limits', async () => {
    const guess = { email: 'someone@example.com', password: 'a guess' };
    const replies = await Promise.all(
      Array.from({ length: 14 }, (_, turn) => servers[turn % 2].post('/auth/signin', guess)),
    );
    expect([countOf(401, replies), countOf(429, replies)]).toEqual([10, 4]);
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
