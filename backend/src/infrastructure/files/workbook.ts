import { readSheet } from 'read-excel-file/node';
import { refusedFile } from '../../domain/refusal';

export const isWorkbook = (head: Buffer): boolean => head.toString('latin1', 0, 4) === 'PK\x03\x04';

const cellText = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

export async function workbookRows(bytes: Buffer): Promise<string[][]> {
  const sheet = await readSheet(bytes).catch((error: Error) => {
    throw refusedFile(`The file is not a readable xlsx workbook: ${error.message}`);
  });
  return sheet.map((cells) => cells.map(cellText));
}
