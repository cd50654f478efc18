import { bumpDataVersions, clearPendingChanges, readPendingChanges } from '../../repository/system';
import type { Services } from '../services';

/** Brings every stored figure up to date with the changes noted so far. */
export async function refreshFigures(services: Services): Promise<void> {
  const { db, log, versions } = services;
  await services.withLock('refresh', async () => {
    const changes = await readPendingChanges(db);
    versions.recheck();
    if (changes.length === 0) return;

    for (const { refresh } of services.capabilities) {
      if (!refresh) continue;
      const began = performance.now();
      await refresh(services, changes);
      log.debug({ step: refresh.name, ms: Math.round(performance.now() - began) }, 'Refreshed');
    }
    await db.transaction(async (tx) => {
      await clearPendingChanges(
        tx,
        changes.map(({ id }) => id),
      );
      await bumpDataVersions(tx, changes);
    });
    versions.recheck();
  });
  await services.readers?.catchUp();
}
