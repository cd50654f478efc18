import type { Db } from '../../../infrastructure/database/database';
import { noteChanges } from '../../../repository/system';
import { refreshFigures } from '../../figures/refreshFigures';
import { IMPORT_LOCK } from '../../imports/runImport';
import type { Services } from '../../services';
import { Revision } from './revision';

/** Runs in the transaction that publishes an edit, as an entry in the audit log must. */
export type Alongside<Result> = (tx: Db, result: Result) => Promise<unknown>;

/** The path of the data team's edits. It returns once figures are up to date. */
export async function reviseByHand<Result>(
  services: Services,
  edit: (revision: Revision) => Promise<Result>,
  alongside?: Alongside<Result>,
): Promise<Result> {
  const result = await services.withLock(IMPORT_LOCK, async () => {
    services.versions.recheck();
    const revision = await Revision.open(services);
    const edited = await edit(revision);
    await services.db.transaction(async (tx) => {
      await noteChanges(tx, await revision.publish(tx));
      await alongside?.(tx, edited);
    });
    return edited;
  });
  await refreshFigures(services);
  return result;
}
