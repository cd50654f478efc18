import { and, eq, exists, getTableColumns, gt, lte, notExists } from 'drizzle-orm';
import { alias, union } from 'drizzle-orm/pg-core';
import type { Book } from '../../domain/deals/book';
import type { Sheet } from '../../domain/deals/sheet';
import type { Statement } from '../../domain/deals/statement';
import { copyLine } from '../../infrastructure/database/copy';
import type { Db } from '../../infrastructure/database/database';
import { isAnyOf } from '../bulk';
import { complexLists, dealSheets, dealStatements } from '../schema/ledger';
import type { DraftRows } from './draftRows';
import { inBook } from './filters';

export function readStatements(db: Db, book: Book): Promise<Statement[]> {
  const { districtCode, market, revision, ...fields } = getTableColumns(dealStatements);
  return db.select(fields).from(dealStatements).where(inBook(dealStatements, book));
}

export const statementRow = (
  { districtCode, market }: Book,
  revision: number,
  { importId, asOf, trade, month, dating, days, overrules, digest }: Statement,
): DraftRows => ({
  target:
    'deal_statements (district_code, market, revision, import_id, as_of, trade, month, dating, days, overrules, digest)',
  lines: copyLine([
    districtCode,
    market,
    revision,
    importId,
    asOf,
    trade,
    month,
    dating,
    days,
    overrules,
    digest,
  ]),
});

export const sheetRow = (digest: string, json: string): DraftRows => ({
  target: 'deal_sheets (digest, rows)',
  lines: copyLine([digest, json]),
});

export async function readSheets(db: Db, digests: string[]): Promise<Map<string, Sheet>> {
  const stored =
    digests.length > 0 ? await db.select().from(dealSheets).where(isAnyOf(dealSheets.digest, digests)) : [];
  return new Map(stored.map(({ digest, rows }) => [digest, JSON.parse(rows) as Sheet]));
}

export async function deleteUnusedSheets(db: Db): Promise<void> {
  const users = db.select().from(dealStatements).where(eq(dealStatements.digest, dealSheets.digest));
  await db.delete(dealSheets).where(notExists(users));
}

/** Deletes what syncs said of each page before the last full reading made by `settledBy`. */
export async function deleteOverruledSyncs(db: Db, book: Book, settledBy: string): Promise<void> {
  const { trade, month, importId, dating } = dealStatements;
  const later = alias(dealStatements, 'later');
  const overruling = and(
    inBook(later, book),
    eq(later.trade, trade),
    eq(later.month, month),
    gt(later.importId, importId),
    eq(later.dating, 'sync'),
    eq(later.overrules, true),
    lte(later.asOf, settledBy),
  );
  await db
    .delete(dealStatements)
    .where(
      and(
        inBook(dealStatements, book),
        eq(dating, 'sync'),
        exists(db.select().from(later).where(overruling)),
      ),
    );
}

export const listBooksWithStatements = (db: Db): Promise<Book[]> =>
  db
    .selectDistinct({ districtCode: dealStatements.districtCode, market: dealStatements.market })
    .from(dealStatements);

export function listBooksOfImport(db: Db, importId: number): Promise<Book[]> {
  const booksIn = (table: typeof dealStatements | typeof complexLists) =>
    db
      .select({ districtCode: table.districtCode, market: table.market })
      .from(table)
      .where(eq(table.importId, importId));
  return union(booksIn(dealStatements), booksIn(complexLists));
}

export async function deleteTestimony(tx: Db, importId: number): Promise<void> {
  for (const table of [dealStatements, complexLists])
    await tx.delete(table).where(eq(table.importId, importId));
  await deleteUnusedSheets(tx);
}
