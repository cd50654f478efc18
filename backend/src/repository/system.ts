import { lt, sql } from 'drizzle-orm';
import type { DataTopic } from '@apt/contract/vocabulary';
import type { Change } from '../domain/changes';
import type { Db } from '../infrastructure/database/database';
import { insertAll, isAnyOf } from './bulk';
import { dataVersions, jobRuns, pendingRefreshes } from './schema/system';

export async function bumpDataVersions(db: Db, changes: Change[]): Promise<void> {
  // A fixed order keeps two writers from deadlocking.
  const topics = [...new Set(changes.map(({ topic }) => topic))].sort();
  if (topics.length === 0) return;
  await db
    .insert(dataVersions)
    .values(topics.map((topic) => ({ topic })))
    .onConflictDoUpdate({ target: dataVersions.topic, set: { version: sql`${dataVersions.version} + 1` } });
}

export async function readDataVersions(db: Db): Promise<Map<DataTopic, number>> {
  const rows = await db.select().from(dataVersions);
  return new Map(rows.map(({ topic, version }) => [topic, version]));
}

/** Call it in the transaction that makes the changes, and `refreshFigures` after it. */
export async function noteChanges(tx: Db, changes: Change[]): Promise<void> {
  await insertAll(tx, pendingRefreshes, changes);
  await bumpDataVersions(tx, changes);
}

export const readPendingChanges = (db: Db): Promise<(Change & { id: number })[]> =>
  db.select().from(pendingRefreshes);

export const hasPendingChanges = async (db: Db): Promise<boolean> =>
  (await db.select().from(pendingRefreshes).limit(1)).length > 0;

export async function clearPendingChanges(db: Db, ids: number[]): Promise<void> {
  await db.delete(pendingRefreshes).where(isAnyOf(pendingRefreshes.id, ids));
}

/** True for just one of the servers that ask for the same run. */
export async function claimJobRun(db: Db, name: string, dueAt: Date): Promise<boolean> {
  const claimed = await db
    .insert(jobRuns)
    .values({ name, dueAt })
    .onConflictDoUpdate({ target: jobRuns.name, set: { dueAt }, setWhere: lt(jobRuns.dueAt, dueAt) })
    .returning();
  return claimed.length > 0;
}

export async function pingDatabase(db: Db): Promise<void> {
  await db.execute(sql`select`);
}
