import { group, groups } from 'd3-array';
import { NO_EVIDENCE, witness, type Sighting } from '../../../domain/complexes/sighting';
import { appearancesIn } from '../../../domain/deals/sheet';
import type { Statement } from '../../../domain/deals/statement';
import { Refusal } from '../../../domain/refusal';
import { followedAmong } from '../../../repository/accounts/followedProperties';
import { readComplexLists } from '../../../repository/deals/sightings';
import { deleteTestimony, listBooksOfImport, readSheets } from '../../../repository/deals/statements';
import type { Publish } from '../../imports/importer';
import type { Services } from '../../services';
import { lastSettledDay } from '../forgetOverruled';
import { witnessList } from './enterComplexes';
import { openBook, type OpenBook } from './openBook';
import { reviseBook } from './reviseBook';
import { Revision } from './revision';

/** Hears every other import again. A sighting that none has is dropped, unless a correction or a user's record rests on it. */
async function sightingsWithout(
  importId: number,
  before: OpenBook,
  statements: Statement[],
): Promise<Sighting[]> {
  const { db } = before.revision.services;
  let sightings = before.sightings.map((sighting) => ({ ...sighting, ...NO_EVIDENCE }));
  for (const list of await readComplexLists(db, before.book)) {
    if (list.importId !== importId) sightings = witnessList(sightings, list);
  }
  const withRows = statements.filter(({ digest }) => digest);
  for (const ofImport of group(withRows, (statement) => statement.importId).values()) {
    const sheets = await readSheets(
      db,
      ofImport.map(({ digest }) => digest!),
    );
    const pages = ofImport.map(({ month, digest }) => ({ month, sheet: sheets.get(digest!)! }));
    sightings = witness(sightings, ofImport[0]!.asOf, appearancesIn(pages));
  }
  const corrected = new Set(before.corrections.map(({ sightingId }) => sightingId));
  const stands = ({ id, asOf }: Sighting) => asOf || corrected.has(id);
  const vanishing = groups(sightings, ({ propertyId }) => propertyId).flatMap(([id, own]) =>
    own.some(stands) ? [] : id,
  );
  const followed = await followedAmong(db, vanishing);
  return sightings.filter((sighting) => stands(sighting) || followed.has(sighting.propertyId));
}

/** Leaves properties, deals and coverage as they would be had the import never been made. Needs the import lock. */
export async function retractImport(services: Services, importId: number): Promise<Publish> {
  const books = await listBooksOfImport(services.db, importId);
  if (books.length === 0) return async () => [];

  const revision = await Revision.open(services);
  await revision.forEachBook(books, async (book) => {
    const before = await openBook(revision, book);
    const own = before.statements.find((statement) => statement.importId === importId);
    if (own?.dating === 'sync' && own.asOf <= lastSettledDay(services))
      throw new Refusal('conflict', 'A sync of a month ago or more can no longer be undone');
    const statements = before.statements.filter((statement) => statement.importId !== importId);
    await reviseBook(before, { statements, sightings: await sightingsWithout(importId, before, statements) });
  });
  return async (tx) => {
    await deleteTestimony(tx, importId);
    return revision.publish(tx);
  };
}
