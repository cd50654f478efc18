import { koreanDate } from '@apt/contract/dates';
import type { Market } from '../../../domain/deals/book';
import {
  DEAL_HEADINGS,
  marketWithColumns,
  missingHeadings,
  tradeWithColumns,
} from '../../../domain/deals/layouts';
import { readMinistryReply, type ReplyItem } from '../../../domain/deals/ministryReply';
import { DealRowReader } from '../../../domain/deals/rowReader';
import { Testimony } from '../../../domain/deals/testimony';
import { refusedFile } from '../../../domain/refusal';
import { findHeader } from '../../../infrastructure/files/header';
import type { Importer } from '../../imports/importer';
import type { ImportRun } from '../../imports/importRun';
import { loadRegionDirectory } from '../../regions/regionDirectory';
import { enterDeals } from '../ledger/enterDeals';

/** Reads the API's items as a table whose headings are their tags. Their tags tell the market, if it is not given. */
export async function readItems(
  run: ImportRun,
  testimony: Testimony,
  items: ReplyItem[],
  market?: Market,
): Promise<void> {
  if (items.length === 0) return;
  const tags = [...new Set(items.flatMap(Object.keys))];
  const headings = Object.values(findHeader([tags], DEAL_HEADINGS).positions).map((at) => tags[at]!);
  const { positions: columns } = findHeader([headings], DEAL_HEADINGS);
  const missing = missingHeadings(columns);
  if (missing.length > 0)
    throw refusedFile(`The items are not deals of a tracked type. They lack: ${missing.join(', ')}`);

  const layout = {
    columns,
    headings,
    market: market ?? marketWithColumns(columns) ?? 'apartment',
    trade: tradeWithColumns(columns),
  };
  const reader = new DealRowReader(
    layout,
    testimony,
    await loadRegionDirectory(run.services),
    koreanDate(run.services.now()),
  );
  items.forEach((item, at) => run.attempt(at + 1, () => reader.add(headings.map((tag) => item[tag] ?? ''))));
}

/** A saved reply does not say what was asked for, or whether other pages followed, so it is never complete. */
export const savedRepliesImporter: Importer = {
  kind: 'deals',
  topic: 'deals',
  fit: ({ head }) => (/^\s*</.test(head) && /<(resultCode|cmmMsgHeader)>/.test(head) ? 5 : 0),

  async load(source, run) {
    const reply = readMinistryReply(await source.text());
    if (!reply.ok) {
      throw refusedFile(
        reply.code ? `The file is the ministry's error ${reply.code}: ${reply.message}` : reply.message,
      );
    }
    const testimony = new Testimony();
    await readItems(run, testimony, reply.items);
    run.refuseIfNoneOf(testimony.rowCount);
    if (reply.items.length < reply.totalCount)
      run.tally.notes.push(
        `The reply holds ${reply.items.length} of ${reply.totalCount} deals; the rest are on other pages.`,
      );
    return enterDeals(run, testimony);
  },
};
