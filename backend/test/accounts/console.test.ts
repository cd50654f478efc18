import { listAuditEntries } from '@apt/contract/api/audit';
import { listImports } from '@apt/contract/api/console';
import { DEMO_HEADER } from '@apt/contract/api/system';
import { expect, it } from 'vitest';
import { landCsv, salesCsv } from '../support/dealFiles';
import { ADMIN_TOKEN } from '../support/scratchState';
import { serverForSuite } from '../support/testServer';
import { newUser } from '../support/users';
import { daysAgo, importHomes } from './homes';

const server = serverForSuite();
const operator = () => server.asOperator();
const dealsOf = async ({ id }) => (await server.get(`/properties/${id}/transactions`)).body.items;
const lastAudited = async () =>
  listAuditEntries.response.parse((await operator().get('/admin/audit')).body).items[0];
const sale = ({ id }, dealDate) => ({
  propertyId: id,
  kind: 'sale',
  dealDate,
  areaM2: 84.97,
  floor: 7,
  price: 88_000,
});

it('alerts once for an entered deal of any age, also when the ministry reports it later', async () => {
  const [home] = await importHomes(server);
  const user = await newUser(server);
  await user.post('/watches', { propertyId: home.id });
  for (const date of ['2012-04-02', daysAgo(2)]) {
    expect((await operator().post('/admin/deals', sale(home, date))).body.added).toBe(true);
    expect((await operator().post('/admin/deals', sale(home, date))).body.added).toBe(false);
    await server.upload(salesCsv([{ ...home, date, price: 88_000 }]));
  }
  expect([(await user.get('/alerts')).body.total, (await dealsOf(home)).length]).toEqual([2, 3]);
});

it('keeps a correction through the next import, and logs what it replaced', async () => {
  const [home] = await importHomes(server);
  const [{ id, dealDate, price }] = await dealsOf(home);
  await operator().patch(`/admin/deals/${id}`, { price: 75_000 });
  const { action, result } = await lastAudited();
  expect([action, JSON.parse(result)]).toMatchObject([
    'PATCH /admin/deals/:id',
    { before: { price }, deal: { price: 75_000 } },
  ]);

  await server.upload(salesCsv([{ ...home, date: dealDate, price }]));
  expect(await dealsOf(home)).toMatchObject([{ id, price: 75_000 }]);
});

it('keeps deals, watches, alerts and reports through a merge', async () => {
  const [kept, removed] = await importHomes(server, 2);
  const [both, one] = [await newUser(server), await newUser(server)];
  await both.post('/watches', { propertyId: kept.id, notifyDeals: false, notifyListings: false });
  await both.post('/watches', { propertyId: removed.id, notifyListings: false });
  await one.post('/watches', { propertyId: removed.id });
  await one.post('/reports', { propertyId: removed.id, claimedPrice: 1 });
  await operator().post('/admin/deals', sale(removed, daysAgo(1)));

  await operator().post('/admin/properties/merge', { keptId: kept.id, removedId: removed.id });
  expect(await dealsOf(kept)).toHaveLength(3);
  expect((await both.get('/watches')).body.items).toMatchObject([
    { propertyId: kept.id, notifyDeals: true, notifyListings: false },
  ]);
  for (const list of ['/watches', '/alerts', '/reports'])
    expect((await one.get(list)).body.items).toMatchObject([{ propertyId: kept.id }]);
});

it('takes back its own list of missing details once it is filled in, with names that look like formulas', async () => {
  const region = '서울특별시 마포구 공덕동';
  await server.upload(
    salesCsv([
      { region, name: '=1+1 "빌"', lot: '3-12' },
      { region, name: '산마루, 1차', lot: '산5' },
    ]),
  );
  await server.upload(landCsv([{ region, lot: '1**' }]));
  const filter = { address: '공덕동' };
  const before = (await operator().get('/admin/properties/incomplete', filter)).body.items;
  const { body: csv } = await operator().get('/admin/properties/incomplete.csv', filter);
  expect(csv).not.toMatch(/,"?=/);

  expect((await server.upload(csv)).body).toMatchObject({ added: 0, updated: 0, rejected: 0 });
  expect((await server.upload(csv.replaceAll(',,,', ',40,37.54,126.95'))).body).toMatchObject({
    added: 0,
    updated: 2,
  });
  expect((await operator().get('/admin/properties/incomplete', filter)).body.total).toBe(0);
  for (const { id, name } of before)
    expect((await server.get(`/properties/${id}`)).body).toMatchObject({ name, households: 40 });
});

it('lists an import with its summary, undoes it, and logs both', async () => {
  const [home] = await importHomes(server);
  const { body: summary } = await server.upload(salesCsv([{ ...home, date: '2019-01-07' }]), {
    name: '잘못.csv',
  });
  expect(await lastAudited()).toMatchObject({
    action: 'POST /admin/imports',
    outcome: 'done',
    input: expect.stringContaining('잘못.csv'),
  });

  await operator().post(`/admin/imports/${summary.id}/undo`);
  expect(await dealsOf(home)).toHaveLength(1);
  expect(listImports.response.parse((await operator().get('/admin/imports')).body).items[0]).toMatchObject({
    ...summary,
    undone: true,
  });
  await operator().post(`/admin/imports/${summary.id}/undo`);
  expect(await lastAudited()).toMatchObject({
    outcome: 'refused',
    result: 'This import has already been undone',
  });
});

it("loses no user's watch or report when an import is undone and loaded again", async () => {
  const [watched, reported, unfollowed] = await importHomes(server, 3);
  const user = await newUser(server);
  await user.post('/watches', { propertyId: watched.id });
  await user.post('/reports', { propertyId: reported.id, claimedPrice: 71_000 });

  const [{ id }] = (await operator().get('/admin/imports')).body.items;
  await operator().post(`/admin/imports/${id}/undo`);
  expect(await dealsOf(watched)).toEqual([]);
  expect((await server.get(`/properties/${unfollowed.id}`)).status).toBe(404);
  expect((await user.get('/reports')).body.items).toMatchObject([{ propertyId: reported.id }]);

  await server.upload(salesCsv([watched]));
  expect(await dealsOf(watched)).toHaveLength(1);
  expect((await user.get('/watches')).body.items).toMatchObject([{ propertyId: watched.id }]);
});

it('does not apply to real data a change that was meant for the demo', async () => {
  const [home] = await importHomes(server);
  const { status } = await fetch(`${server.url}/api/v1/admin/deals`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${ADMIN_TOKEN}`,
      'content-type': 'application/json',
      [DEMO_HEADER]: 'true',
    },
    body: JSON.stringify(sale(home, daysAgo(1))),
  });
  expect([status, (await dealsOf(home)).length]).toEqual([409, 1]);
});
