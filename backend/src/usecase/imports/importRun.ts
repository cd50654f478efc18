import type { PgTable } from 'drizzle-orm/pg-core';
import type { DataTopic } from '@apt/contract/vocabulary';
import type { Change } from '../../domain/changes';
import type { Db } from '../../infrastructure/database/database';
import { upsertRecords, type KeyedRecords } from '../../repository/imports/keyedRecords';
import type { Services } from '../services';
import { RowCounter } from './rowCounter';

/** One import while it runs. */
export class ImportRun extends RowCounter {
  constructor(
    readonly services: Services,
    readonly id: number,
    /** The file's name. */
    readonly name: string,
    readonly topic: DataTopic,
    /** Given by the operator. An importer that works it out from the file sets it. */
    public asOf: string | null,
  ) {
    super();
  }

  /** Adds or updates keyed rows so that they are counted and can be undone. */
  async save<Table extends PgTable>(tx: Db, records: KeyedRecords<Table>): Promise<Change[]> {
    const { added, updated, unchanged } = await upsertRecords(tx, this.id, records);
    this.tally.added += added;
    this.tally.updated += updated;
    this.tally.unchanged += unchanged;
    return added + updated > 0 ? [{ topic: this.topic }] : [];
  }
}
