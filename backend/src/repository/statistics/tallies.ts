import type { PropertyType } from '@apt/contract/vocabulary';
import { and, eq, gt, inArray, like, sql } from 'drizzle-orm';
import type { Tally } from '../../domain/statistics/tally';
import type { Db } from '../../infrastructure/database/database';
import { insertAll } from '../bulk';
import { regionTallies } from '../schema/statistics';

export type TallyRow = typeof regionTallies.$inferInsert;

const { regionCode, type: typeColumn } = regionTallies;

export async function readTallies(db: Db, codes: string[], type: PropertyType): Promise<Map<string, Tally>> {
  const rows = await db
    .select({ regionCode, tally: regionTallies.tally })
    .from(regionTallies)
    .where(and(inArray(regionCode, codes), eq(typeColumn, type)));
  return new Map(rows.map((row) => [row.regionCode, row.tally]));
}

export async function readDistrictTallies(
  db: Db,
  provinceCode: string,
  type: PropertyType,
): Promise<Tally[]> {
  const rows = await db
    .select({ tally: regionTallies.tally })
    .from(regionTallies)
    .where(and(like(regionCode, `${provinceCode}___`), eq(typeColumn, type)))
    .orderBy(regionCode);
  return rows.map(({ tally }) => tally);
}

/** Replaces the row of a province, or those of a district and its dongs. */
export function replaceTallies(db: Db, code: string, type: PropertyType, rows: TallyRow[]): Promise<void> {
  return db.transaction(async (tx) => {
    await tx
      .delete(regionTallies)
      .where(and(like(regionCode, code.length === 2 ? code : `${code}%`), eq(typeColumn, type)));
    await insertAll(tx, regionTallies, rows);
  });
}

export const readTradedRegions = (db: Db): Promise<{ regionCode: string; type: PropertyType }[]> =>
  db.select({ regionCode, type: typeColumn }).from(regionTallies).where(gt(regionTallies.dealCount, 0));

export const readTalliedDistricts = (db: Db): Promise<{ districtCode: string; type: PropertyType }[]> =>
  db
    .select({ districtCode: regionCode, type: typeColumn })
    .from(regionTallies)
    .where(sql`length(${regionCode}) = 5`);
