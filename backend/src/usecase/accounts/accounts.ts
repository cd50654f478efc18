import type { Credentials, Session } from '@apt/contract/api/accounts';
import { Refusal } from '../../domain/refusal';
import { hashPassword, passwordMatches } from '../../infrastructure/passwords';
import { deleteUser, findUserByEmail, insertUser } from '../../repository/accounts/users';
import type { Services } from '../services';
import { refundAttempt, spendAttempt, type Allowance } from './attemptLimits';
import { openSession } from './sessions';

export async function createAccount(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<Session> {
  await spendAttempt(services, ['signUpByAddress', address]);
  const passwordHash = await hashPassword(password);
  const user = await insertUser(services.db, { email, passwordHash, createdAt: services.now() });
  if (!user) throw new Refusal('conflict', 'This email already has an account', 'email_taken');
  return openSession(services, user);
}

export async function enterAccount(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<Session> {
  const allowances: Allowance[] = [
    ['signInByAddress', address],
    ['signInByEmailAndAddress', email, address],
    ['signInByEmail', email],
  ];
  // Counted first and refunded on success, so that guesses sent together cannot outrun the count.
  await spendAttempt(services, ...allowances);
  const user = await findUserByEmail(services.db, email);
  // An unknown email takes as long to refuse as a wrong password.
  if (!user) await hashPassword(password);
  if (!user || !(await passwordMatches(password, user.passwordHash)))
    throw new Refusal('unauthenticated', 'The email or password is wrong', 'wrong_credentials');
  await refundAttempt(services, ...allowances);
  return openSession(services, user);
}

export const eraseAccount = ({ db }: Services, userId: number): Promise<void> => deleteUser(db, userId);
