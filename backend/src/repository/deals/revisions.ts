import { and, eq, exists, gt, gte, inArray, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../infrastructure/database/database';
import { isAnyOf } from '../bulk';
import { dealVersions } from '../schema/deals';
import { bookSightings, complexLists, dealStatements, ledger } from '../schema/ledger';
import { deleteUnusedSheets } from './statements';

const ROWS_PER_STEP = 5000;

const isOpen = (revision: number) => and(eq(ledger.draft, revision), not(ledger.tidy));

/** It takes a lost import lock, as when the database restarts, for another writer to have come in. */
function assertStillOpen(rows: unknown[]): void {
  if (rows.length === 0) throw new Error('Another process took over the import');
}

async function deleteVersions(db: Db, condition: SQL): Promise<void> {
  const some = sql`ctid = any(array(select ctid from ${dealVersions} where ${condition} limit ${ROWS_PER_STEP}))`;
  while ((await db.delete(dealVersions).where(some)).rowCount);
}

function restoreSomeVersions(db: Db, draft: number): Promise<boolean> {
  return db.transaction(async (tx) => {
    const replaced = eq(dealVersions.until, draft);
    const some = tx.select({ id: dealVersions.id }).from(dealVersions).where(replaced).limit(ROWS_PER_STEP);
    const restored = await tx
      .update(dealVersions)
      .set({ until: null })
      .where(and(inArray(dealVersions.id, some), replaced))
      .returning({ id: dealVersions.id });
    const ids = restored.map(({ id }) => id);
    await tx.delete(dealVersions).where(and(isAnyOf(dealVersions.id, ids), eq(dealVersions.since, draft)));
    return ids.length > 0;
  });
}

async function discardDraft(db: Db, { draft, nextDealId }: typeof ledger.$inferSelect): Promise<void> {
  await deleteVersions(db, gte(dealVersions.id, nextDealId));
  while (await restoreSomeVersions(db, draft));
  for (const table of [bookSightings, complexLists, dealStatements])
    await db.delete(table).where(eq(table.revision, draft));
  await deleteUnusedSheets(db);
}

async function deleteReplaced(db: Db): Promise<void> {
  await deleteVersions(db, isNotNull(dealVersions.until));
  const { districtCode, market, revision } = bookSightings;
  const newer = alias(bookSightings, 'newer');
  const sameBook = and(eq(newer.districtCode, districtCode), eq(newer.market, market));
  await db.delete(bookSightings).where(
    exists(
      db
        .select()
        .from(newer)
        .where(and(sameBook, gt(newer.revision, revision))),
    ),
  );
}

/** Deletes the rows that no reader sees. Call it under the import lock. It can be cut short and run again. */
export async function tidyLedger(db: Db): Promise<void> {
  // A writer that lost the import lock may still be publishing.
  const [state] = await db.select().from(ledger).for('update');
  if (!state || state.tidy) return;
  await (state.draft === state.published ? deleteReplaced(db) : discardDraft(db, state));
  await db.update(ledger).set({ tidy: true });
}

export async function openRevision(db: Db): Promise<{ draft: number; nextDealId: number }> {
  await tidyLedger(db);
  const [state] = await db
    .insert(ledger)
    .values({ draft: 1, tidy: false })
    .onConflictDoUpdate({ target: ledger.id, set: { draft: sql`${ledger.draft} + 1`, tidy: false } })
    .returning();
  return state!;
}

/** One short step of a revision. It need not wait for the disk, as publishing does that for all steps. */
export function writeUnseen(db: Db, revision: number, write: (tx: Db) => Promise<unknown>): Promise<void> {
  return db.transaction(async (tx) => {
    const unsynced = sql`set_config('synchronous_commit', 'off', true)`;
    assertStillOpen(await tx.select({ unsynced }).from(ledger).where(isOpen(revision)));
    await write(tx);
  });
}

export async function publishRevision(tx: Db, revision: number, nextDealId: number): Promise<void> {
  assertStillOpen(
    await tx.update(ledger).set({ published: revision, nextDealId }).where(isOpen(revision)).returning(),
  );
}
