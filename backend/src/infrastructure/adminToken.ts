import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Settings } from './settings';

export interface AdminToken {
  token: string;
  /** Where it was saved, if this call made it. */
  createdIn?: string;
}

export function obtainAdminToken({ ADMIN_TOKEN, STATE_DIR }: Settings): AdminToken {
  if (ADMIN_TOKEN) return { token: ADMIN_TOKEN };
  const file = path.join(STATE_DIR, 'admin-token');
  const saved = existsSync(file) && readFileSync(file, 'utf8').trim();
  if (saved) return { token: saved };

  const token = randomBytes(24).toString('base64url');
  mkdirSync(STATE_DIR, { recursive: true, mode: 0o700 });
  writeFileSync(file, `${token}\n`, { mode: 0o600 });
  return { token, createdIn: file };
}
