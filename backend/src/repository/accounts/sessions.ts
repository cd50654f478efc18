import { and, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { sessions } from '../schema/accounts';

export interface SignedIn {
  userId: number;
  sessionId: number;
}

export async function insertSession(db: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function findLiveSession(db: Db, tokenHash: string, now: Date): Promise<SignedIn | undefined> {
  const [session] = await db
    .select({ userId: sessions.userId, sessionId: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
  return session;
}

/** Keeps the session from being deleted until the transaction ends. False if it is gone. */
export async function holdSession(tx: Db, id: number): Promise<boolean> {
  const held = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, id))
    .for('key share');
  return held.length > 0;
}

export async function deleteSession(db: Db, id: number): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteExpiredSessions(db: Db, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
