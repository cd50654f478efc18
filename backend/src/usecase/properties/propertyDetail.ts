import type { PropertyDetail, SimilarProperty, Transaction } from '@apt/contract/api/properties';
import { toPage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { toDetail } from '../../domain/properties/detail';
import { toSummary } from '../../domain/properties/entry';
import { similarTo } from '../../domain/properties/similar';
import { found } from '../../domain/refusal';
import { readDetailExtras } from '../../repository/properties/detailExtras';
import { readTransactions, type DealSelection } from '../../repository/properties/transactions';
import type { Services } from '../services';
import { loadCatalogue, requireProperty } from './catalogue';

export const describeProperty = async (services: Services, id: number): Promise<PropertyDetail> =>
  toDetail(await requireProperty(services, id), await readDetailExtras(services.db, id));

export async function pageTransactions(
  services: Services,
  id: number,
  selection: DealSelection,
): Promise<Page<Transaction>> {
  const { items, total } = await readTransactions(
    services.db,
    await requireProperty(services, id),
    selection,
  );
  return toPage(items, total, selection);
}

export async function pageSimilar(
  services: Services,
  id: number,
  { size, ...paging }: OffsetPaging & { size?: number },
): Promise<Page<SimilarProperty>> {
  const catalogue = await loadCatalogue(services);
  const subject = found(catalogue.get(id), 'property');
  const chosen = size ?? subject.sizes.find(({ mostTraded }) => mostTraded)?.size ?? 0;
  const neighbours = similarTo(catalogue, subject, chosen);
  const items = neighbours
    .slice(paging.cursor, paging.cursor + paging.limit)
    .map(({ property, headline, distanceM }) => ({ ...toSummary(property, headline), distanceM }));
  return toPage(items, neighbours.length, paging);
}
