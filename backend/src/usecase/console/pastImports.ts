import type { PastImport } from '@apt/contract/api/console';
import { toPage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { selectPastImports } from '../../repository/console/pastImports';
import type { Services } from '../services';

export async function readPastImports({ db }: Services, paging: OffsetPaging): Promise<Page<PastImport>> {
  const { rows, total } = await selectPastImports(db, paging);
  const items = rows.map(({ id, name, kind, status, asOf, tally, createdAt }) => ({
    ...tally!,
    id: String(id),
    name,
    kind,
    asOf,
    undone: status === 'undone',
    createdAt: createdAt.toISOString(),
  }));
  return toPage(items, total, paging);
}
