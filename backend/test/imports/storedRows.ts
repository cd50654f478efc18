import { sql } from 'drizzle-orm';

/** These also hold drafts and replaced versions, which any import may clear away. `deals` shows what counts. */
const WORKING_TABLES = ['ledger', 'book_sightings', 'deal_sheets', 'deal_versions'];

/** For each table, a mark that changes with any of its rows. The audit log is left out, as it notes refusals. */
export async function storedRows({ services: { db } }) {
  const { rows: tables } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const marks = tables
    .map(({ tablename }) => tablename)
    .filter((name) => !WORKING_TABLES.includes(name) && name !== 'audit_entries')
    .map((name) => `select '${name}' as name, count(*), sum(xmin::text::bigint) from ${name}`);
  const deals = `select 'deals', count(*), sum(hashtext(deals::text)) from deals`;
  return (await db.execute(sql.raw(`${[...marks, deals].join(' union all ')} order by 1`))).rows;
}
