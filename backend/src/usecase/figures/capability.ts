import { setTimeout as sleep } from 'node:timers/promises';
import { DATA_TOPICS } from '@apt/contract/vocabulary';
import { hasPendingChanges } from '../../repository/system';
import type { Capability } from '../capability';
import { IMPORT_LOCK } from '../imports/runImport';
import type { Services } from '../services';
import { refreshFigures } from './refreshFigures';

const QUIET_MS = 5000;

/** For a writer that was killed or lost the database. A run of imports that is still going is left to refresh itself. */
async function refreshAbandonedChanges(services: Services, stopping: AbortSignal): Promise<void> {
  const { db, versions } = services;
  if (!(await hasPendingChanges(db))) return;
  const before = await versions.of(DATA_TOPICS);
  await sleep(QUIET_MS, undefined, { signal: stopping });
  await services.withLock(IMPORT_LOCK, async () => versions.recheck());
  if ((await versions.of(DATA_TOPICS)) === before) await refreshFigures(services);
}

export const figuresCapability: Capability = {
  jobs: [{ name: 'refresh-abandoned-changes', schedule: '*/20 * * * * *', run: refreshAbandonedChanges }],
};
