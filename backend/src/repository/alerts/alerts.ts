import type { OffsetPaging } from '@apt/contract/paging';
import { and, count, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';
import type { AlertEvent } from '../../domain/alerts/alertText';
import type { Db } from '../../infrastructure/database/database';
import { inBatches, rowsAs } from '../bulk';
import { alerts } from '../schema/alerts';
import { properties } from '../schema/properties';

export type AlertRecord = typeof alerts.$inferSelect & { propertyName: string };

export interface Occurrence {
  propertyId: number;
  dealId?: number;
  event: AlertEvent;
}

/**
 * Alerts each watcher and queues a push to each of their devices. The row locks make an account that is
 * being deleted, or a device that is signing out, drop out instead of failing the writer's transaction.
 */
export async function alertWatchers(tx: Db, occurrences: Occurrence[]): Promise<void> {
  for (const batch of inBatches(occurrences)) {
    await tx.execute(sql`
      with raised as (
        insert into alerts (user_id, property_id, deal_id, event)
        select users.id, occurred.property_id, occurred.deal_id, occurred.event
        from ${rowsAs(alerts, ['propertyId', 'dealId', 'event'], batch)} occurred
        join watches on watches.property_id = occurred.property_id
        join users on users.id = watches.user_id
        where case occurred.event ->> 'kind' when 'deal' then notify_deals else notify_listings end
        order by occurred.event ->> 'dealDate'
        for key share of users
        on conflict do nothing
        returning id, user_id
      )
      insert into pushes (session_id, alert_id)
      select devices.session_id, raised.id from raised join devices using (user_id)
      for key share of devices`);
  }
}

export const namedAlerts = (db: Db) =>
  db
    .select({ ...getTableColumns(alerts), propertyName: properties.name })
    .from(alerts)
    .innerJoin(properties, eq(properties.id, alerts.propertyId));

export const selectAlerts = (
  db: Db,
  userId: number,
  { limit, cursor }: OffsetPaging,
): Promise<AlertRecord[]> =>
  namedAlerts(db).where(eq(alerts.userId, userId)).orderBy(desc(alerts.id)).limit(limit).offset(cursor);

export async function countAlerts(db: Db, userId: number): Promise<{ total: number; unread: number }> {
  const [counts] = await db
    .select({ total: count(), unread: sql`count(*) filter (where not ${alerts.read})`.mapWith(Number) })
    .from(alerts)
    .where(eq(alerts.userId, userId));
  return counts!;
}

export async function setAlertRead(
  db: Db,
  userId: number,
  id: number,
  read: boolean,
): Promise<{ id: number } | undefined> {
  const [marked] = await db
    .update(alerts)
    .set({ read })
    .where(and(eq(alerts.userId, userId), eq(alerts.id, id)))
    .returning({ id: alerts.id });
  return marked;
}

export async function setAllAlertsRead(db: Db, userId: number): Promise<void> {
  await db
    .update(alerts)
    .set({ read: true })
    .where(and(eq(alerts.userId, userId), not(alerts.read)));
}

export async function moveAlerts(tx: Db, fromId: number, toId: number): Promise<void> {
  await tx.update(alerts).set({ propertyId: toId }).where(eq(alerts.propertyId, fromId));
}
