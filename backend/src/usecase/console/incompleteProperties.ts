import type { GapFilter, IncompleteProperty } from '@apt/contract/api/console';
import { toCsv } from '@apt/contract/csv';
import { toPage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { countIncomplete, selectIncomplete } from '../../repository/console/incompleteProperties';
import type { Services } from '../services';

/** The lot stays within the address, since a spreadsheet would turn a cell of `3-12` into a date. */
const CSV_COLUMNS = {
  type: 'type',
  region: 'address',
  name: 'name',
  yearBuilt: 'yearBuilt',
  households: 'households',
  lat: 'lat',
  lng: 'lng',
} as const;

export async function readIncomplete(
  { db }: Services,
  query: GapFilter & OffsetPaging,
): Promise<Page<IncompleteProperty>> {
  const [items, total] = await Promise.all([selectIncomplete(db, query, query), countIncomplete(db, query)]);
  return toPage(items, total, query);
}

/** In the layout that the importer of complexes reads. */
export async function incompleteAsCsv({ db }: Services, filter: GapFilter): Promise<string> {
  const fields = Object.values(CSV_COLUMNS);
  const rows = await selectIncomplete(db, filter);
  return toCsv([Object.keys(CSV_COLUMNS), ...rows.map((row) => fields.map((field) => row[field]))]);
}
