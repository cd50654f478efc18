import type { PgTable } from 'drizzle-orm/pg-core';
import type { Description } from '../../domain/complexes/sighting';
import type { KeyedRecords } from '../../repository/imports/keyedRecords';
import { enterComplexes } from '../deals/ledger/enterComplexes';
import type { Publish } from './importer';
import type { ImportRun } from './importRun';

/** Saves records with the properties that they mention. Known ones are entered too, so the order of files is moot. */
export async function saveMentioning<Table extends PgTable>(
  run: ImportRun,
  mentions: Description[],
  records: KeyedRecords<Table>,
): Promise<Publish> {
  const { publish } = await enterComplexes(run, mentions);
  return async (tx) => [...(await publish(tx)), ...(await run.save(tx, records))];
}
