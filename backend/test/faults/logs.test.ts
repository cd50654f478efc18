import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../../src/infrastructure/settings';
import { openServices } from '../../src/usecase/services';
import { runCommand, spawnServer } from '../support/commands';
import { startLoopback } from '../support/loopback';
import { ADMIN_TOKEN, scratchState } from '../support/scratchState';

const SECRET = 'hush0hush0hush';

it('logs failures without a token, password or key', async () => {
  const state = await scratchState();
  // PostgreSQL's error for a broken rule quotes the whole row.
  const services = await openServices(readSettings(state.environment));
  await services.db.execute(
    sql`alter table users add check (email not like 'refused%'); alter table devices add check (false); alter table audit_entries add check (false)`,
  );
  await services.close();
  const outside = await startLoopback((request, response) =>
    response.writeHead(403).end(`No ${request.url}`),
  );
  const feed = `http://partner:${SECRET}@127.0.0.1:${outside.port}/feed?key=${SECRET}`;
  const server = await spawnServer({
    ...state.environment,
    LOG_LEVEL: 'debug',
    NEWS_FEEDS: feed,
    LISTING_FEEDS: feed,
    MOLIT_SERVICE_KEY: SECRET,
    MOLIT_BASE_URL: outside.url,
    APPLYHOME_BASE_URL: outside.url,
    SYNC_REGIONS: '11680',
  });
  onTestFinished(() => server.stop().then(outside.stop).then(state.remove));

  const signUp = (email) => server.post('/auth/signup', { email, password: SECRET });
  const { token } = (await signUp('someone@example.com')).body;
  const failures = await Promise.all([
    signUp('refused@example.com'),
    server.as(token).put(`/device?key=${SECRET}`, { pushToken: SECRET, platform: 'ios' }),
    server.asOperator().post('/admin/refresh'),
    server.send('POST', '/auth/signin', `{"password": ${SECRET}`),
  ]);
  expect(failures.map(({ status }) => status)).toEqual([500, 500, 500, 400]);
  const timesLogged = () =>
    [/A request failed/g, /A feed failed/g, /Sync: /g].map((text) => server.output().match(text)?.length);
  await expect.poll(timesLogged, { timeout: 60_000 }).toEqual([3, 2, expect.any(Number)]);

  const { output } = await server.stop();
  for (const secret of [SECRET, token, ADMIN_TOKEN, 'refused@example.com'])
    expect(output).not.toContain(secret);
});

it('keeps the password out of the refusal of a database address', async () => {
  const closed = await startLoopback();
  await closed.stop();
  for (const place of [`127.0.0.1:${closed.port}`, '127.0.0.1:port']) {
    const { code, output } = await runCommand(['api'], {
      PORT: '0',
      DATABASE_URL: `postgres://apt:${SECRET}@${place}/apt`,
    });
    expect([code, output]).toEqual([
      1,
      expect.stringMatching(/^Cannot use the database at DATABASE_URL: .+\n$/),
    ]);
    expect(output).not.toContain(SECRET);
  }
});
