import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Book } from '../../domain/deals/book';
import type { Correction, StoredDeal } from '../../domain/deals/deal';
import type { Db } from '../../infrastructure/database/database';
import { dealVersions } from '../schema/deals';
import { dealCorrections } from '../schema/ledger';
import { properties } from '../schema/properties';
import { inBook } from './filters';

export type FiledCorrection = Correction &
  Pick<StoredDeal, 'propertyId' | 'sightingId' | 'kind' | 'dealDate'>;

export const hasCorrections = async (db: Db): Promise<boolean> =>
  (await db.select({ dealId: dealCorrections.dealId }).from(dealCorrections).limit(1)).length > 0;

export function readCorrections(db: Db, book: Book): Promise<FiledCorrection[]> {
  const { propertyId, sightingId, kind, dealDate } = dealVersions;
  return db
    .select({ ...getTableColumns(dealCorrections), propertyId, sightingId, kind, dealDate })
    .from(dealCorrections)
    .innerJoin(dealVersions, and(eq(dealVersions.id, dealCorrections.dealId), isNull(dealVersions.until)))
    .innerJoin(properties, eq(properties.id, propertyId))
    .where(inBook(properties, book));
}

export async function saveCorrection(tx: Db, correction: Correction): Promise<void> {
  await tx
    .insert(dealCorrections)
    .values(correction)
    .onConflictDoUpdate({ target: dealCorrections.dealId, set: correction });
}
