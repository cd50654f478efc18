import { buffer, text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import iconv from 'iconv-lite';
import { refusedFile } from '../../domain/refusal';
import { checkSize, CHUNK_BYTES, firstBytes, unpackedBytes } from './bytes';
import { delimitedRows, previewDelimited, type Row } from './delimited';
import { encodingOf } from './encoding';
import { parseJson } from './json';
import { FILE_LIMITS } from './limits';
import { isWorkbook, workbookAsCsv } from './workbook';

/** A file to import, whatever its packing and encoding. */
export interface Source {
  path: string;
  /** The start of the text, by which importers know their files. */
  head: string;
  /** The first rows, when read as a table. */
  preview: string[][];
  rows(mostLines: number): AsyncIterable<Row[]>;
  text(mostBytes?: number): Promise<string>;
}

async function* decode(bytes: AsyncIterable<Buffer>, encoding: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  for await (const chunk of bytes) yield decoder.write(chunk);
  yield decoder.end() ?? '';
}

async function openWorkbook(path: string): Promise<Source> {
  const table = await workbookAsCsv(await buffer(unpackedBytes(path, FILE_LIMITS.document)));
  async function* pieces(): AsyncGenerator<string> {
    for (let at = 0; at < table.length; at += CHUNK_BYTES)
      yield await setImmediate(table.slice(at, at + CHUNK_BYTES));
  }
  return {
    path,
    head: '',
    preview: previewDelimited(table.slice(0, CHUNK_BYTES)).rows,
    rows: () => delimitedRows(pieces(), ','),
    text: () => Promise.reject(refusedFile('A workbook can hold only a table')),
  };
}

/** How a PMTiles archive begins, and the whole `head` of its source. */
export const PMTILES_MARK = 'PMTiles\u0003';

function openTileArchive(path: string): Source {
  const refuse = (): never => {
    throw refusedFile('A PMTiles file can hold only a base map');
  };
  return { path, head: PMTILES_MARK, preview: [], rows: refuse, text: refuse };
}

export async function openSource(path: string, onRead?: (bytes: number) => void): Promise<Source> {
  const start = await firstBytes(path);
  if (start.length === 0) throw refusedFile('The file is empty');
  if (start.toString('latin1', 0, PMTILES_MARK.length) === PMTILES_MARK) return openTileArchive(path);
  if (isWorkbook(start)) return openWorkbook(path);

  const encoding = await encodingOf(unpackedBytes(path, FILE_LIMITS.table));
  const head = iconv.decode(start, encoding);
  const { delimiter, rows } = previewDelimited(head);
  const readText = (limit: number) => decode(unpackedBytes(path, limit, onRead), encoding);
  return {
    path,
    head,
    preview: rows,
    async *rows(mostLines) {
      await checkSize(path, FILE_LIMITS.table, mostLines);
      yield* delimitedRows(readText(FILE_LIMITS.table), delimiter);
    },
    text: (mostBytes = FILE_LIMITS.xml) => text(readText(mostBytes)),
  };
}

export const readJson = async (source: Source): Promise<unknown> =>
  parseJson(await source.text(FILE_LIMITS.document));
