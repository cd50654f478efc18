import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';
import { spawnServer } from '../support/commands';
import { scratchState } from '../support/scratchState';
import { newUser } from '../support/users';
import { uploadEdition, wholeEdition } from './editions';

const manual = readFileSync(new URL('../../../docs/production.md', import.meta.url), 'utf8');
const documented = (command) =>
  [...manual.matchAll(/```sh\n([^`]+)/g)]
    .map(([, script]) => script)
    .find((script) => script.includes(command));

it('restores a backup with the commands of the manual', async () => {
  const [original, restored, shelf] = await Promise.all([scratchState(), scratchState(), scratchState('')]);
  let server = await spawnServer(original.environment);
  onTestFinished(() =>
    server.stop().then(() => Promise.all([original, restored, shelf].map(({ remove }) => remove()))),
  );
  const run = (command, { environment }) =>
    execa('sh', ['-ec', documented(command)], { cwd: shelf.environment.STATE_DIR, env: environment });

  await uploadEdition(server, 0);
  const user = await newUser(server);
  const { body: watch } = await user.post('/watches', { propertyId: '1' });

  if (original.environment.DATABASE_URL) {
    await run('pg_dump', original);
    await server.stop();
    await run('pg_restore', restored);
  } else {
    await server.stop();
    await run('tar --create', original);
    await rm(restored.environment.STATE_DIR, { recursive: true });
    await run('tar --extract', restored);
  }

  server = await spawnServer(restored.environment);
  expect(await wholeEdition(server)).toBe(0);
  expect((await server.as(user.session.token).get('/watches')).body.items).toEqual([watch]);
  expect((await server.post('/auth/signin', user.credentials)).status).toBe(200);
  expect((await newUser(server)).session.user.id).not.toBe(user.session.user.id);
  await uploadEdition(server, 1);
  expect(await wholeEdition(server)).toBe(1);
});
