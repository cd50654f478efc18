import { DEAL_KINDS } from '@apt/contract/vocabulary';
import { eq, notInArray, sql } from 'drizzle-orm';
import type { HomesListed } from '../../domain/listings/homes';
import type { Db } from '../../infrastructure/database/database';
import { insertAll, isAnyOf } from '../bulk';
import { listingFigures, listingMonths, listingVolumes } from '../schema/listings';
import { properties } from '../schema/properties';

/** Of these properties, or of all. Gives the rows that it replaced. */
export async function replaceListingFigures(
  tx: Db,
  rows: HomesListed[],
  propertyIds?: number[],
): Promise<HomesListed[]> {
  const replaced = await tx
    .delete(listingFigures)
    .where(propertyIds && isAnyOf(listingFigures.propertyId, propertyIds))
    .returning();
  await insertAll(tx, listingFigures, rows);
  return replaced;
}

export function replaceListingMonth(db: Db, month: string, rows: HomesListed[]): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(listingMonths).where(eq(listingMonths.month, month));
    await tx.delete(listingVolumes).where(eq(listingVolumes.month, month));
    await insertAll(
      tx,
      listingMonths,
      rows.map((row) => ({ ...row, month })),
    );
    // Where a partner lists any kind, the other kinds are known to be zero.
    await tx.execute(sql`
      insert into ${listingVolumes} (region_code, type, kind, month, count)
      select left(dong.region_code, digits), dong.type, wanted, ${month}, coalesce(sum(dong.count) filter (where dong.kind = wanted), 0)
      from (
        select ${properties.regionCode}, ${properties.type}, ${listingMonths.kind}, sum(${listingMonths.count}) as count
        from ${listingMonths} join ${properties} on ${properties.id} = ${listingMonths.propertyId}
        where ${listingMonths.month} = ${month} group by 1, 2, 3
      ) dong, unnest(array[2, 5, 10]) digits, unnest(${sql.param(DEAL_KINDS)}::text[]) wanted
      group by 1, 2, 3`);
  });
}

export async function keepListingMonths(db: Db, months: string[]): Promise<void> {
  const dropped = await db
    .delete(listingVolumes)
    .where(notInArray(listingVolumes.month, months))
    .returning({ month: listingVolumes.month });
  await db
    .delete(listingMonths)
    .where(isAnyOf(listingMonths.month, [...new Set(dropped.map(({ month }) => month))]));
}
