import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { registers } from '../schema/registers';

export const readRegisterDates = (db: Db, parcelIds: string[]) =>
  db
    .select({
      parcelId: registers.parcelId,
      kind: registers.kind,
      registerNo: registers.registerNo,
      asOf: registers.asOf,
    })
    .from(registers)
    .where(sql`${registers.parcelId} = any(${sql.param(parcelIds)})`);

/** Buildings, the largest first, and then the land. */
export const readRegistersOfLot = (db: Db, regionCode: string, village: string | null, lot: string) =>
  db
    .select()
    .from(registers)
    .where(
      and(
        eq(registers.regionCode, regionCode),
        village === null ? isNull(registers.village) : eq(registers.village, village),
        eq(registers.lot, lot),
      ),
    )
    .orderBy(
      registers.kind,
      sql`(${registers.fields} ->> 'totalFloorArea')::float desc nulls last`,
      registers.registerNo,
    );
