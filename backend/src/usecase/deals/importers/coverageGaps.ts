import { z } from 'zod';
import { choiceCell, dealKindCell, monthCell, propertyTypeCell, textCell } from '../../../domain/cells';
import type { Change } from '../../../domain/changes';
import { marketOf } from '../../../domain/deals/book';
import type { CoverageGap } from '../../../domain/deals/coverage';
import { refusedFile } from '../../../domain/refusal';
import type { Db } from '../../../infrastructure/database/database';
import { readCoverageGaps } from '../../../repository/deals/coverage';
import { listBooksWithStatements, readStatements } from '../../../repository/deals/statements';
import { coverageGaps } from '../../../repository/schema/ledger';
import type { Importer } from '../../imports/importer';
import { tableLayout } from '../../imports/tableLayout';
import { loadRegionDirectory } from '../../regions/regionDirectory';
import { ChangeLog } from '../ledger/changeLog';
import { applyCoverage, planCoverage } from '../ledger/coverageUpdate';

const layout = tableLayout(
  z.object({
    regionCode: textCell.regex(/^(\d{2}|\d{5})$/, 'must have 2 or 5 digits'),
    type: propertyTypeCell,
    kind: dealKindCell,
    from: monthCell,
    to: monthCell,
    state: choiceCell({ partial: [], missing: [], complete: [] }),
  }),
);

/** Works coverage out again for the books that these gaps concern. */
async function recover(tx: Db, concerned: CoverageGap[]): Promise<Change[]> {
  const gaps = await readCoverageGaps(tx);
  const changes = new ChangeLog();
  for (const book of await listBooksWithStatements(tx)) {
    if (
      !concerned.some(
        ({ regionCode, type }) => book.districtCode.startsWith(regionCode) && book.market === marketOf(type),
      )
    )
      continue;
    await applyCoverage(tx, [await planCoverage(tx, book, await readStatements(tx, book), gaps)], changes);
  }
  return changes.list();
}

export const coverageGapsImporter: Importer = {
  kind: 'deal-coverage',
  topic: 'deals',
  fit: layout.fit,

  async load(source, run) {
    const directory = await loadRegionDirectory(run.services);
    const lines = await layout.read(source, run, ({ regionCode, from, to, ...gap }) => {
      const codes = directory.codesOnGroundOf(regionCode);
      if (codes.length === 0) throw refusedFile(`regionCode: ${regionCode} is not a known region`);
      if (from > to) throw refusedFile('from: is later than to');
      return codes.map((code) => ({ ...gap, regionCode: code, fromMonth: from, toMonth: to }));
    });
    const rows = lines.flat();
    return async (tx) => {
      const saved = await run.save(tx, {
        table: coverageGaps,
        key: ['regionCode', 'type', 'kind', 'fromMonth', 'toMonth'],
        rows,
      });
      return saved.length > 0 ? recover(tx, rows) : [];
    };
  },

  async undo({ db }) {
    const before = await readCoverageGaps(db);
    return (tx) => recover(tx, before);
  },
};
