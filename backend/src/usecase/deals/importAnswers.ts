import type { ImportSummary } from '@apt/contract/api/imports';
import { koreanDate, lastDayOf } from '@apt/contract/dates';
import type { Book, Page } from '../../domain/deals/book';
import type { ReplyItem } from '../../domain/deals/ministryReply';
import { Testimony } from '../../domain/deals/testimony';
import { runImport } from '../imports/runImport';
import type { Services } from '../services';
import { readItems, savedRepliesImporter } from './importers/replies';
import { enterDeals } from './ledger/enterDeals';

/** Every page of the ministry's answer for one service, district and month. */
export interface MinistryAnswer extends Book, Page {
  items: ReplyItem[];
}

/** Imports answers that were fetched just now, as one complete import. Follow it with `refreshFigures`. */
export function importAnswers(
  services: Services,
  name: string,
  answers: MinistryAnswer[],
): Promise<ImportSummary> {
  return runImport(
    services,
    savedRepliesImporter,
    { name, asOf: koreanDate(services.now()) },
    async (run) => {
      const testimony = new Testimony();
      for (const { districtCode, market, trade, month, items } of answers) {
        const rejected = run.tally.rejected;
        await readItems(run, testimony, items, market);
        const unreadable = run.tally.rejected - rejected;
        if (unreadable > 0 && unreadable === items.length) continue;
        for (const page of testimony
          .on({ districtCode, market })
          .cover(trade, `${month}-01`, lastDayOf(month))) {
          // The API answers a wrong question with success and no rows, so such an answer erases nothing.
          page.overrules = page.sheet.length > 0 && unreadable === 0;
        }
      }
      return enterDeals(run, testimony, { isSync: true });
    },
  );
}
