import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSettings } from '../../src/infrastructure/settings';
import { openServices } from '../../src/usecase/services';

/** Creating an embedded database takes seconds, so tests copy one that is made here. */
export default async function makeEmptyState({ provide }) {
  if (!process.env.REAL_DATA) console.log('REAL_DATA is not set: tests on real data are skipped.');
  const folder = mkdtempSync(path.join(tmpdir(), 'apt-empty-'));
  if (!process.env.TEST_DATABASE_URL) await (await openServices(readSettings({ STATE_DIR: folder }))).close();
  provide('emptyState', folder);
  return () => rmSync(folder, { recursive: true });
}
