import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

export const ADMIN_TOKEN = 'operator-token-for-tests';

export async function onServer(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

export const databaseUrl = (serverUrl: string, name: string) =>
  Object.assign(new URL(serverUrl), { pathname: name }).href;

/** Settings for an empty database: a new one on the server if there is one, or else an embedded one. */
export async function scratchState(serverUrl = process.env.TEST_DATABASE_URL, template = 'template1') {
  const STATE_DIR = await mkdtemp(path.join(tmpdir(), 'apt-state-'));
  const name = `apt_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) await onServer(serverUrl, `create database ${name} template ${template}`);
  const DATABASE_URL = serverUrl ? databaseUrl(serverUrl, name) : '';
  return {
    name,
    environment: { STATE_DIR, DATABASE_URL, ADMIN_TOKEN, PORT: '0' },
    async remove() {
      if (serverUrl) await onServer(serverUrl, `drop database ${name} with (force)`);
      await rm(STATE_DIR, { recursive: true, force: true });
    },
  };
}
