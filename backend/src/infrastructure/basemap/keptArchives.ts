import { hash } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { greatest } from 'd3-array';
import type { Settings } from '../settings';

const archiveFolder = ({ STATE_DIR }: Settings): string => path.join(STATE_DIR, 'basemap');

/** Each import keeps a file of its own, so that undoing it brings back the one before. */
export const archivePath = (settings: Settings, importId: number): string =>
  path.join(archiveFolder(settings), `${importId}.pmtiles`);

export function latestArchive(settings: Settings): string | undefined {
  const folder = archiveFolder(settings);
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.pmtiles')) : [];
  return greatest(
    names.map((name) => path.join(folder, name)),
    (file) => statSync(file).mtimeMs,
  );
}

export const fileDigest = async (file: string): Promise<string> => hash('sha1', await readFile(file));
