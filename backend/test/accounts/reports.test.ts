import { listReports } from '@apt/contract/api/reports';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { serverForSuite } from '../support/testServer';
import { newUser } from '../support/users';
import { daysAgo, importHomes } from './homes';

const server = serverForSuite();
let homes, user;
beforeAll(async () => void (homes = await importHomes(server, 2)));
beforeEach(async () => void (user = await newUser(server)));

const report = (fields = {}) =>
  user.post('/reports', { propertyId: homes[0].id, claimedPrice: 72_000, ...fields });

it('shows a report to its author alone', async () => {
  const fields = {
    problem: 'missing',
    kind: 'lease',
    dealDate: '2020-05-04',
    areaM2: 84.97,
    note: '계약서 있어요',
  };
  expect((await report(fields)).status).toBe(201);
  expect(listReports.response.parse((await user.get('/reports')).body).items).toMatchObject([
    { ...fields, claimedPrice: 72_000, propertyName: homes[0].name, status: 'submitted' },
  ]);
  expect((await (await newUser(server)).get('/reports')).body.items).toEqual([]);
});

it('takes one of several reports on a property that are sent together', async () => {
  const replies = await Promise.all([1, 2, 3, 4].map(() => report()));
  expect(replies.map(({ body }) => body.error?.code ?? body.status).sort()).toEqual([
    ...Array(3).fill('report_limit'),
    'submitted',
  ]);
  expect((await report({ propertyId: homes[1].id })).status).toBe(201);
});

it('starts a new day at midnight in Korea', async () => {
  const statusAt = async (instant) => (server.setNow(instant), (await report()).status);
  expect(await statusAt('2026-03-01T23:59:00+09:00')).toBe(201);
  expect(await statusAt('2026-03-02T00:01:00+09:00')).toBe(201);
  expect(await statusAt('2026-03-02T23:59:00+09:00')).toBe(409);
});

it('stores a report once, however often and however late it is sent again', async () => {
  server.setNow('2026-03-01T12:00:00+09:00');
  const [first, second] = await Promise.all([1, 2].map(() => report({ requestId: 'once' })));
  server.setNow('2026-03-05T12:00:00+09:00');
  expect([second.body, (await report({ requestId: 'once' })).body]).toEqual([first.body, first.body]);
  expect((await user.get('/reports')).body.total).toBe(1);

  user = await newUser(server);
  expect((await report({ requestId: 'once' })).body.userId).toBe(user.session.user.id);
});

it('refuses a bad field by name, without using up the day’s report', async () => {
  const bad = { note: '가'.repeat(501), claimedPrice: 0, areaM2: -1, dealDate: daysAgo(-2) };
  for (const [field, value] of Object.entries(bad))
    expect((await report({ [field]: value })).body.error.message).toMatch(new RegExp(`^${field}`));
  expect((await report({ propertyId: '999999' })).status).toBe(404);
  expect((await report({ note: '가'.repeat(500) })).status).toBe(201);
});

it.each(['fixed', 'rejected'])('moves only from submitted to reviewing to %s', async (ending) => {
  const { id } = (await report()).body;
  const moveTo = async (status) =>
    (await server.asOperator().patch(`/admin/reports/${id}`, { status })).status;
  expect(await moveTo(ending)).toBe(409);
  expect(await moveTo('reviewing')).toBe(200);
  expect(await moveTo('submitted')).toBe(400);
  expect(await moveTo(ending)).toBe(200);
  expect(await moveTo('reviewing')).toBe(409);
  expect((await user.get('/reports')).body.items).toMatchObject([{ status: ending }]);
  expect((await server.asOperator().get('/admin/reports', { status: ending })).body.items).toMatchObject([
    { id },
  ]);
});
