import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { seededChance } from '../../src/domain/demo/chance';
import { importHomes } from '../accounts/homes';
import { spawnServer } from '../support/commands';
import { scratchState } from '../support/scratchState';
import { newUser } from '../support/users';
import { uploadEdition, wholeEdition } from './editions';

const KILLS = 20;

/** `fetch` fails with a TypeError when the server is gone. Anything else is a fault. */
async function repeatUntilKilled(step) {
  try {
    for (;;) await step();
  } catch (error) {
    if (!(error instanceof TypeError && error.cause)) throw error;
  }
}

async function writeAsNewUser(server, homes, acknowledged) {
  const user = await newUser(server);
  const own = { token: user.session.token, '/watches': [], '/reports': [] };
  acknowledged.push(own);
  for (const { id } of homes) {
    for (const path of ['/watches', '/reports']) {
      const { status, body } = await user.post(path, { propertyId: id, claimedPrice: 1 });
      expect(status).toBe(201);
      own[path].push(body.id);
    }
  }
}

it(`loses nothing acknowledged and half-loads no file in ${KILLS} kills`, { timeout: 900_000 }, async () => {
  const state = await scratchState();
  let server = await spawnServer(state.environment);
  onTestFinished(() => server.stop('SIGKILL').then(state.remove));
  const homes = await importHomes(server, 20);
  await uploadEdition(server, 0);
  const began = performance.now();
  await uploadEdition(server, 1);
  const importMs = performance.now() - began;

  const chance = seededChance('kills');
  const users = [];
  let edition = 1;
  for (let kill = 0; kill < KILLS; kill++) {
    await Promise.all([
      repeatUntilKilled(async () => {
        expect((await uploadEdition(server, edition + 1)).status).toBe(200);
        edition++;
      }),
      repeatUntilKilled(() => writeAsNewUser(server, homes, users)),
      sleep(chance.between(0, 3) * importMs).then(() => server.stop('SIGKILL')),
    ]);
    expect(server.output()).not.toContain('"level":');

    server = await spawnServer(state.environment);
    const stored = await wholeEdition(server);
    expect(stored).toBeOneOf([edition, edition + 1]);
    edition = stored;
  }

  expect(users.flatMap((user) => user['/reports'])).not.toEqual([]);
  for (const { token, ...written } of users) {
    for (const [path, ids] of Object.entries(written)) {
      const { items } = (await server.as(token).get(path)).body;
      expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
    }
  }
});
