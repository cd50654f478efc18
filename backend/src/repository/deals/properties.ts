import { eq, not, sql } from 'drizzle-orm';
import type { Book } from '../../domain/deals/book';
import type { Db } from '../../infrastructure/database/database';
import { isAnyOf, upsertAll } from '../bulk';
import { properties } from '../schema/properties';
import { inBook } from './filters';

export type StoredProperty = typeof properties.$inferSelect;

export const readBookProperties = (db: Db, book: Book): Promise<StoredProperty[]> =>
  db.select().from(properties).where(inBook(properties, book));

export const readUnmaskedProperties = (db: Db): Promise<StoredProperty[]> =>
  db.select().from(properties).where(not(properties.masked));

/** The dongs that have properties, once for each type. */
export const listFilings = (
  db: Db,
): Promise<Pick<StoredProperty, 'regionCode' | 'districtCode' | 'type'>[]> =>
  db
    .selectDistinct({
      regionCode: properties.regionCode,
      districtCode: properties.districtCode,
      type: properties.type,
    })
    .from(properties);

export const findStoredProperty = async (db: Db, id: number): Promise<StoredProperty | undefined> =>
  (await db.select().from(properties).where(eq(properties.id, id)))[0];

export async function reservePropertyIds(db: Db, count: number): Promise<number[]> {
  if (count === 0) return [];
  const { rows } = await db.execute<{ id: number }>(
    sql`select nextval(pg_get_serial_sequence('properties', 'id'))::int as id from generate_series(1, ${count}::int)`,
  );
  return rows.map(({ id }) => id);
}

export const saveProperties = (tx: Db, rows: StoredProperty[]): Promise<void> =>
  upsertAll(tx, properties, ['id'], rows);

export async function deleteProperties(tx: Db, ids: number[]): Promise<void> {
  if (ids.length > 0) await tx.delete(properties).where(isAnyOf(properties.id, ids));
}
