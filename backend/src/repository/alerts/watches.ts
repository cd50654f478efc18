import type { WatchToggles } from '@apt/contract/api/watches';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { LatestOfSize } from '../../domain/alerts/latestPrice';
import type { Db } from '../../infrastructure/database/database';
import { watches } from '../schema/alerts';
import { sizeFigures } from '../schema/market';
import { properties } from '../schema/properties';

const owned = (userId: number, id?: number) =>
  and(eq(watches.userId, userId), id === undefined ? undefined : eq(watches.id, id));

/** All of a user's watches, or the one with this id. */
export function selectWatches(db: Db, userId: number, id?: number) {
  const { name, address, type, regionCode } = properties;
  return db
    .select({ ...getTableColumns(watches), property: { name, address, type, regionCode } })
    .from(watches)
    .innerJoin(properties, eq(properties.id, watches.propertyId))
    .where(owned(userId, id))
    .orderBy(desc(watches.id));
}

/** The most traded size comes first, so that it wins a tie. */
export const selectLatestOfSizes = (
  db: Db,
  propertyIds: number[],
): Promise<(LatestOfSize & { propertyId: number })[]> =>
  db
    .select()
    .from(sizeFigures)
    .where(inArray(sizeFigures.propertyId, propertyIds))
    .orderBy(desc(sizeFigures.mostTraded), sizeFigures.size);

export async function insertWatch(db: Db, watch: typeof watches.$inferInsert): Promise<number> {
  const [inserted] = await db.insert(watches).values(watch).returning({ id: watches.id });
  return inserted!.id;
}

export async function updateWatch(
  db: Db,
  userId: number,
  id: number,
  toggles: Partial<WatchToggles>,
): Promise<void> {
  if (Object.keys(toggles).length > 0) await db.update(watches).set(toggles).where(owned(userId, id));
}

export async function deleteWatch(db: Db, userId: number, id: number): Promise<{ id: number } | undefined> {
  const [deleted] = await db.delete(watches).where(owned(userId, id)).returning({ id: watches.id });
  return deleted;
}

/** Someone who watched both keeps one watch, with every alert that either had on. */
export async function moveWatches(tx: Db, fromId: number, toId: number): Promise<void> {
  await tx.execute(sql`
    with doubled as (
      delete from watches
      where property_id = ${fromId} and user_id in (select user_id from watches where property_id = ${toId})
      returning *
    )
    update watches kept
    set notify_deals = kept.notify_deals or doubled.notify_deals,
      notify_listings = kept.notify_listings or doubled.notify_listings
    from doubled
    where kept.user_id = doubled.user_id and kept.property_id = ${toId}`);
  await tx.update(watches).set({ propertyId: toId }).where(eq(watches.propertyId, fromId));
}
