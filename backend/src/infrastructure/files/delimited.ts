import { greatest, max } from 'd3-array';
import { dsvFormat } from 'd3-dsv';
import { refusedFile } from '../../domain/refusal';

export interface Row {
  line: number;
  cells: string[];
}

const DELIMITERS = [',', '\t', ';', '|'];
const LONGEST_ROW = 1_000_000;
const PREVIEW_ROWS = 60;

/** Put on a line after some text, it comes out as a row of its own only if every quote was closed. */
const END_MARK = '\uFFFF';

/** Notice lines come before the header, so the delimiter is the one that gives the widest row. */
export function previewDelimited(head: string): { delimiter: string; rows: string[][] } {
  const lines = head.split(/\r\n?|\n/, PREVIEW_ROWS).map((line) => line.replace(/"[^"]*"/g, ''));
  const delimiter = greatest(DELIMITERS, (candidate) => max(lines, (line) => line.split(candidate).length))!;
  return { delimiter, rows: dsvFormat(delimiter).parseRows(head).slice(0, PREVIEW_ROWS) };
}

/** Text in pieces that end with a line. A CR at the very end may be half of a CRLF, and waits. */
async function* wholeLines(text: AsyncIterable<string>): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of text) {
    rest += chunk;
    const end = (rest.includes('\n') ? rest.lastIndexOf('\n') : rest.slice(0, -1).lastIndexOf('\r')) + 1;
    if (end > 0) yield rest.slice(0, end);
    rest = rest.slice(end);
    if (rest.length > LONGEST_ROW) throw refusedFile('The table has a line of over a million characters');
  }
  if (rest) yield `${rest}\n`;
}

function countBreaks(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

export async function* delimitedRows(text: AsyncIterable<string>, delimiter: string): AsyncGenerator<Row[]> {
  const format = dsvFormat(delimiter);
  let line = 1;
  let unfinished = '';
  for await (const piece of wholeLines(text)) {
    const lines = unfinished + piece;
    const rows = format.parseRows(lines + END_MARK);
    const last = format.formatRow(rows.pop()!);
    unfinished = last.slice(0, last.lastIndexOf(END_MARK));
    if (unfinished.length > LONGEST_ROW) break;

    const hasTallRows = countBreaks(lines) > rows.length;
    yield rows.map((cells) => {
      const row = { line: line++, cells };
      if (hasTallRows) line += countBreaks(cells.join(''));
      return row;
    });
  }
  if (unfinished)
    throw refusedFile(`The table is damaged or cut off: a quote on line ${line} is never closed`);
}
