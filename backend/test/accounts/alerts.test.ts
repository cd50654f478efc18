import { listAlerts } from '@apt/contract/api/alerts';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { leasesCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';
import { collectPushes, newUser, registerDevice } from '../support/users';
import { daysAgo, importHomes, listingFeed } from './homes';

const server = serverForSuite({ LOG_LEVEL: 'silent' });
let home, user, watch;
beforeEach(async () => {
  [home] = await importHomes(server);
  user = await newUser(server);
  watch = (await user.post('/watches', { propertyId: home.id })).body;
});

const sell = (...deals) =>
  server.upload(salesCsv(deals.map((deal) => ({ ...home, date: daysAgo(3), ...deal }))));
const inbox = async (query?) => listAlerts.response.parse((await user.get('/alerts', query)).body);

describe('an alert', () => {
  it('is raised once for a new deal, in the reader’s language', async () => {
    await sell({ price: 125_000 });
    await sell({ price: 125_000 });
    expect(await inbox({ language: 'en' })).toMatchObject({
      unread: 1,
      items: [
        {
          propertyId: home.id,
          kind: 'deal',
          read: false,
          deal: { kind: 'sale', size: 84 },
          body: `${home.name}: new sale at ₩1.25B (84.97 m², floor 7, signed ${daysAgo(3)})`,
        },
      ],
    });
    expect((await inbox()).items[0].body).toContain('새 매매 실거래 12억 5,000 (84.97㎡, 7층');
  });

  it('gives the deposit and rent of a monthly lease', async () => {
    await server.upload(leasesCsv([{ ...home, date: daysAgo(3), price: 10_000, rent: 120 }]));
    expect((await inbox()).items[0].body).toContain('새 월세 실거래 1억/120');
  });

  it('is raised for a recent deal that is reported after a later one', async () => {
    await sell({});
    await sell({}, { date: daysAgo(28) });
    expect((await inbox()).total).toBe(2);
  });

  it('is not raised for a deal that was cancelled and filed again, or for old years', async () => {
    await sell({});
    await sell({ cancelled: daysAgo(1) }, {});
    expect((await sell({ date: '2015-06-01' }, { date: '2021-06-01' })).body.added).toBe(2);
    expect((await inbox()).total).toBe(1);
  });

  it('is not raised with its toggle off', async () => {
    await user.patch(`/watches/${watch.id}`, { notifyDeals: false });
    await sell({});
    expect((await inbox()).total).toBe(0);
  });

  it('is raised when the number of listings changes, while that toggle is on', async () => {
    await user.patch(`/watches/${watch.id}`, { notifyListings: false });
    await server.upload(listingFeed(home, daysAgo(2), 3));
    await user.patch(`/watches/${watch.id}`, { notifyListings: true });
    await server.upload(listingFeed(home, daysAgo(1), 4));
    await server.upload(listingFeed(home, daysAgo(0), 4));
    expect((await inbox()).items).toMatchObject([
      { kind: 'listing', body: `${home.name}: 매물이 3개에서 4개로 늘었어요` },
    ]);
  });

  it('stands or falls with its deal', async () => {
    const { capabilities } = server.services;
    onTestFinished(() => void (server.services.capabilities = capabilities));
    server.services.capabilities = [
      ...capabilities,
      { onNewDeals: () => Promise.reject(new Error('Disk full')) },
    ];
    expect((await sell({})).status).toBe(500);
    expect((await inbox()).total).toBe(0);

    server.services.capabilities = capabilities;
    expect((await sell({})).body.added).toBe(1);
    expect((await inbox()).total).toBe(1);
  });

  it('is read and marked by its owner alone', async () => {
    await sell({ floor: 1 }, { floor: 2 }, { floor: 3 });
    const [{ id }] = (await inbox()).items;
    const other = await newUser(server);
    expect((await other.get('/alerts')).body.total).toBe(0);
    expect((await other.patch(`/alerts/${id}`, { read: true })).status).toBe(404);
    await other.post('/alerts/read');

    await user.patch(`/alerts/${id}`, { read: true });
    expect(await inbox({ limit: '1' })).toMatchObject({ total: 3, unread: 2, nextCursor: '1' });
    await user.post('/alerts/read');
    expect((await inbox()).unread).toBe(0);
  });
});

describe('a push', () => {
  beforeEach(() => registerDevice(user));

  it('reaches a device that is waiting', async () => {
    const waiting = collectPushes(user, { waitSeconds: 25 });
    await sell({});
    const [{ id, propertyId, kind, body }] = (await inbox()).items;
    expect(await waiting).toEqual([{ id, propertyId, kind, body }]);
  });

  it('waits for each device that is away, until that device acknowledges it', async () => {
    const tablet = server.as((await server.post('/auth/signin', user.credentials)).body.token);
    await registerDevice(tablet);
    await sell({ floor: 1 }, { floor: 2 });
    await registerDevice(user);

    const missed = await collectPushes(user);
    expect(missed).toHaveLength(2);
    expect(await collectPushes(user)).toEqual(missed);
    expect(await collectPushes(user, { received: missed.map(({ id }) => id), waitSeconds: 0.1 })).toEqual([]);
    expect(await collectPushes(tablet)).toEqual(missed);

    await user.patch(`/alerts/${missed[0].id}`, { read: true });
    expect(await collectPushes(tablet)).toEqual([missed[1]]);
  });

  it('does not go to another user who sends the same push token', async () => {
    const other = await newUser(server);
    await registerDevice(other);
    await sell({});
    expect([(await collectPushes(user)).length, await collectPushes(other)]).toEqual([1, []]);
  });

  it('stops once the device unregisters, while the inbox goes on', async () => {
    await user.delete('/device');
    await sell({});
    expect([await collectPushes(user), (await inbox()).unread]).toEqual([[], 1]);
  });
});

it('leaves nothing of a deleted account', async () => {
  await registerDevice(user);
  await sell({});
  await user.post('/reports', { propertyId: home.id, claimedPrice: 1 });
  const held = () =>
    Promise.all(
      ['sessions', 'watches', 'alerts', 'devices', 'error_reports'].map((table) =>
        server.services.db.$count(sql.raw(table), sql`user_id = ${user.session.user.id}`),
      ),
    );
  expect(await held()).toEqual([1, 1, 1, 1, 1]);

  expect((await user.delete('/account')).status).toBe(204);
  await sell({ floor: 2 });
  expect(await held()).toEqual([0, 0, 0, 0, 0]);
  expect((await user.post('/device/pushes', {})).status).toBe(401);
  expect((await server.post('/auth/signin', user.credentials)).status).toBe(401);
});

it('fails neither an import nor a request when the account is deleted under them', async () => {
  await registerDevice(user);
  const replies = await Promise.all([
    sell({}),
    user.post('/reports', { propertyId: home.id, claimedPrice: 1 }),
    user.delete('/account'),
    registerDevice(user),
    user.post('/watches', { propertyId: home.id }),
  ]);
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
});
