import { hash, timingSafeEqual } from 'node:crypto';
import { Refusal } from '../../domain/refusal';
import { obtainAdminToken } from '../../infrastructure/adminToken';
import type { Services } from '../services';
import { refuseIfSpent, spendAttempt, type Allowance } from './attemptLimits';

const digest = (token: string): Buffer => hash('sha256', token, 'buffer');

export async function requireOperator(services: Services, token: string, address: string): Promise<void> {
  const guesses: Allowance = ['operatorByAddress', address];
  // Past the limit the right token is refused too, or guessing could simply go on.
  if (timingSafeEqual(digest(token), digest(obtainAdminToken(services.settings).token)))
    return refuseIfSpent(services, guesses);
  if (token) await spendAttempt(services, guesses);
  throw new Refusal('unauthenticated', 'Send ADMIN_TOKEN as a bearer token');
}
