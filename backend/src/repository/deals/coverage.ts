import { sql } from 'drizzle-orm';
import type { Book } from '../../domain/deals/book';
import type { CoverageGap, CoveredMonth } from '../../domain/deals/coverage';
import { copyInto, copyLine } from '../../infrastructure/database/copy';
import type { Db } from '../../infrastructure/database/database';
import { columnList, inBatches, rowsAs } from '../bulk';
import { coverage } from '../schema/deals';
import { coverageGaps } from '../schema/ledger';
import { inBook } from './filters';

const KEY: (keyof CoveredMonth)[] = ['districtCode', 'type', 'kind', 'month'];

export const readBookCoverage = (db: Db, book: Book): Promise<CoveredMonth[]> =>
  db.select().from(coverage).where(inBook(coverage, book));

export const readCoverageGaps = (db: Db): Promise<CoverageGap[]> => db.select().from(coverageGaps);

export async function insertCoverage(tx: Db, months: CoveredMonth[]): Promise<void> {
  const lines = months.map((one) => copyLine([one.districtCode, one.type, one.kind, one.month, one.state]));
  if (lines.length > 0)
    await copyInto(tx, 'coverage (district_code, type, kind, month, state)', lines.join(''));
}

export async function deleteCoverage(tx: Db, months: CoveredMonth[]): Promise<void> {
  for (const batch of inBatches(months)) {
    await tx
      .delete(coverage)
      .where(sql`(${columnList(KEY)}) in (select ${columnList(KEY)} from ${rowsAs(coverage, KEY, batch)})`);
  }
}
