import { csvFormatRows } from 'd3-dsv';
import { Unzip, UnzipInflate } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { serveInWorker } from '../workers/worker';

const PACKED_BYTES_PER_STEP = 16 * 1024;

const cellText = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

const workbookReader = {
  /** Also counts what really comes out, since the sizes that a zip file declares can be false. */
  unpacksWithin(bytes: Uint8Array, limit: number): boolean {
    let unpacked = 0;
    const archive = new Unzip((part) => {
      if ((part.originalSize ?? 0) > limit) unpacked = Infinity;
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
    const sheet = await readSheet(Buffer.from(bytes));
    return csvFormatRows(sheet.map((cells) => cells.map(cellText)));
  },
};

export type WorkbookReader = typeof workbookReader;

serveInWorker(workbookReader);
