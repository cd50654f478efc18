import { vacuumTables } from '../../repository/upkeep';
import type { Capability } from '../capability';
import { refreshFigures } from '../figures/refreshFigures';
import type { Services } from '../services';
import { removeAbandonedUploads } from './importStream';
import { discardUnfinishedImports, IMPORT_LOCK } from './runImport';

async function finishInterruptedWork(services: Services): Promise<void> {
  await services.withLock(IMPORT_LOCK, () => discardUnfinishedImports(services));
  await refreshFigures(services);
  await removeAbandonedUploads(services);
}

export const importsCapability: Capability = {
  jobs: [
    { name: 'finish-interrupted-work', schedule: '17 * * * *', atStart: true, run: finishInterruptedWork },
    {
      name: 'vacuum',
      schedule: '50 3 * * *',
      run: async ({ db, embedded }) => (embedded ? vacuumTables(db) : undefined),
    },
  ],
};
