import { and, eq, inArray, notExists } from 'drizzle-orm';
import { fromMonthNumber } from '@apt/contract/dates';
import { PRICED_KINDS } from '../../domain/market/deals';
import type { Markets, SizeFigures } from '../../domain/market/sizeFigures';
import type { Db } from '../../infrastructure/database/database';
import { insertAll } from '../bulk';
import { priceModels, sizeFigures } from '../schema/market';
import { properties } from '../schema/properties';
import { deleteIndexesWithin, insertIndexes } from './indexes';
import type { MarketScope } from './scopes';

/** Swaps everything that is stored for a district and type in one transaction. */
export function replaceDistrictFigures(
  db: Db,
  { districtCode, type }: MarketScope,
  markets: Markets,
  figures: SizeFigures[],
): Promise<void> {
  return db.transaction(async (tx) => {
    const members = tx
      .select({ id: properties.id })
      .from(properties)
      .where(and(eq(properties.districtCode, districtCode), eq(properties.type, type)));
    await tx.delete(sizeFigures).where(inArray(sizeFigures.propertyId, members));
    await insertAll(tx, sizeFigures, figures);

    await deleteIndexesWithin(tx, { districtCode, type });
    await tx
      .delete(priceModels)
      .where(and(eq(priceModels.districtCode, districtCode), eq(priceModels.type, type)));
    for (const kind of PRICED_KINDS) {
      const market = markets[kind];
      if (!market) continue;
      const { asOf, dealCount, model, districtIndex, dongIndexes } = market;
      await tx
        .insert(priceModels)
        .values({ districtCode, type, kind, asOf: fromMonthNumber(asOf), dealCount, model });
      const regions = [[districtCode, districtIndex] as const, ...dongIndexes];
      await insertIndexes(
        tx,
        regions.map(([regionCode, points]) => ({ regionCode, type, kind, points })),
      );
    }
  });
}

export async function deleteFiguresOf(tx: Db, propertyId: number): Promise<void> {
  await tx.delete(sizeFigures).where(eq(sizeFigures.propertyId, propertyId));
}

export async function deleteFiguresOfLostProperties(db: Db): Promise<void> {
  const owner = db
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.id, sizeFigures.propertyId));
  await db.delete(sizeFigures).where(notExists(owner));
}
