import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { attemptCounts } from '../schema/accounts';

export type AttemptCount = typeof attemptCounts.$inferSelect;

/** One statement, so that concurrent attempts on any server each get their own number. */
export async function countAttempts(db: Db, added: AttemptCount, now: Date): Promise<AttemptCount> {
  const lapsed = lte(attemptCounts.resetsAt, now);
  const [count] = await db
    .insert(attemptCounts)
    .values(added)
    .onConflictDoUpdate({
      target: attemptCounts.key,
      set: {
        attempts: sql`excluded.attempts + case when ${lapsed} then 0 else ${attemptCounts.attempts} end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${attemptCounts.resetsAt} end`,
      },
    })
    .returning();
  return count!;
}

export async function uncountAttempts(db: Db, keys: string[]): Promise<void> {
  // A row at a time, so that two sign-ins that share counts cannot deadlock.
  for (const key of keys) {
    await db
      .update(attemptCounts)
      .set({ attempts: sql`${attemptCounts.attempts} - 1` })
      .where(and(eq(attemptCounts.key, key), gt(attemptCounts.attempts, 0)));
  }
}

export async function findAttemptCount(db: Db, key: string, now: Date): Promise<AttemptCount | undefined> {
  const [count] = await db
    .select()
    .from(attemptCounts)
    .where(and(eq(attemptCounts.key, key), gt(attemptCounts.resetsAt, now)));
  return count;
}

export async function deleteLapsedAttempts(db: Db, now: Date): Promise<void> {
  await db.delete(attemptCounts).where(lte(attemptCounts.resetsAt, now));
}
