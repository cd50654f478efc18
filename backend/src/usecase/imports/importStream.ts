import { randomUUID } from 'node:crypto';
import { createWriteStream, statSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ImportSummary } from '@apt/contract/api/imports';
import { DAY_MS } from '@apt/contract/dates';
import { FILE_LIMITS, limitBytes } from '../../infrastructure/files/limits';
import type { Services } from '../services';
import { importFile, type FileImportRequest } from './runImport';

async function spoolFolder({ settings }: Services): Promise<string> {
  const folder = path.join(settings.STATE_DIR, 'uploads');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** The stream is saved first, so that a slow or broken sender never holds the import lock. */
export async function importStream(
  services: Services,
  content: Readable,
  request: Omit<FileImportRequest, 'path'>,
): Promise<ImportSummary> {
  const file = path.join(await spoolFolder(services), randomUUID());
  try {
    await pipeline(content, limitBytes(FILE_LIMITS.upload, 'The file'), createWriteStream(file));
    return await importFile(services, { ...request, path: file });
  } finally {
    await rm(file, { force: true });
  }
}

/** Other servers may share the folder, so only files that none can still be reading are removed. */
export async function removeAbandonedUploads(services: Services): Promise<void> {
  const folder = await spoolFolder(services);
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    // An upload may have ended since the folder was listed.
    const written = statSync(file, { throwIfNoEntry: false });
    if (written && Date.now() - written.mtimeMs > DAY_MS) await rm(file, { force: true });
  }
}
