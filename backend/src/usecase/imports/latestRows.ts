import { greatest, rollup } from 'd3-array';
import type { ImportRun } from './importRun';

/** Drops each row that a stored row, or another of the file, has overtaken. `progressOf` sorts as text. */
export function latestRows<Stored, Row extends Stored>(
  run: ImportRun,
  { rows, stored }: { rows: Row[]; stored: Stored[] },
  keyOf: (row: Stored) => string,
  progressOf: (row: Stored) => string,
): Row[] {
  const furthest = rollup([...stored, ...rows], (same) => greatest(same.map(progressOf)), keyOf);
  const kept = rows.filter((row) => progressOf(row) === furthest.get(keyOf(row)));
  const overtaken = rows.length - kept.length;
  run.tally.unchanged += overtaken;
  if (overtaken > 0)
    run.tally.notes.push(`Rows left out because a later record of theirs is known: ${overtaken}`);
  return kept;
}
