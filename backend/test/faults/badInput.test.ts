import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { demoDealFiles } from '../../src/domain/demo/dealFiles';
import { inventWorld } from '../../src/usecase/demo/demoWorld';
import { serverForSuite } from '../support/testServer';
import { newUser, registerDevice } from '../support/users';
import { oddRequestsTo } from './oddRequests';

const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 8), numRuns: Number(process.env.FUZZ_RUNS ?? 60) };

const endpoints = Object.values(import.meta.glob('../../../contract/src/api/*.ts', { eager: true }))
  .flatMap(Object.values)
  .filter((exported) => exported.method && exported.path)
  // Reads go first, while the data is whole.
  .sort((a, b) => Number(a.method !== 'get') - Number(b.method !== 'get'));

const server = serverForSuite();

beforeAll(async () => {
  const { dongs, properties, ...world } = await inventWorld(server.services, null);
  const inGangnam = ({ districtCode }) => districtCode === '11680';
  const gangnam = {
    ...world,
    dongs: dongs.filter(inGangnam),
    properties: properties.filter(({ dong }) => inGangnam(dong)),
  };
  for (const filesOf of [
    demoDealFiles,
    ...server.services.capabilities.flatMap(({ demoFiles }) => demoFiles ?? []),
  ]) {
    for (const { name, content } of filesOf(gangnam))
      await server.upload(content, { name, refresh: 'false' });
  }
  await server.asOperator().post('/admin/refresh');
  await server.asOperator().post('/admin/forecasts');
  expect((await server.get('/properties')).body.total).toBeGreaterThan(10);
});

async function callerWith(access) {
  if (access !== 'user') return access === 'operator' ? server.asOperator() : server;
  const user = await newUser(server);
  await user.post('/watches', { propertyId: '10' });
  // An alert that waits to be pushed keeps the long poll from holding each run.
  await registerDevice(user);
  const deal = { propertyId: '10', kind: 'sale', dealDate: '2025-03-10', areaM2: 84.97 };
  await server.asOperator().post('/admin/deals', { ...deal, price: 100_000 + Number(user.session.user.id) });
  return user;
}

it.for(endpoints)('$method $path answers odd input without failing', async (endpoint) => {
  const caller = await callerWith(endpoint.access);
  const listed = (await caller.get(endpoint.path.split('/:')[0])).body.items ?? [];
  const ids = ['1', '2', '3', ...listed.flatMap(({ id }) => id ?? [])];
  await fc.assert(
    fc.asyncProperty(oddRequestsTo(endpoint, ids), async (request) => {
      const { status, body } = await caller.send(endpoint.method.toUpperCase(), ...request);
      expect(status).toBeLessThan(500);
      if (status >= 400)
        expect(body).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
      if (status === 429) server.setNow(server.services.now().getTime() + 3_600_000);
    }),
    { ...RUNS, endOnFailure: true },
  );
});
