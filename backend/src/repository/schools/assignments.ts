import { and, eq, inArray, isNotNull, notExists, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { insertAll } from '../bulk';
import { properties } from '../schema/properties';
import { propertySchoolDistricts as assignments } from '../schema/schools';

/** Codes of 시군구. Left out, everywhere. */
type Area = string[] | undefined;

const liesIn = (area: Area) => area && inArray(properties.districtCode, area);

export const readPlacedProperties = (db: Db, area: Area) =>
  db
    .select({
      id: properties.id,
      regionCode: properties.regionCode,
      lat: sql<number>`${properties.lat}`,
      lng: sql<number>`${properties.lng}`,
    })
    .from(properties)
    .where(and(isNotNull(properties.lat), isNotNull(properties.lng), liesIn(area)));

/** Also drops the rows of properties that are gone. */
export const replaceAssignments = (
  db: Db,
  area: Area,
  rows: (typeof assignments.$inferInsert)[],
): Promise<void> =>
  db.transaction(async (tx) => {
    const elsewhere = tx
      .select({ id: properties.id })
      .from(properties)
      .where(and(eq(properties.id, assignments.propertyId), sql`not ${liesIn(area) ?? true}`));
    await tx.delete(assignments).where(notExists(elsewhere));
    await insertAll(tx, assignments, rows);
  });

export const readAssignments = (db: Db, propertyId: number) =>
  db.select().from(assignments).where(eq(assignments.propertyId, propertyId));

export async function readPropertyIdsIn(db: Db, districtId: string): Promise<number[]> {
  const rows = await db
    .select({ id: assignments.propertyId })
    .from(assignments)
    .where(eq(assignments.districtId, districtId))
    .orderBy(assignments.propertyId);
  return rows.map(({ id }) => id);
}
