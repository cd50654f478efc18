import { obtainAdminToken } from '../../infrastructure/adminToken';
import { readSettings } from '../../infrastructure/settings';
import { startJobs } from '../../usecase/jobs/scheduler';
import { openServices } from '../../usecase/services';
import { createApi } from '../http/api';
import { createApp } from '../http/app';
import { listen } from '../http/listen';
import { createSite } from '../http/site';
import { announceServer } from './runningServer';

export async function serveCommand({ site }: { site?: boolean }): Promise<void> {
  const settings = readSettings();
  const real = await openServices(settings);
  const server = await listen(
    createApp(real, createApi(real, real), site ? createSite() : undefined),
    settings,
  );
  const stopJobs = startJobs(real);
  if (real.embedded) await announceServer(settings, server.url);

  const { token, createdIn } = obtainAdminToken(settings);
  if (createdIn) console.log(`Operator token, shown once and kept in ${createdIn}: ${token}`);
  console.log(`Ready at ${server.url}`);

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await server.close();
  await stopJobs();
  await real.close();
}
