import { hash } from 'node:crypto';
import { TooManyAttempts } from '../../domain/refusal';
import {
  countAttempts,
  findAttemptCount,
  uncountAttempts,
  type AttemptCount,
} from '../../repository/accounts/attempts';
import type { Services } from '../services';

/** A carrier puts thousands of phones behind one address, so only limits that also name an email are tight. */
const ATTEMPT_LIMITS = {
  signInByAddress: 1000,
  signInByEmailAndAddress: 10,
  signInByEmail: 100,
  signUpByAddress: 300,
  operatorByAddress: 100,
  messageByAddress: 100,
  messageByEmailAndAddress: 5,
};
const WINDOW_MS = 15 * 60_000;

/** A limit, and whom it is counted against. */
export type Allowance = [limit: keyof typeof ATTEMPT_LIMITS, ...subject: string[]];

/** Hashed, so that the table lists no emails or addresses. */
export const countKeyOf = (parts: string[]): string => hash('sha256', parts.join(' '), 'base64url');

const refusalUntil = ({ resetsAt }: AttemptCount, now: Date) =>
  new TooManyAttempts(Math.ceil((resetsAt.getTime() - now.getTime()) / 1000));

/** Counts against each in turn and stops at the first that is spent, so one address cannot use up an email's. */
export async function spendAttempt(services: Services, ...allowances: Allowance[]): Promise<void> {
  const now = services.now();
  const resetsAt = new Date(now.getTime() + WINDOW_MS);
  for (const allowance of allowances) {
    const count = await countAttempts(
      services.db,
      { key: countKeyOf(allowance), attempts: 1, resetsAt },
      now,
    );
    if (count.attempts > ATTEMPT_LIMITS[allowance[0]]) throw refusalUntil(count, now);
  }
}

export const refundAttempt = ({ db }: Services, ...allowances: Allowance[]): Promise<void> =>
  uncountAttempts(db, allowances.map(countKeyOf));

export async function refuseIfSpent(services: Services, allowance: Allowance): Promise<void> {
  const now = services.now();
  const count = await findAttemptCount(services.db, countKeyOf(allowance), now);
  if (count && count.attempts >= ATTEMPT_LIMITS[allowance[0]]) throw refusalUntil(count, now);
}
