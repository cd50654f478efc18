import { desc, eq, getTableName, max, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../../infrastructure/database/database';
import { columnList, fieldsOf, inBatches, rowsAs } from '../bulk';
import { recordChanges } from '../schema/imports';

export interface KeyedRecords<Table extends PgTable> {
  table: Table;
  /** Fields that are never null, and have a unique index together. */
  key: (keyof Table['$inferInsert'] & string)[];
  rows: Table['$inferInsert'][];
}

export interface SavedCounts {
  added: number;
  updated: number;
  unchanged: number;
}

const asJson = (fields: string[], qualifier: string): SQL =>
  sql`(select to_jsonb(picked) from (select ${columnList(fields, qualifier)}) picked)`;

/** Adds or updates rows by key, noting what they replace. Of rows with one key, the last stands. */
export async function upsertRecords<Table extends PgTable>(
  tx: Db,
  importId: number,
  { table, key, rows }: KeyedRecords<Table>,
): Promise<SavedCounts> {
  const distinct = new Map(rows.map((row) => [JSON.stringify(key.map((field) => row[field])), row]));
  const fields = fieldsOf(rows);
  const counts = { added: 0, updated: 0 };
  for (const batch of inBatches([...distinct.values()])) {
    const { rows: written } = await tx.execute<{ added: boolean }>(sql`
      with changed as (
        select ${columnList(fields, 'given.')}, ${asJson(key, 'given.')} as journal_key,
          case when row(${columnList(key, 'stored.')}) is not null then ${asJson(fields, 'stored.')} end as journal_before
        from ${rowsAs(table, fields, batch)} given
        left join ${table} stored on (${columnList(key, 'stored.')}) = (${columnList(key, 'given.')})
        where row(${columnList(fields, 'stored.')}) is distinct from row(${columnList(fields, 'given.')})
      ), saved as (
        insert into ${table} (${columnList(fields)}) select ${columnList(fields)} from changed
        on conflict (${columnList(key)}) do update set (${columnList(fields)}) = row(${columnList(fields, 'excluded.')})
      )
      insert into ${recordChanges} (import_id, table_name, key, before)
      select ${importId}, ${getTableName(table)}, journal_key, journal_before from changed
      returning before is null as added`);
    for (const { added } of written) counts[added ? 'added' : 'updated']++;
  }
  return { ...counts, unchanged: rows.length - counts.added - counts.updated };
}

/** A row that a later import changed again keeps that value, and the later import inherits what to restore. */
async function handOverToLaterImports(tx: Db, importId: number): Promise<void> {
  await tx.execute(sql`
    with superseded as (
      select distinct on (own.id) own.id, own.before, later.id as later_id
      from ${recordChanges} own
      join ${recordChanges} later on (later.table_name, later.key) = (own.table_name, own.key)
      where own.import_id = ${importId} and later.import_id > ${importId}
      order by own.id, later.id
    ), inherited as (
      update ${recordChanges} heir set before = superseded.before from superseded where heir.id = superseded.later_id
    )
    delete from ${recordChanges} where id in (select id from superseded)`);
}

/** True if there was anything to restore. */
export async function restoreRecords(tx: Db, importId: number): Promise<boolean> {
  await handOverToLaterImports(tx, importId);
  const ofImport = eq(recordChanges.importId, importId);
  const keyColumns = sql<string[]>`array(select jsonb_object_keys(record_changes.key))`;
  const valueColumns = sql<string[]>`array(select jsonb_object_keys(record_changes.before))`;
  const groups = await tx
    .select({ name: recordChanges.tableName, key: keyColumns, columns: valueColumns })
    .from(recordChanges)
    .where(ofImport)
    .groupBy(sql`1, 2, 3`)
    .orderBy(desc(max(recordChanges.id)));

  for (const { name, key, columns } of groups) {
    const table = sql.identifier(name);
    const journal = sql`${recordChanges},
      jsonb_populate_record(null::${table}, coalesce(${recordChanges.before}, ${recordChanges.key})) earlier
      where ${ofImport} and ${recordChanges.tableName} = ${name} and ${valueColumns} = ${sql.param(columns)}
        and (${columnList(key, 'stored.')}) = (${columnList(key, 'earlier.')})`;
    await tx.execute(
      columns.length === 0
        ? sql`delete from ${table} stored using ${journal}`
        : sql`update ${table} stored set (${columnList(columns)}) = row(${columnList(columns, 'earlier.')}) from ${journal}`,
    );
  }
  await tx.delete(recordChanges).where(ofImport);
  return groups.length > 0;
}
