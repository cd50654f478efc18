import { csvFormatRows } from 'd3-dsv';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
// Its reader for Node never answers when a file has bytes after its end.
import { readSheet } from 'read-excel-file/universal';
import { serveInWorker } from '../workers/worker';

const PACKED_BYTES_PER_STEP = 16 * 1024;

const cellText = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

function declaredSize(bytes: Uint8Array): number {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

const workbookReader = {
  /** Also counts what really comes out, since the sizes that a zip file declares can be false. */
  unpacksWithin(bytes: Uint8Array, limit: number): boolean {
    if (declaredSize(bytes) > limit) return false;
    let unpacked = 0;
    const archive = new Unzip((part) => {
      part.ondata = (error, chunk) => {
        if (error) throw error;
        unpacked += chunk.length;
      };
      part.start();
    });
    archive.register(UnzipInflate);
    for (let at = 0; at < bytes.length && unpacked <= limit; at += PACKED_BYTES_PER_STEP) {
      archive.push(bytes.subarray(at, at + PACKED_BYTES_PER_STEP));
    }
    return unpacked <= limit;
  },

  async firstSheetAsCsv(bytes: Uint8Array): Promise<string> {
    const sheet = await readSheet(new Uint8Array(bytes).buffer);
    return csvFormatRows(sheet.map((cells) => cells.map(cellText)));
  },
};

export type WorkbookReader = typeof workbookReader;

serveInWorker(workbookReader);
