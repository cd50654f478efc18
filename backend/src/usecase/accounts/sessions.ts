import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@apt/contract/api/accounts';
import { DAY_MS } from '@apt/contract/dates';
import { Refusal } from '../../domain/refusal';
import type { Db } from '../../infrastructure/database/database';
import {
  deleteSession,
  findLiveSession,
  insertSession,
  type SignedIn,
} from '../../repository/accounts/sessions';
import { lockUser, type UserRecord } from '../../repository/accounts/users';
import type { Services } from '../services';

export type { SignedIn };

const SESSION_MS = 90 * DAY_MS;

const hashOf = (token: string): string => hash('sha256', token, 'base64url');

export const signInNeeded = (): Refusal => new Refusal('unauthenticated', 'Sign in to continue');

/** A user's writes take turns, so their limits hold under concurrent requests to any server. */
export const writeAsUser = <Result>(
  { db }: Services,
  userId: number,
  write: (tx: Db) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async (tx) => {
    if (!(await lockUser(tx, userId))) throw signInNeeded();
    return write(tx);
  });

export async function openSession(
  services: Services,
  { id, email, createdAt }: UserRecord,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(services.now().getTime() + SESSION_MS);
  await writeAsUser(services, id, (tx) =>
    insertSession(tx, { userId: id, tokenHash: hashOf(token), expiresAt }),
  );
  return { token, user: { id: String(id), email, createdAt: createdAt.toISOString() } };
}

export const findSession = async (services: Services, token: string): Promise<SignedIn | undefined> =>
  token ? findLiveSession(services.db, hashOf(token), services.now()) : undefined;

export async function requireSession(services: Services, token: string): Promise<SignedIn> {
  const session = await findSession(services, token);
  if (!session) throw signInNeeded();
  return session;
}

export const revokeSession = ({ db }: Services, sessionId: number): Promise<void> =>
  deleteSession(db, sessionId);
