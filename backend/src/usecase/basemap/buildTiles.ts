import { hash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { tileFileName } from '@apt/contract/tiles';
import { fileDigest, latestArchive } from '../../infrastructure/basemap/keptArchives';
import { PROJECT_ROOT, type Settings } from '../../infrastructure/settings';

export const APP_TILES = path.join(PROJECT_ROOT, 'mobile/assets/tiles');

const STAMP = 'source.sha1';
const BUILDER_FOLDERS = ['domain', 'infrastructure', 'usecase'].map(
  (layer) => `backend/src/${layer}/basemap`,
);
// The package file pins the versions of the outlines.
const BUILDER_FILES = ['contract/src/tiles.ts', 'backend/package.json'];

async function sourceDigest(archive: string | undefined): Promise<string> {
  const files = [...BUILDER_FILES, ...(archive ? [archive] : [])];
  for (const folder of BUILDER_FOLDERS) {
    const names = await readdir(path.join(PROJECT_ROOT, folder));
    files.push(...names.sort().map((name) => path.join(folder, name)));
  }
  const digests = await Promise.all(files.map((file) => fileDigest(path.resolve(PROJECT_ROOT, file))));
  return hash('sha1', digests.join());
}

export interface BuiltTiles {
  count: number;
  bytes: number;
  withStreets: boolean;
}

/** Gives null when the tiles in the folder were built from the same source by the same code. */
export async function buildTiles(settings: Settings, folder: string): Promise<BuiltTiles | null> {
  const archive = latestArchive(settings);
  const digest = await sourceDigest(archive);
  const stampFile = path.join(folder, STAMP);
  if (digest === (await readFile(stampFile, 'utf8').catch(() => null))) return null;

  // The stamp goes first and comes back last, so that a build that was cut short is made again.
  await mkdir(folder, { recursive: true });
  await rm(stampFile, { force: true });
  for (const name of await readdir(folder)) if (name.endsWith('.tile')) await rm(path.join(folder, name));

  const { drawTiles } = await import('./drawTiles');
  const built = { count: 0, bytes: 0, withStreets: archive !== undefined };
  for await (const [address, tile] of drawTiles(archive)) {
    const content = Buffer.from(JSON.stringify(tile));
    await writeFile(path.join(folder, tileFileName(address)), content);
    built.count++;
    built.bytes += content.length;
  }
  await writeFile(stampFile, digest);
  return built;
}
