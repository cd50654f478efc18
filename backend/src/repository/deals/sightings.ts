import { desc } from 'drizzle-orm';
import type { Book } from '../../domain/deals/book';
import { copyLine } from '../../infrastructure/database/copy';
import type { Db } from '../../infrastructure/database/database';
import { bookSightings, complexLists } from '../schema/ledger';
import type { DraftRows } from './draftRows';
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

export const sightingsRow = ({ districtCode, market }: Book, revision: number, json: string): DraftRows => ({
  target: 'book_sightings (district_code, market, revision, sightings)',
  lines: copyLine([districtCode, market, revision, json]),
});

export const readComplexLists = (db: Db, book: Book): Promise<ComplexList[]> =>
  db.select().from(complexLists).where(inBook(complexLists, book));

export const complexListRow = ({
  districtCode,
  market,
  importId,
  asOf,
  revision,
  sightingIds,
}: ComplexList): DraftRows => ({
  target: 'complex_lists (district_code, market, import_id, as_of, revision, sighting_ids)',
  lines: copyLine([districtCode, market, importId, asOf, revision, `{${sightingIds.join()}}`]),
});
