import { found, Refusal } from '../../domain/refusal';
import { findImport, updateImport } from '../../repository/imports/importLog';
import { restoreRecords } from '../../repository/imports/keyedRecords';
import { noteChanges } from '../../repository/system';
import { retractImport } from '../deals/ledger/retractImport';
import { refreshFigures } from '../figures/refreshFigures';
import type { Services } from '../services';
import { importersOf } from './importer';
import { discardUnfinishedImports, IMPORT_LOCK } from './runImport';

export async function undoImport(services: Services, id: number): Promise<void> {
  await services.withLock(IMPORT_LOCK, async () => {
    await discardUnfinishedImports(services);
    const { kind, status } = found(await findImport(services.db, id), 'import');
    if (status === 'undone') throw new Refusal('conflict', 'This import has already been undone');
    const importer = found(
      importersOf(services).find((candidate) => candidate.kind === kind),
      'kind of import',
    );

    const retract = await retractImport(services, id);
    const takeBack = await importer.undo?.(services, id);
    await services.db.transaction(async (tx) => {
      await updateImport(tx, id, { status: 'undone' });
      const restored = (await restoreRecords(tx, id)) ? [{ topic: importer.topic }] : [];
      await noteChanges(tx, [...(takeBack ? await takeBack(tx) : restored), ...(await retract(tx))]);
    });
  });
  await refreshFigures(services);
}
