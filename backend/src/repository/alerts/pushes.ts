import { PUSH_BATCH } from '@apt/contract/api/alerts';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { alerts, devices, pushes } from '../schema/alerts';
import { namedAlerts, type AlertRecord } from './alerts';

export async function upsertDevice(db: Db, device: typeof devices.$inferInsert): Promise<void> {
  const { sessionId, ...fields } = device;
  await db.insert(devices).values(device).onConflictDoUpdate({ target: devices.sessionId, set: fields });
}

export async function deleteDevice(db: Db, sessionId: number): Promise<void> {
  await db.delete(devices).where(eq(devices.sessionId, sessionId));
}

export const selectPendingPushes = (db: Db, sessionId: number): Promise<AlertRecord[]> =>
  namedAlerts(db)
    .innerJoin(pushes, eq(pushes.alertId, alerts.id))
    .where(eq(pushes.sessionId, sessionId))
    .orderBy(alerts.id)
    .limit(PUSH_BATCH);

export async function deletePushes(db: Db, sessionId: number, alertIds: number[]): Promise<void> {
  if (alertIds.length === 0) return;
  await db.delete(pushes).where(and(eq(pushes.sessionId, sessionId), inArray(pushes.alertId, alertIds)));
}

export async function selectSessionsWithPushes(db: Db, sessionIds: number[]): Promise<Set<number>> {
  const rows = await db
    .selectDistinct({ sessionId: pushes.sessionId })
    .from(pushes)
    .where(sql`${pushes.sessionId} = any(${sql.param(sessionIds)}::int[])`);
  return new Set(rows.map(({ sessionId }) => sessionId));
}
