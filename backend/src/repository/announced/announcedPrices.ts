import { inArray, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { inBatches } from '../bulk';
import { announcedPrices } from '../schema/announced';
import { deals } from '../schema/deals';

const PROPERTIES_PER_STATEMENT = 100;

/** From the deals themselves, since a folder's figures are worked out only after its last file. */
export async function readTradedSizes(
  db: Db,
  propertyIds: number[],
): Promise<{ propertyId: number; size: number }[]> {
  const traded = [];
  for (const batch of inBatches(propertyIds, PROPERTIES_PER_STATEMENT)) {
    const columns = { propertyId: deals.propertyId, size: deals.size };
    traded.push(...(await db.selectDistinct(columns).from(deals).where(inArray(deals.propertyId, batch))));
  }
  return traded;
}

/** Where both have a price for a size and year, the kept property's stands. */
export async function copyAnnouncedPrices(
  tx: Db,
  { keptId, removedId }: { keptId: number; removedId: number },
): Promise<void> {
  await tx.execute(sql`
    insert into ${announcedPrices} (property_id, size, year, price)
    select ${keptId}, size, year, price from ${announcedPrices} where property_id = ${removedId}
    on conflict do nothing`);
}
