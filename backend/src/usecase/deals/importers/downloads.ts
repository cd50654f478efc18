import { koreanDate } from '@apt/contract/dates';
import { DEAL_HEADINGS, missingHeadings } from '../../../domain/deals/layouts';
import { findHeader } from '../../../infrastructure/files/header';
import type { Importer, Publish } from '../../imports/importer';
import type { ImportRun } from '../../imports/importRun';
import { loadRegionDirectory } from '../../regions/regionDirectory';
import { enterDeals } from '../ledger/enterDeals';
import { readDownload, type Download } from './readDownload';

export function enterDownload(run: ImportRun, { testimony, tally }: Download): Promise<Publish> {
  Object.assign(run.tally, tally);
  return enterDeals(run, testimony);
}

/** The CSV and xlsx files of rt.molit.go.kr. */
export const downloadsImporter: Importer = {
  kind: 'deals',
  topic: 'deals',

  fit({ preview }) {
    const { positions } = findHeader(preview, DEAL_HEADINGS);
    return Math.max(0, Object.keys(positions).length - 2 * missingHeadings(positions).length);
  },

  async load(source, run) {
    const directory = await loadRegionDirectory(run.services);
    return enterDownload(
      run,
      await readDownload(source, run.name, directory, koreanDate(run.services.now())),
    );
  },
};
