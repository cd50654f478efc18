import type { Sighting } from '../../../domain/complexes/sighting';
import type { Book } from '../../../domain/deals/book';
import type { Statement } from '../../../domain/deals/statement';
import { readCorrections, type FiledCorrection } from '../../../repository/deals/corrections';
import { readBookProperties, type StoredProperty } from '../../../repository/deals/properties';
import { readSightings } from '../../../repository/deals/sightings';
import { readStatements } from '../../../repository/deals/statements';
import type { Revision } from './revision';

/** A book as it stood before the revision. */
export interface OpenBook {
  revision: Revision;
  book: Book;
  sightings: Sighting[];
  sightingsJson: string;
  statements: Statement[];
  corrections: FiledCorrection[];
  properties: Map<number, StoredProperty>;
}

export async function openBook(revision: Revision, book: Book): Promise<OpenBook> {
  const { db } = revision.services;
  const sightingsJson = await readSightings(db, book);
  return {
    revision,
    book,
    sightings: JSON.parse(sightingsJson) as Sighting[],
    sightingsJson,
    statements: await readStatements(db, book),
    corrections: revision.hasCorrections ? await readCorrections(db, book) : [],
    properties: new Map((await readBookProperties(db, book)).map((property) => [property.id, property])),
  };
}
