import { Refusal, refusedFile } from '../../domain/refusal';
import { spawnWorker } from '../workers/worker';
import { FILE_LIMITS, tooLarge } from './limits';
import type { WorkbookReader } from './workbookReader';

/** One cell in a sheet's far corner makes a table of billions, which no limit on bytes would catch. */
const READER_HEAP_MB = 768;

export const isWorkbook = (head: Buffer): boolean => head.toString('latin1', 0, 4) === 'PK\x03\x04';

export async function workbookAsCsv(bytes: Buffer): Promise<string> {
  const { api, crashed, stop } = spawnWorker<WorkbookReader>(
    new URL('./workbookReader.ts', import.meta.url),
    READER_HEAP_MB,
  );
  async function read(): Promise<string> {
    if (await api.unpacksWithin(bytes, FILE_LIMITS.workbook)) return api.firstSheetAsCsv(bytes);
    throw tooLarge('The unpacked workbook', FILE_LIMITS.workbook);
  }
  try {
    return await Promise.race([read(), crashed()]);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const { code, message } = error as NodeJS.ErrnoException;
    throw code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? new Refusal('too_large', 'The workbook has too many cells. Save it as CSV')
      : refusedFile(`The file is not a readable xlsx workbook: ${message}`);
  } finally {
    await stop();
  }
}
