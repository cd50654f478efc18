import type { z } from 'zod';
import { cleanCell } from '../../domain/cells';
import { parseOrRefuse, refusedFile } from '../../domain/refusal';
import { findHeader, type Headings } from '../../infrastructure/files/header';
import { FILE_LIMITS } from '../../infrastructure/files/limits';
import type { Source } from '../../infrastructure/files/source';
import type { ImportRun } from './importRun';

export interface TableLayout<Row> {
  fit(source: Source): number;
  /** Gives the records of the good rows. `toRecord` rejects a row by throwing a `Refusal`. */
  read<Item>(source: Source, run: ImportRun, toRecord: (row: Row, line: number) => Item): Promise<Item[]>;
}

/** A table described by a cell schema for each column, and the other headings that a column goes by. */
export function tableLayout<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
  otherHeadings: Partial<Headings<keyof Schema['shape'] & string>> = {},
): TableLayout<z.output<Schema>> {
  const fields = Object.keys(schema.shape);
  const required = fields.filter((field) => !schema.shape[field]!.safeParse(undefined).success);
  const headings = Object.fromEntries(fields.map((field) => [field, otherHeadings[field] ?? []]));

  function locate(source: Source) {
    const header = findHeader(source.preview, headings);
    return { ...header, missing: required.filter((field) => header.positions[field] === undefined) };
  }

  return {
    fit(source) {
      const { positions, missing } = locate(source);
      // A near miss still counts, so that the refusal can name the column that is missing.
      return Math.max(0, Object.keys(positions).length - 2 * missing.length);
    },

    async read(source, run, toRecord) {
      const { index, width, positions, missing } = locate(source);
      if (missing.length > 0) {
        throw refusedFile(
          `The header lacks: ${missing.map((field) => headings[field]![0] ?? field).join(', ')}`,
        );
      }
      const columns = Object.entries(positions) as [string, number][];

      function parseRow(cells: string[]): z.output<Schema> {
        if (cells.slice(width).some(cleanCell))
          throw refusedFile(`has ${cells.length} cells under ${width} headings`);
        return parseOrRefuse(
          schema,
          Object.fromEntries(columns.map(([field, at]) => [field, cleanCell(cells[at])])),
        );
      }

      const records = [];
      let position = 0;
      for await (const batch of source.rows(FILE_LIMITS.otherLines)) {
        for (const { line, cells } of batch) {
          if (position++ <= index || !cells.some(cleanCell)) continue;
          records.push(...run.attempt(line, () => toRecord(parseRow(cells), line)));
        }
      }
      run.refuseIfNoneOf(records.length);
      return records;
    },
  };
}
