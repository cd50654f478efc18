import type { ImportSummary } from '@apt/contract/api/imports';
import { koreanDate } from '@apt/contract/dates';
import type { RegionDirectory } from '../../domain/regions/directory';
import { openSource } from '../../infrastructure/files/source';
import { spawnWorker, type RunningWorker } from '../../infrastructure/workers/worker';
import type { DownloadReader } from '../deals/importers/downloadReader';
import { downloadsImporter, enterDownload } from '../deals/importers/downloads';
import type { Download } from '../deals/importers/readDownload';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';
import { chooseImporter, importFile, runImport, type FileImportRequest } from './runImport';

type SizedRequest = FileImportRequest & { bytes: number };

const BYTES_WORTH_A_THREAD = 100_000;
const READER = new URL('../deals/importers/downloadReader.ts', import.meta.url);

/** Gives the work of importing each file. While one is stored, another thread reads the next if it holds deals. */
export async function* importsInTurn(
  services: Services,
  files: SizedRequest[],
): AsyncGenerator<() => Promise<ImportSummary>> {
  let thread: RunningWorker<DownloadReader> | undefined;
  let knownRegions: RegionDirectory | undefined;

  async function readAhead(file?: SizedRequest): Promise<Download | undefined> {
    // To open a workbook is to read all of it.
    if (!file || file.bytes < BYTES_WORTH_A_THREAD || file.name.endsWith('.xlsx')) return undefined;
    if (chooseImporter(services, await openSource(file.path), file.topic) !== downloadsImporter)
      return undefined;
    const directory = await loadRegionDirectory(services);
    thread ??= spawnWorker(READER);
    if (directory !== knownRegions) await thread.api.learnRegions((knownRegions = directory).regions);
    return thread.api.read(file.path, file.name, koreanDate(services.now()));
  }

  try {
    let reading: Promise<Download | undefined> | undefined;
    for (const [at, file] of files.entries()) {
      const download = await reading;
      const isCurrent = download && knownRegions === (await loadRegionDirectory(services));
      // A file that fails here is read again in its turn, which reports the cause.
      reading = readAhead(files[at + 1]).catch(
        (err) => void services.log.debug({ err }, 'A file was not read ahead'),
      );
      yield () =>
        isCurrent
          ? runImport(services, downloadsImporter, file, (run) => enterDownload(run, download))
          : importFile(services, file);
    }
  } finally {
    await thread?.stop();
  }
}
