import { sql } from 'drizzle-orm';
import type { Book } from '../../domain/deals/book';
import type { CoverageGap, CoveredMonth } from '../../domain/deals/coverage';
import type { Db } from '../../infrastructure/database/database';
import { columnList, inBatches, rowsAs, upsertAll } from '../bulk';
import { coverage } from '../schema/deals';
import { coverageGaps } from '../schema/ledger';
import { inBook } from './filters';

const KEY: (keyof CoveredMonth)[] = ['districtCode', 'type', 'kind', 'month'];

export const readBookCoverage = (db: Db, book: Book): Promise<CoveredMonth[]> =>
  db.select().from(coverage).where(inBook(coverage, book));

export const readCoverageGaps = (db: Db): Promise<CoverageGap[]> => db.select().from(coverageGaps);

export const saveCoverage = (tx: Db, months: CoveredMonth[]): Promise<void> =>
  upsertAll(tx, coverage, KEY, months);

export async function deleteCoverage(tx: Db, months: CoveredMonth[]): Promise<void> {
  for (const batch of inBatches(months)) {
    await tx
      .delete(coverage)
      .where(sql`(${columnList(KEY)}) in (select ${columnList(KEY)} from ${rowsAs(coverage, KEY, batch)})`);
  }
}
