import { mkdir, readdir, symlink, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@apt/contract/dates';
import { expect, it } from 'vitest';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();

it('removes only uploads of days ago, even while another has just gone', async () => {
  const spooled = (name) => path.join(server.services.settings.STATE_DIR, 'uploads', name);
  await mkdir(spooled(''), { recursive: true });
  for (const name of ['current', 'left-behind']) await writeFile(spooled(name), 'rows');
  const twoDaysAgo = new Date(Date.now() - 2 * DAY_MS);
  await utimes(spooled('left-behind'), twoDaysAgo, twoDaysAgo);
  // Listed, but not there when it is looked at.
  await symlink(spooled('nothing'), spooled('gone'));

  await server.runJob('finish-interrupted-work');
  expect(await readdir(spooled(''))).toEqual(['current', 'gone']);
});
