import { cp } from 'node:fs/promises';
import { afterAll, beforeAll, inject } from 'vitest';
import { createApi } from '../../src/delivery/http/api';
import { createApp } from '../../src/delivery/http/app';
import { listen } from '../../src/delivery/http/listen';
import { readSettings } from '../../src/infrastructure/settings';
import { openServices } from '../../src/usecase/services';
import { apiClient } from './apiClient';
import { scratchState } from './scratchState';

/** The real API on an empty database. Scheduled jobs run only through `runJob`. */
export async function startTestServer(environment = {}) {
  const empty = inject('emptyState');
  const state = await scratchState(undefined, empty.database);
  await cp(empty.folder, state.environment.STATE_DIR, { recursive: true });
  const settings = readSettings({ ...state.environment, ...environment });
  const services = await openServices(settings);
  const server = await listen(createApp(services, createApi(services, services)), settings);
  const jobs = services.capabilities.flatMap((capability) => capability.jobs ?? []);

  return {
    ...apiClient(server.url),
    services,
    setNow: (instant) => void (services.now = () => new Date(instant)),
    runJob: (name) => jobs.find((job) => job.name === name).run(services, new AbortController().signal),
    async stop() {
      await server.close();
      await services.close();
      await state.remove();
    },
  };
}

/** One server for the tests of a file or a `describe`. */
export function serverForSuite(environment = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(server, await startTestServer(environment)));
  afterAll(() => server.stop());
  return server;
}
