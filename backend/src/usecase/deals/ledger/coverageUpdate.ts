import type { Book } from '../../../domain/deals/book';
import { coverageOf, type CoverageGap, type CoveredMonth } from '../../../domain/deals/coverage';
import { Pairing } from '../../../domain/deals/pairing';
import type { Statement } from '../../../domain/deals/statement';
import type { Db } from '../../../infrastructure/database/database';
import { deleteCoverage, insertCoverage, readBookCoverage } from '../../../repository/deals/coverage';
import type { ChangeLog } from './changeLog';

export interface CoverageUpdate {
  outdated: CoveredMonth[];
  current: CoveredMonth[];
}

export async function planCoverage(
  db: Db,
  book: Book,
  statements: Statement[],
  gaps: CoverageGap[],
): Promise<CoverageUpdate> {
  const { left, right } = new Pairing(
    await readBookCoverage(db, book),
    coverageOf(book, statements, gaps),
  ).by(({ type, kind, month, state }) => `${type} ${kind} ${month} ${state}`);
  return { outdated: left, current: right };
}

export async function applyCoverage(tx: Db, updates: CoverageUpdate[], changes: ChangeLog): Promise<void> {
  const outdated = updates.flatMap((update) => update.outdated);
  const current = updates.flatMap((update) => update.current);
  await deleteCoverage(tx, outdated);
  await insertCoverage(tx, current);
  for (const covered of [...outdated, ...current]) changes.note('deals', covered, covered.month);
}
