import { pipeline, Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { greatest, max } from 'd3-array';
import { refusedFile } from '../../domain/refusal';

export interface Row {
  line: number;
  cells: string[];
}

const DELIMITERS = [',', '\t', ';', '|'];
const ROWS_PER_BATCH = 2000;
export const PREVIEW_ROWS = 60;

const CSV_OPTIONS = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 1_000_000,
};

/** Notice lines come before the header, so the delimiter is the one that gives the widest row. */
export function previewDelimited(head: string): { delimiter: string; rows: string[][] } {
  const readings = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseText(head, { ...CSV_OPTIONS, delimiter, to: PREVIEW_ROWS, skip_records_with_error: true }),
  }));
  return greatest(readings, ({ rows }) => max(rows, (cells) => cells.length) ?? 0)!;
}

export async function* delimitedRows(text: AsyncIterable<string>, delimiter: string): AsyncGenerator<Row[]> {
  const records = pipeline(Readable.from(text), parse({ ...CSV_OPTIONS, delimiter }), () => {});
  let batch: Row[] = [];
  let line = 1;
  try {
    for await (const cells of records as AsyncIterable<string[]>) {
      batch.push({ line: line++, cells });
      for (const cell of cells) if (cell.includes('\n')) line += cell.split('\n').length - 1;
      if (batch.length < ROWS_PER_BATCH) continue;
      yield batch;
      batch = [];
    }
  } catch (error) {
    throw error instanceof CsvError ? refusedFile(`The table is damaged: ${error.message}`) : error;
  }
  yield batch;
}
