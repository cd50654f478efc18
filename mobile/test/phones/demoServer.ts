import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { API_PREFIX } from '@apt/contract/endpoint';
import axios from 'axios';

const ADMIN_TOKEN = 'operator-token-for-tests';

function clientOf(baseURL, token?) {
  const client = axios.create({ baseURL, headers: token && { Authorization: `Bearer ${token}` } });
  const asReply = ({ data }) => ({ body: data });
  return {
    get: (url, params) => client.get(url, { params }).then(asReply),
    post: (url, body) => client.post(url, body).then(asReply),
    as: (otherToken) => clientOf(baseURL, otherToken),
    asOperator: () => clientOf(baseURL, ADMIN_TOKEN),
  };
}

/** The real API on a demo of its own: a copy of `DEMO_STATE`, or else a new one. */
export async function startDemoServer() {
  const STATE_DIR = mkdtempSync(path.join(tmpdir(), 'apt-state-'));
  if (process.env.DEMO_STATE) cpSync(process.env.DEMO_STATE, STATE_DIR, { recursive: true });
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'backend/src/delivery/cli/main.ts', 'api', '--demo'],
    {
      cwd: path.resolve(__dirname, '../../..'),
      env: { ...process.env, STATE_DIR, DATABASE_URL: '', ADMIN_TOKEN, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const ended = once(server, 'close');
  const url = await new Promise((resolve, reject) => {
    server.stdout.on('data', (text) => {
      const ready = /Ready at (\S+)/.exec(text);
      if (ready) resolve(ready[1]);
    });
    ended.then(() => reject(new Error('The demo did not start')));
  });
  async function stop() {
    server.kill();
    await ended;
    rmSync(STATE_DIR, { recursive: true });
  }
  return { ...clientOf(url + API_PREFIX), baseURL: url + API_PREFIX, stop };
}
