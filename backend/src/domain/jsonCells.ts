import { cleanCell } from './cells';

/** A JSON object's values as the cells of a row, so that one schema reads both. */
export function cellsOf(record: unknown): Record<string, string | undefined> {
  const cells: Record<string, string | undefined> = {};
  for (const [name, value] of Object.entries(record instanceof Object ? record : {})) {
    if (typeof value !== 'object') cells[name] = cleanCell(String(value));
  }
  return cells;
}
