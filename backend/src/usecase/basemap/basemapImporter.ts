import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { archivePath, fileDigest, latestArchive } from '../../infrastructure/basemap/keptArchives';
import { MAX_TILES_PER_LEVEL, readStreetArchive } from '../../infrastructure/basemap/streetArchive';
import { unpackedBytes } from '../../infrastructure/files/bytes';
import { FILE_LIMITS } from '../../infrastructure/files/limits';
import { PMTILES_MARK } from '../../infrastructure/files/source';
import type { Importer } from '../imports/importer';
import type { Services } from '../services';

const draftPath = ({ settings }: Services, importId: number): string =>
  `${archivePath(settings, importId)}.loading`;

async function removeArchive(services: Services, importId: number): Promise<void> {
  await rm(draftPath(services, importId), { force: true });
  await rm(archivePath(services.settings, importId), { force: true });
}

/** Keeps a PMTiles file for the `tiles` command, which runs without the database. */
export const basemapImporter: Importer = {
  kind: 'basemap',
  topic: 'basemap',
  fit: ({ head }) => Number(head === PMTILES_MARK),

  async load(source, { services, id, tally }) {
    const draft = draftPath(services, id);
    await mkdir(path.dirname(draft), { recursive: true });
    await writeFile(draft, await buffer(unpackedBytes(source.path, FILE_LIMITS.upload)), { flush: true });

    const current = latestArchive(services.settings);
    if (current && (await fileDigest(current)) === (await fileDigest(draft))) {
      await rm(draft);
      tally.unchanged++;
      return async () => [];
    }

    const { cutAtLevel } = await readStreetArchive(draft);
    if (cutAtLevel)
      tally.notes.push(
        `Zoom ${cutAtLevel} has over ${MAX_TILES_PER_LEVEL} tiles, so the map stops before it.`,
      );
    tally.notes.push('The app shows this base map from its next build: run `npm start` again.');
    tally[current ? 'updated' : 'added']++;
    return () => rename(draft, archivePath(services.settings, id)).then(() => []);
  },

  discard: removeArchive,
  undo: async (services, importId) => () => removeArchive(services, importId).then(() => []),
};
