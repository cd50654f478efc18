import { RegionDirectory } from '../../../domain/regions/directory';
import type { Region } from '../../../domain/regions/region';
import { openSource } from '../../../infrastructure/files/source';
import { serveInWorker } from '../../../infrastructure/workers/worker';
import { readDownload, type Download } from './readDownload';

let directory: RegionDirectory;

const downloadReader = {
  learnRegions(regions: Region[]): void {
    directory = new RegionDirectory(regions);
  },

  read: async (path: string, name: string, today: string): Promise<Download> =>
    readDownload(await openSource(path), name, directory, today),
};

export type DownloadReader = typeof downloadReader;

serveInWorker(downloadReader);
