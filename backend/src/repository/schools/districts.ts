import type { DistrictLevel } from '@apt/contract/api/schools';
import { eq, ne, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { insertAll } from '../bulk';
import {
  schoolDistrictOutlines,
  schoolDistricts,
  schoolMemberships,
  schoolResults,
  schools,
} from '../schema/schools';

export const readMembers = (db: Db) =>
  db
    .select({
      districtId: schoolMemberships.districtId,
      level: sql<DistrictLevel>`${schoolMemberships.level}`,
      office: schoolMemberships.office,
      id: schoolMemberships.schoolId,
      name: schoolMemberships.schoolName,
      address: schools.address,
      lat: schools.lat,
      lng: schools.lng,
    })
    .from(schoolMemberships)
    .leftJoin(schools, eq(schools.id, schoolMemberships.schoolId))
    .where(ne(schoolMemberships.level, 'elementary'))
    .orderBy(schoolMemberships.districtId, schoolMemberships.schoolId);

export const readResults = (db: Db) => db.select().from(schoolResults);

export const readOutlines = (db: Db) =>
  db.select().from(schoolDistrictOutlines).orderBy(schoolDistrictOutlines.districtId);

/** By province, and within it by rank. Provinces with no results come last. */
export const readDistricts = (db: Db) =>
  db
    .select()
    .from(schoolDistricts)
    .orderBy(
      sql`${schoolDistricts.rank} is null`,
      sql`left(${schoolDistricts.regionCode}, 2)`,
      schoolDistricts.rank,
      schoolDistricts.id,
    );

export const replaceDistricts = (db: Db, districts: (typeof schoolDistricts.$inferInsert)[]): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.delete(schoolDistricts);
    await insertAll(tx, schoolDistricts, districts);
  });
