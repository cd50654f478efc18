import { desc } from 'drizzle-orm';
import type { Book } from '../../domain/deals/book';
import type { Db } from '../../infrastructure/database/database';
import { bookSightings, complexLists } from '../schema/ledger';
import { inBook } from './filters';

export type ComplexList = typeof complexLists.$inferSelect;

/** As JSON, so that the caller can tell whether there is anything to write back. */
export async function readSightings(db: Db, book: Book): Promise<string> {
  const [latest] = await db
    .select({ sightings: bookSightings.sightings })
    .from(bookSightings)
    .where(inBook(bookSightings, book))
    .orderBy(desc(bookSightings.revision))
    .limit(1);
  return latest?.sightings ?? '[]';
}

export async function insertSightings(tx: Db, row: typeof bookSightings.$inferInsert): Promise<void> {
  await tx.insert(bookSightings).values(row);
}

export const readComplexLists = (db: Db, book: Book): Promise<ComplexList[]> =>
  db.select().from(complexLists).where(inBook(complexLists, book));

export async function insertComplexList(tx: Db, list: ComplexList): Promise<void> {
  await tx.insert(complexLists).values(list);
}
