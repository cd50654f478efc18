import { cleanCell } from '../../../domain/cells';
import type { Market } from '../../../domain/deals/book';
import {
  DEAL_HEADINGS,
  marketTitled,
  marketWithColumns,
  missingHeadings,
  tradeWithColumns,
  UNSUPPORTED_TITLE,
  type DealColumns,
  type DealLayout,
} from '../../../domain/deals/layouts';
import { readNotices, scopeOf, TITLE_NOTICE } from '../../../domain/deals/notices';
import { DealRowReader } from '../../../domain/deals/rowReader';
import { Testimony, type Heard } from '../../../domain/deals/testimony';
import { Refusal, refusedFile } from '../../../domain/refusal';
import type { RegionDirectory } from '../../../domain/regions/directory';
import { findHeader } from '../../../infrastructure/files/header';
import { FILE_LIMITS } from '../../../infrastructure/files/limits';
import type { Source } from '../../../infrastructure/files/source';
import { RowCounter } from '../../imports/rowCounter';

/** Officetels and apartments share one layout, so a file with no notice lines may be known only by its name. */
const marketOf = (
  title: string,
  columns: DealColumns,
  firstRow: string[],
  name: string,
): Market | undefined =>
  marketTitled(title) ??
  marketWithColumns(columns) ??
  marketTitled(cleanCell(firstRow[columns.houseType ?? -1]) ?? '') ??
  marketTitled(name.normalize('NFC'));

/** Reads the rows under the header. Gives the months of the bad ones, with `undefined` where that is not known. */
async function readRows(
  source: Source,
  counter: RowCounter,
  layout: DealLayout,
  reader: DealRowReader,
  headerIndex: number,
) {
  const { columns, headings } = layout;
  // Programs may drop a row's empty last cells, but a row that ends before these was cut off.
  const { dealDay, excluUseAr, dealAmount, monthlyRent, floor, buildYear } = columns;
  const fewestCells =
    Math.max(...[dealDay, excluUseAr, dealAmount, monthlyRent, floor, buildYear].map((at) => at ?? 0)) + 1;
  const spoiled = new Set<string | undefined>();
  let position = 0;
  for await (const batch of source.rows(FILE_LIMITS.dealLines)) {
    for (const { line, cells } of batch) {
      if (position++ <= headerIndex) continue;
      try {
        if (
          cells.length < fewestCells ||
          (cells.length > headings.length && cells.slice(headings.length).some(cleanCell))
        )
          throw refusedFile(`has ${cells.length} cells under ${headings.length} headings`);
        reader.add(cells);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        if (!cells.some(cleanCell) || cells[dealDay!] === headings[dealDay!]) continue;
        counter.reject(line, error.message);
        spoiled.add(cells.length === headings.length ? reader.monthOfBadRow(cells) : undefined);
      }
    }
  }
  return spoiled;
}

export interface Download {
  testimony: Heard;
  tally: RowCounter['tally'];
}

export async function readDownload(
  source: Source,
  name: string,
  directory: RegionDirectory,
  today: string,
): Promise<Download> {
  const counter = new RowCounter();
  const { index, positions: columns } = findHeader(source.preview, DEAL_HEADINGS);
  const notices = readNotices(source.preview.slice(0, index));
  const title = notices.get(TITLE_NOTICE) ?? '';
  if (UNSUPPORTED_TITLE.test(title))
    throw refusedFile(`${title} is not one of the property types that are tracked`);
  const missing = missingHeadings(columns);
  if (missing.length > 0) throw refusedFile(`The header lacks: ${missing.join(', ')}`);

  const firstRow = source.preview.slice(index + 1).find((cells) => cells.some(cleanCell)) ?? [];
  const named = marketOf(title, columns, firstRow, name);
  if (!named)
    counter.tally.notes.push('The file does not name its property type, and was read as apartments.');
  const market = named ?? 'apartment';
  const layout = { columns, headings: source.preview[index]!, market, trade: tradeWithColumns(columns) };
  const testimony = new Testimony();
  const spoiled = await readRows(
    source,
    counter,
    layout,
    new DealRowReader(layout, testimony, directory, today),
    index,
  );
  counter.refuseIfNoneOf(testimony.rowCount);

  const scope = scopeOf(notices, directory, today);
  const covered =
    scope?.districtCodes.flatMap((districtCode) =>
      testimony.on({ districtCode, market }).cover(layout.trade, scope.from, scope.to),
    ) ?? [];
  // A deal is not withdrawn for being unreadable, nor by a file with no rows at all.
  const months = new Set<string | undefined>(covered.map(({ month }) => month));
  const isSound = testimony.rowCount > 0 && [...spoiled].every((month) => months.has(month));
  for (const page of covered) page.overrules = isSound && !spoiled.has(page.month);
  if (!scope)
    counter.tally.notes.push(
      'The file does not state a whole region and period, so its months count as partly covered.',
    );

  testimony.latestDate ||= scope?.from ?? '';
  const { books, rowCount, latestDate } = testimony;
  return { testimony: { books, rowCount, latestDate }, tally: counter.tally };
}
