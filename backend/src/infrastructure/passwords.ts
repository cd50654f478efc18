import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import { Semaphore } from 'async-mutex';

// Stored with each hash, so that raising it later leaves old hashes readable.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

// Hashing shares Node's four threads with compression, which a rush of sign-ins must not starve.
const hashers = new Semaphore(2);
const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** Keyboards differ in whether they compose Hangul, so the password is normalised. */
const deriveKey = (password: string, salt: string, cost: ScryptOptions): Promise<Buffer> =>
  hashers.runExclusive(() => runScrypt(password.normalize('NFKC'), salt, KEY_BYTES, cost));

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await deriveKey(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

export async function passwordMatches(password: string, stored: string): Promise<boolean> {
  const [, N, r, p, salt = '', key = ''] = stored.split('$');
  const derived = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
