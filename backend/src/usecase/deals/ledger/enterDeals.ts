import { koreanDate } from '@apt/contract/dates';
import { groupDigits } from '@apt/contract/money';
import { group, sum } from 'd3-array';
import { enrol, witness } from '../../../domain/complexes/sighting';
import { pageKey } from '../../../domain/deals/book';
import { appearancesIn, replacePositionsWithIds, rowCountOf, type Sheet } from '../../../domain/deals/sheet';
import { digestOf, voicesOf, type Statement } from '../../../domain/deals/statement';
import type { Heard, HeardBook } from '../../../domain/deals/testimony';
import { refusedFile } from '../../../domain/refusal';
import { sheetRow, statementRow } from '../../../repository/deals/statements';
import type { Publish } from '../../imports/importer';
import type { ImportRun } from '../../imports/importRun';
import { openBook, type OpenBook } from './openBook';
import { reviseBook } from './reviseBook';
import { Revision } from './revision';

type Speaker = Pick<Statement, 'importId' | 'asOf' | 'dating'>;
type FullStatement = Omit<Statement, 'digest'> & { sheet: Sheet };

/** Stores statements, and those of their sheets that the book does not have yet. */
async function writeStatements({ revision, book, statements: earlier }: OpenBook, full: FullStatement[]) {
  const stored = new Set(earlier.map(({ digest }) => digest));
  const sheets = new Map<string, Sheet>();
  const statements: Statement[] = [];
  for (const { sheet, ...page } of full) {
    const json = JSON.stringify(sheet);
    const statement = { ...page, digest: sheet.length > 0 ? digestOf(book, page, json) : null };
    statements.push(statement);
    await revision.draft.add(statementRow(book, revision.number, statement));
    if (!statement.digest) continue;
    sheets.set(statement.digest, sheet);
    if (!stored.has(statement.digest)) await revision.draft.add(sheetRow(statement.digest, json));
  }
  return { statements, sheets };
}

/** Gives the number of its rows that newer complete imports overrule. */
async function enterBook(
  revision: Revision,
  { book, descriptions, pages }: HeardBook,
  speaker: Speaker,
): Promise<number> {
  const before = await openBook(revision, book);
  const { sightings, ids } = enrol(before.sightings, descriptions);
  for (const { sheet } of pages) replacePositionsWithIds(sheet, ids);
  const own = await writeStatements(
    before,
    pages.map((page) => ({ ...page, ...speaker })),
  );
  const statements = [...before.statements, ...own.statements];
  await reviseBook(before, {
    sightings: witness(sightings, speaker.asOf, appearancesIn(pages)),
    statements,
    sheets: own.sheets,
    isImport: true,
  });

  const byPage = group(statements, pageKey);
  return sum(own.statements, (statement) => {
    const isHeard = voicesOf(byPage.get(pageKey(statement))!).some(
      ({ digest }) => digest === statement.digest,
    );
    return isHeard || !statement.digest ? 0 : rowCountOf(own.sheets.get(statement.digest)!);
  });
}

/** Enters what an import says in the ledger, as of `run.asOf` or else its latest date, and counts what that changes. */
export async function enterDeals(
  run: ImportRun,
  testimony: Heard,
  { isSync = false } = {},
): Promise<Publish> {
  const { services, tally } = run;
  const dating = isSync ? 'sync' : run.asOf ? 'given' : 'inferred';
  const asOf = (run.asOf ??= testimony.latestDate || null);
  if (!asOf) return async () => [];
  // Such an import would overrule every sync until that day.
  if (asOf > koreanDate(services.now())) throw refusedFile(`The as-of date ${asOf} is in the future`);

  const revision = await Revision.open(services);
  const overruled: number[] = [];
  await revision.forEachBook(testimony.books, async (book) => {
    overruled.push(await enterBook(revision, book, { importId: run.id, asOf, dating }));
  });

  Object.assign(tally, revision.counts);
  tally.unchanged = Math.max(0, testimony.rowCount - tally.added - tally.updated);
  if (sum(overruled) > 0) {
    tally.notes.push(
      `${groupDigits(sum(overruled))} rows were overruled by a complete import of ${asOf} or later. If this file is newer, give its date with --as-of.`,
    );
  }
  return revision.publish;
}
