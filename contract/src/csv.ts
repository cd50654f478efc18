export type CsvCell = string | number | null | undefined;

// Without this mark, Excel reads UTF-8 as the system's code page and garbles Korean.
const BYTE_ORDER_MARK = '\uFEFF';
const STARTS_A_FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function writeCell(cell: CsvCell): string {
  if (typeof cell !== 'string') return Number.isFinite(cell) ? String(cell) : '';
  const text = STARTS_A_FORMULA.test(cell) ? `'${cell}` : cell;
  return `"${text.replace(/"/g, '""')}"`;
}

/** A CSV file in which no text runs as a spreadsheet formula. An unknown value is an empty cell. */
export const toCsv = (rows: readonly (readonly CsvCell[])[]): string =>
  BYTE_ORDER_MARK + rows.map((row) => `${row.map(writeCell).join(',')}\r\n`).join('');
