import { signUp } from '@apt/contract/api/accounts';
import { DAY_MS } from '@apt/contract/dates';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { featureRoutes } from '../../src/delivery/http/routes/all';
import { serverForSuite } from '../support/testServer';
import { newCredentials, newUser } from '../support/users';

const server = serverForSuite();
const rowsOf = async (table) => (await server.services.db.execute(sql.raw(`table ${table}`))).rows;
beforeEach(() => server.setNow(Date.now()));

it('signs in whatever the letter case and stray spaces of the email', async () => {
  const created = await server.post('/auth/signup', {
    email: ' Min.Ji@Example.com',
    password: 'a long password',
  });
  expect(signUp.response.parse(created.body).user.email).toBe('min.ji@example.com');

  const again = { email: 'MIN.JI @example. com\u00a0', password: 'a long password' };
  expect((await server.post('/auth/signin', again)).body.user).toEqual(created.body.user);
  expect(await server.post('/auth/signup', again)).toMatchObject({
    status: 409,
    body: { error: { code: 'email_taken' } },
  });
});

it('makes one account of two sign-ups sent together', async () => {
  const credentials = newCredentials();
  const replies = await Promise.all([1, 2].map(() => server.post('/auth/signup', credentials)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('takes a Korean password however the keyboard composed it', async () => {
  const { email } = newCredentials();
  const password = '우리집은어디일까요';
  await server.post('/auth/signup', { email, password });
  expect((await server.post('/auth/signin', { email, password: password.normalize('NFD') })).status).toBe(
    200,
  );
});

it('answers a wrong password and an unknown email alike', async () => {
  const { credentials } = await newUser(server);
  const wrong = await server.post('/auth/signin', { ...credentials, password: 'not the password' });
  const unknown = await server.post('/auth/signin', newCredentials());
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
});

it.each([
  [{ email: 'no-at-sign', password: 'a long password' }, /^email/],
  [{ email: 'a@localhost', password: 'a long password' }, /^email/],
  [{ email: 'a\0@example.com', password: 'a long password' }, /^email/],
  [{ email: 'a@example.com', password: 'short' }, /^password/],
  [{ email: 'a@example.com', password: 'x'.repeat(201) }, /^password/],
])('names the field that makes a sign-up bad: %j', async (body, field) => {
  const { status, body: reply } = await server.post('/auth/signup', body);
  expect([status, reply.error.message]).toEqual([400, expect.stringMatching(field)]);
});

it('stores neither the password nor the token', async () => {
  const { credentials, session } = await newUser(server);
  const stored = JSON.stringify([await rowsOf('users'), await rowsOf('sessions')]);
  expect(stored).toContain('scrypt$');
  expect(stored).not.toContain(credentials.password);
  expect(stored).not.toContain(session.token);
});

it('revokes only the session that signs out', async () => {
  const phone = await newUser(server);
  const tablet = server.as((await server.post('/auth/signin', phone.credentials)).body.token);
  expect((await phone.post('/auth/signout')).status).toBe(204);
  expect((await phone.get('/watches')).status).toBe(401);
  expect((await tablet.get('/watches')).status).toBe(200);
});

it('ends a session after 90 days, and then forgets it', async () => {
  const user = await newUser(server);
  server.setNow(Date.now() + 89 * DAY_MS);
  expect((await user.get('/watches')).status).toBe(200);
  server.setNow(Date.now() + 91 * DAY_MS);
  expect((await user.get('/watches')).status).toBe(401);
  await server.runJob('forget-expired-sessions');
  expect([await rowsOf('sessions'), await rowsOf('attempt_counts')]).toEqual([[], []]);
});

it('keeps guests from every guarded call, and users and the operator from each other’s', async () => {
  const outsiders = { user: server.asOperator(), operator: await newUser(server) };
  for (const { method, path, access } of featureRoutes.map(({ endpoint }) => endpoint)) {
    if (path.startsWith('/admin/')) expect(access, path).toBe('operator');
    if (access === 'public') continue;
    for (const caller of [server, outsiders[access]])
      expect((await caller.send(method.toUpperCase(), path.replace(/:\w+/g, '1'))).status, path).toBe(401);
  }
});

it('passes messages to the operator as typed, and deletes a user’s with the account', async () => {
  const user = await newUser(server);
  const texts = async () =>
    (await server.asOperator().get('/admin/messages')).body.items.map(({ text }) => text);
  await server.post('/messages', { email: 'guest@example.com', text: '<b>문의</b>\n"둘째 줄"' });
  await user.post('/messages', { email: user.credentials.email, text: 'From a user' });
  expect(await texts()).toEqual(['From a user', '<b>문의</b>\n"둘째 줄"']);
  await user.delete('/account');
  expect(await texts()).toEqual(['<b>문의</b>\n"둘째 줄"']);
});
