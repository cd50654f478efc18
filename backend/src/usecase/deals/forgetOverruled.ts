import { addDays, koreanDate } from '@apt/contract/dates';
import { tidyLedger } from '../../repository/deals/revisions';
import {
  deleteOverruledSyncs,
  deleteUnusedSheets,
  listBooksWithStatements,
} from '../../repository/deals/statements';
import { IMPORT_LOCK } from '../imports/runImport';
import type { Services } from '../services';

const DAYS_TO_UNDO_A_SYNC = 30;

/** What the syncs up to this day replaced is forgotten, so they can no longer be undone. */
export const lastSettledDay = (services: Services): string =>
  addDays(koreanDate(services.now()), -DAYS_TO_UNDO_A_SYNC);

/** The sync reads a month again every day. Were every reading kept, they would outgrow the deals. */
export function forgetOverruledSyncs(services: Services): Promise<void> {
  const { db } = services;
  const settledBy = lastSettledDay(services);
  return services.withLock(IMPORT_LOCK, async () => {
    await tidyLedger(db);
    for (const book of await listBooksWithStatements(db)) await deleteOverruledSyncs(db, book, settledBy);
    await deleteUnusedSheets(db);
  });
}
