import { sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../infrastructure/database/database';

const ROWS_PER_STATEMENT = 5000;

export function* inBatches<T>(items: readonly T[], size = ROWS_PER_STATEMENT): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Like `inArray`, with one parameter however many the values. */
export const isAnyOf = (column: Column, values: readonly (string | number)[]): SQL =>
  sql`${column} = any(${sql.param(values)})`;

export function fieldsOf(rows: readonly object[]): string[] {
  const fields = new Set<string>();
  for (const row of rows) for (const field of Object.keys(row)) fields.add(field);
  return [...fields];
}

export const columnList = (fields: string[], qualifier = ''): SQL =>
  sql.join(
    fields.map((field) => sql`${sql.raw(qualifier)}${sql.identifier(toSnakeCase(field))}`),
    sql`, `,
  );

/** The rows as a relation. One JSON parameter is many times faster to build and plan than one for each value. */
export function rowsAs(table: PgTable, fields: string[], rows: readonly object[]): SQL {
  const columns = fields.map((field) => [field, toSnakeCase(field)] as const);
  const records = (rows as Record<string, unknown>[]).map((row) =>
    Object.fromEntries(columns.map(([field, column]) => [column, row[field]])),
  );
  return sql`json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}

/** Inserts any number of rows. A field that only some rows have is null in the others. */
export async function insertAll<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: SQL = sql``,
): Promise<void> {
  const fields = fieldsOf(rows);
  const columns = columnList(fields);
  for (const batch of inBatches(rows)) {
    await db.execute(
      sql`insert into ${table} (${columns}) select ${columns} from ${rowsAs(table, fields, batch)} ${onConflict}`,
    );
  }
}

/** As `insertAll`, replacing the rows that have the same key. */
export function upsertAll<Table extends PgTable>(
  db: Db,
  table: Table,
  key: (keyof Table['$inferInsert'] & string)[],
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const fields = fieldsOf(rows);
  const replace = sql`(${columnList(fields)}) = row(${columnList(fields, 'excluded.')})`;
  return insertAll(db, table, rows, sql`on conflict (${columnList(key)}) do update set ${replace}`);
}
