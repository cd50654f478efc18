import { listWatches } from '@apt/contract/api/watches';
import { beforeAll, expect, it } from 'vitest';
import { leasesCsv, salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';
import { newUser } from '../support/users';
import { importHomes } from './homes';

const server = serverForSuite();
let homes;
beforeAll(async () => void (homes = await importHomes(server, 56)));

it('lists a watch with the latest sale that was not cancelled', async () => {
  const [home] = homes;
  await server.upload(
    salesCsv([
      { ...home, date: '2021-02-01', area: 59.9, price: 61_000 },
      { ...home, date: '2021-03-01', price: 99_000, cancelled: true },
    ]),
  );
  await server.upload(leasesCsv([{ ...home, date: '2021-04-01', price: 40_000 }]));
  const user = await newUser(server);
  expect((await user.post('/watches', { propertyId: home.id })).status).toBe(201);
  expect(listWatches.response.parse((await user.get('/watches')).body).items).toMatchObject([
    {
      propertyId: home.id,
      property: { name: home.name },
      notifyDeals: true,
      notifyListings: true,
      latest: { kind: 'sale', size: 59, price: 61_000, dealDate: '2021-02-01' },
    },
  ]);
});

it('keeps one watch, and its toggles, when a property is watched again', async () => {
  const user = await newUser(server);
  const { id } = (await user.post('/watches', { propertyId: homes[0].id })).body;
  await user.patch(`/watches/${id}`, { notifyListings: false });
  expect((await user.patch(`/watches/${id}`, {})).status).toBe(200);
  await user.post('/watches', { propertyId: homes[0].id });
  expect((await user.get('/watches')).body.items).toMatchObject([
    { id, notifyDeals: true, notifyListings: false },
  ]);
});

it('holds 50 watches at most, however many are asked for at once', async () => {
  const user = await newUser(server);
  const replies = await Promise.all(homes.map(({ id }) => user.post('/watches', { propertyId: id })));
  expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual(Array(6).fill('watch_limit'));

  const { items, total } = (await user.get('/watches')).body;
  expect(total).toBe(50);
  await user.delete(`/watches/${items[0].id}`);
  const left = homes[replies.findIndex(({ status }) => status === 409)];
  expect((await user.post('/watches', { propertyId: left.id })).status).toBe(201);
});

it('lets no one else read, change or remove a watch', async () => {
  const [owner, other] = [await newUser(server), await newUser(server)];
  const { body: watch } = await owner.post('/watches', { propertyId: homes[0].id });
  expect((await other.get('/watches')).body.items).toEqual([]);
  expect((await other.patch(`/watches/${watch.id}`, { notifyDeals: false })).status).toBe(404);
  expect((await other.delete(`/watches/${watch.id}`)).status).toBe(404);
  expect((await owner.get('/watches')).body.items).toEqual([watch]);
});

it('refuses to watch a property that does not exist', async () => {
  expect((await (await newUser(server)).post('/watches', { propertyId: '999999' })).status).toBe(404);
});
