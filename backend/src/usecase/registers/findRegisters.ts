import type { Register } from '@apt/contract/api/registers';
import { slicePage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { found } from '../../domain/refusal';
import { findStoredProperty } from '../../repository/deals/properties';
import { readRegistersOfLot } from '../../repository/registers/registers';
import type { Services } from '../services';

export async function findRegisters(
  { db }: Services,
  propertyId: number,
  paging: OffsetPaging,
): Promise<Page<Register> & { masked: boolean }> {
  const { regionCode, village, lot, masked } = found(await findStoredProperty(db, propertyId), 'property');
  const rows = masked || lot === null ? [] : await readRegistersOfLot(db, regionCode, village, lot);
  const all = rows.map(({ id, parcelId, kind, fields, asOf, importedAt }) => ({
    id: String(id),
    parcelId,
    kind,
    fields,
    fetchedAt: new Date(asOf ?? importedAt).toISOString(),
    dated: asOf !== null,
  }));
  return { ...slicePage(all, paging), masked };
}
