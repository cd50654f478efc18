import type { PgTable } from 'drizzle-orm/pg-core';
import type { KeyedRecords } from '../../repository/imports/keyedRecords';
import type { Importer } from './importer';
import type { TableLayout } from './tableLayout';

/** An importer whose rows are stored as they are read. */
export function keyedImporter<Table extends PgTable>(
  identity: Pick<Importer, 'kind' | 'topic'>,
  layout: TableLayout<NoInfer<Table['$inferInsert']>>,
  target: Omit<KeyedRecords<Table>, 'rows'>,
): Importer {
  return {
    ...identity,
    fit: layout.fit,
    async load(source, run) {
      const rows = await layout.read(source, run, (row) => row);
      return (tx) => run.save(tx, { ...target, rows });
    },
  };
}
