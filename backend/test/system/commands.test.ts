import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { PROJECT_ROOT } from '../../src/infrastructure/settings';
import { runCommand, spawnServer } from '../support/commands';
import { salesCsv } from '../support/dealFiles';
import { scratchState } from '../support/scratchState';

let state, server;

beforeAll(async () => {
  state = await scratchState();
  state.environment.ADMIN_TOKEN = '';
  server = await spawnServer(state.environment);
});
afterAll(() => server.stop().then(state.remove));

const oneLine = (text) => ({ code: 1, output: `${text}\n` });

it('says in one line that the port is busy', async () => {
  const { port } = new URL(server.url);
  expect(await runCommand(['api'], { ...state.environment, PORT: port })).toEqual(
    oneLine(`Port ${port} is in use. Stop the other program, or set PORT.`),
  );
});

it('names a bad setting in one line', async () => {
  expect(await runCommand(['api'], { ...state.environment, PORT: 'eighty' })).toEqual(
    oneLine('Bad setting. PORT: must be a whole number from 0 to 65535'),
  );
});

it('says in one line that Node is too old', () => {
  const pretend = 'data:text/javascript,Object.defineProperty(process.versions,"node",{value:"20.9.0"})';
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', pretend, 'scripts/launch.mjs', 'start'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    },
  );
  expect({ code: status, output: stderr }).toEqual(
    oneLine('Node 20.19.4 or later is needed, and this is 20.9.0.'),
  );
});

it('imports beside a running server, and fails for a refused file while the others load', async () => {
  const folder = path.join(state.environment.STATE_DIR, 'downloads');
  await mkdir(path.join(folder, 'deals'), { recursive: true });
  await writeFile(path.join(folder, 'deals/a.csv'), 'fruit,colour\napple,red\n');
  await writeFile(path.join(folder, 'deals/매매.csv'), salesCsv([{}, { floor: 9 }]));

  const { code, output } = await runCommand(['import', folder], state.environment);
  expect(code).toBe(1);
  expect(output).toMatch(/a\.csv was refused.*Loaded 1 of 2 files: 2 added/s);
  // On PostgreSQL the command writes by itself, and the server notices.
  await expect
    .poll(async () => (await server.get('/properties')).body.items, { timeout: 60_000 })
    .toMatchObject([{ headline: { size: 84, marketPrice: 100_000 } }]);
});

it('makes an operator token, shows it once and keeps it', async () => {
  const [, token] = /shown once .*: (\S+)/.exec(server.output());
  expect((await server.stop()).code).toBe(0);
  server = await spawnServer(state.environment);

  expect(server.output()).not.toContain(token);
  expect((await server.as(token).get('/admin/imports')).status).toBe(200);
});

it('stops when npm is told to', async () => {
  await server.stop();
  const npm = spawn('npm', ['run', 'api'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...state.environment },
  });
  let output = '';
  npm.stdout.on('data', (text) => (output += text).includes('Ready at') && npm.kill());
  await once(npm, 'close');
  await expect(fetch(/Ready at (\S+)/.exec(output)[1])).rejects.toThrow();
});
