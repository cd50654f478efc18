import type { RequestHandler } from 'express';
import { obtainAdminToken } from '../../infrastructure/adminToken';
import { readSettings, type Settings } from '../../infrastructure/settings';
import { demoJob, demoLoadedOn, holdsData, loadDemo } from '../../usecase/demo/loadDemo';
import { trainingJob } from '../../usecase/forecast/training';
import { startJobs } from '../../usecase/jobs/scheduler';
import { openServices, type Services } from '../../usecase/services';
import { createApi } from '../http/api';
import { createApp } from '../http/app';
import { listen } from '../http/listen';
import { keptWarm } from '../http/rehearsal';
import { createSite } from '../http/site';
import { announceServer } from './runningServer';

function demoUntilFirstImport(demo: Services, real: Services): RequestHandler {
  const [demoApi, realApi] = [createApi(demo, real), createApi(real, real)];
  let switched = false;
  return async (request, response, next) => {
    switched ||= await holdsData(real);
    (switched ? realApi : demoApi)(request, response, next);
  };
}

export async function demoCommand(): Promise<void> {
  const demo = await openServices(readSettings(), 'demo');
  await loadDemo(demo).finally(demo.close);
}

interface ServeOptions {
  site?: boolean;
  demo?: boolean;
  /** Runs while the databases are prepared. */
  build?(): Promise<void>;
  /** Runs beside the server, which stops when it ends. */
  until?(url: string): PromiseLike<unknown>;
}

async function openDatasets(
  settings: Settings,
  options: ServeOptions,
): Promise<{ real: Services; demo?: Services }> {
  const real = await openServices(settings);
  const demo = options.demo && !(await holdsData(real)) ? await openServices(settings, 'demo') : undefined;
  if (demo && !(await demoLoadedOn(demo))) {
    console.log('Making the demo data…');
    await loadDemo(demo, undefined, (kind) => console.log(`  demo: ${kind}`));
  }
  return { real: await keptWarm(real), demo: demo && (await keptWarm(demo)) };
}

export async function serveCommand(options: ServeOptions): Promise<void> {
  const settings = readSettings();
  // Tried now, so that a busy port is not found out only after a long first start.
  await (await listen(undefined, settings)).close();
  const [{ real, demo }] = await Promise.all([openDatasets(settings, options), options.build?.()]);

  const api = demo ? demoUntilFirstImport(demo, real) : createApi(real, real);
  const server = await listen(createApp(real, api, options.site ? createSite() : undefined), settings);
  const stopJobs = startJobs(real);
  const stopDemoJobs = demo && startJobs(demo, [demoJob, trainingJob]);
  if (real.embedded) await announceServer(settings, server.url);

  const { token, createdIn } = obtainAdminToken(settings);
  if (createdIn) console.log(`Operator token, shown once and kept in ${createdIn}: ${token}`);
  if (demo) console.log('Serving demo data until the first import.');
  console.log(`Ready at ${server.url}${options.site ? ' (the console is at /console)' : ''}`);

  await new Promise((resolve) => {
    process.once('SIGINT', resolve).on('SIGTERM', resolve);
    options.until?.(server.url).then(resolve);
  });
  await server.close();
  await Promise.all([stopJobs().then(real.close), stopDemoJobs?.().then(demo?.close)]);
}
