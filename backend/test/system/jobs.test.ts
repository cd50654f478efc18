import { expect, it, onTestFinished } from 'vitest';
import { startJobs } from '../../src/usecase/jobs/scheduler';
import { openServices } from '../../src/usecase/services';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();

it('gives each run of a job to one of two schedulers', async () => {
  const first = server.services;
  const second = first.embedded ? first : await openServices(first.settings);
  if (second !== first) onTestFinished(second.close);
  let runs = 0;
  const job = { name: 'tick', schedule: '* * * * * *', run: async () => void runs++ };

  const began = Date.now();
  const stops = [first, second].map((services) => startJobs(services, [job]));
  await expect.poll(() => runs, { timeout: 60_000 }).toBeGreaterThanOrEqual(4);
  await Promise.all(stops.map((stop) => stop()));
  const due = Math.ceil((Date.now() - began) / 1000);
  expect(runs).toBeLessThanOrEqual(due);
});
