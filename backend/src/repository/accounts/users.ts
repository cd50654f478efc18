import { eq } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { users } from '../schema/accounts';

export type UserRecord = typeof users.$inferSelect;

/** Undefined if the email is taken. */
export async function insertUser(db: Db, user: Omit<UserRecord, 'id'>): Promise<UserRecord | undefined> {
  const [inserted] = await db.insert(users).values(user).onConflictDoNothing().returning();
  return inserted;
}

export async function findUserByEmail(db: Db, email: string): Promise<UserRecord | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** False if the account is gone. The lock does not hold up the writing of alerts. */
export async function lockUser(tx: Db, id: number): Promise<boolean> {
  const locked = await tx.select({ id: users.id }).from(users).where(eq(users.id, id)).for('no key update');
  return locked.length > 0;
}

export async function deleteUser(db: Db, id: number): Promise<void> {
  await db.delete(users).where(eq(users.id, id));
}
