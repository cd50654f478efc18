import { describe, expect, it } from 'vitest';
import { ADMIN_TOKEN } from '../support/scratchState';
import { serverForSuite } from '../support/testServer';
import { newCredentials, newUser } from '../support/users';
import { spendAttempt } from '../../src/usecase/accounts/attemptLimits';

/** A call that a proxy says came from `address`. */
const callFrom = (server, address, path, { body, token } = {}) =>
  fetch(`${server.url}/api/v1${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      'x-forwarded-for': address,
      'content-type': 'application/json',
      authorization: `Bearer ${token ?? ''}`,
    },
    body: JSON.stringify(body),
  });

async function statusCounts(times, call) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, index) => call(index))))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

describe('behind a proxy', () => {
  const server = serverForSuite({ TRUST_PROXY: '1' });
  const signInFrom = (address, body) => callFrom(server, address, '/auth/signin', { body });

  it('stops guesses at one account, without locking out its owner or the neighbours', async () => {
    const [{ credentials }, neighbour] = [await newUser(server), await newUser(server)];
    const guess = () => signInFrom('192.0.2.1', { ...credentials, password: 'a guess' });
    expect(await statusCounts(14, guess)).toEqual({ 401: 10, 429: 4 });

    const blocked = await signInFrom('192.0.2.1', credentials);
    expect((await blocked.json()).error.code).toBe('too_many_attempts');
    expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(600);
    expect((await signInFrom('192.0.2.1', neighbour.credentials)).status).toBe(200);
    expect((await signInFrom('192.0.2.2', credentials)).status).toBe(200);

    server.setNow(Date.now() + 16 * 60_000);
    expect((await signInFrom('192.0.2.1', credentials)).status).toBe(200);
  });

  it('does not count sign-ins that succeed', async () => {
    const { credentials } = await newUser(server);
    for (let turn = 0; turn < 11; turn++)
      expect((await signInFrom('192.0.2.3', credentials)).status).toBe(200);
  });

  it('limits sign-ups from one address', async () => {
    for (let turn = 1; turn < 300; turn++)
      await spendAttempt(server.services, ['signUpByAddress', '192.0.2.4']);
    const signUp = () => callFrom(server, '192.0.2.4', '/auth/signup', { body: newCredentials() });
    expect(await statusCounts(3, signUp)).toEqual({ 201: 1, 429: 2 });
  });

  it('stops guesses at the operator token, even a right one', async () => {
    const read = (address, token) => callFrom(server, address, '/admin/messages', { token });
    expect(await statusCounts(103, () => read('192.0.2.5', 'a guess'))).toEqual({ 401: 100, 429: 3 });
    expect((await read('192.0.2.5', ADMIN_TOKEN)).status).toBe(429);
    expect((await read('192.0.2.6', ADMIN_TOKEN)).status).toBe(200);
  });

  it('limits messages, counting an IPv6 subnet as one address', async () => {
    const body = { email: 'writer@example.com', text: 'Hello' };
    const write = (index) => callFrom(server, `2001:db8::${index + 1}`, '/messages', { body });
    expect(await statusCounts(7, write)).toEqual({ 204: 5, 429: 2 });
  });
});

describe('with no proxy', () => {
  const server = serverForSuite({ REQUESTS_PER_SECOND: '2' });

  it('refuses requests past the set rate, whatever address they claim', async () => {
    expect(await statusCounts(25, (index) => callFrom(server, `192.0.2.${index}`, '/health'))).toEqual({
      200: 20,
      429: 5,
    });
    const { headers, body } = await server.get('/health');
    expect([headers.get('retry-after'), body.error.code]).toEqual(['10', 'too_many']);
  });
});
