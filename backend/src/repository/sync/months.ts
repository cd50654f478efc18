import { and, asc, between, count, desc, eq, max, sql } from 'drizzle-orm';
import { monthsBetween } from '@apt/contract/dates';
import type { Db } from '../../infrastructure/database/database';
import { isAnyOf, upsertAll } from '../bulk';
import { coverage } from '../schema/deals';
import { syncMonths } from '../schema/sync';

export interface MonthScope {
  districts: string[];
  from: string;
  to: string;
}

export interface DistrictMonth {
  districtCode: string;
  month: string;
}

const isWaitingIn = ({ districts, from, to }: MonthScope) =>
  and(
    eq(syncMonths.waiting, true),
    isAnyOf(syncMonths.districtCode, districts),
    between(syncMonths.month, from, to),
  );

/** Queues the months that were not read on `freshSince` or later. */
export async function queueMonths(
  db: Db,
  dataSet: string,
  { districts, from, to }: MonthScope,
  freshSince: string,
): Promise<void> {
  await db.execute(sql`
    insert into ${syncMonths} (data_set, district_code, month, waiting)
    select ${dataSet}, district, month, true
    from unnest(${sql.param(districts)}::text[]) district, unnest(${sql.param(monthsBetween(from, to))}::text[]) month
    on conflict (data_set, district_code, month) do update set waiting = true
    where not ${syncMonths.waiting} and (${syncMonths.readOn} >= ${freshSince}) is not true`);
}

/** By district, and within one the newest first. */
export const readWaitingMonths = (db: Db, dataSet: string, scope: MonthScope): Promise<DistrictMonth[]> =>
  db
    .select({ districtCode: syncMonths.districtCode, month: syncMonths.month })
    .from(syncMonths)
    .where(and(eq(syncMonths.dataSet, dataSet), isWaitingIn(scope)))
    .orderBy(asc(syncMonths.districtCode), desc(syncMonths.month));

/** By data set. */
export async function countWaitingMonths(db: Db, scope: MonthScope): Promise<Map<string, number>> {
  const rows = await db
    .select({ dataSet: syncMonths.dataSet, months: count() })
    .from(syncMonths)
    .where(isWaitingIn(scope))
    .groupBy(syncMonths.dataSet);
  return new Map(rows.map(({ dataSet, months }) => [dataSet, months]));
}

/** `readOn` is null for answers that were not believed. */
export const dequeueMonths = (db: Db, dataSet: string, months: DistrictMonth[], readOn: string | null) =>
  upsertAll(
    db,
    syncMonths,
    ['dataSet', 'districtCode', 'month'],
    months.map(({ districtCode, month }) => ({ dataSet, districtCode, month, waiting: false, readOn })),
  );

/** Those that have deals, or that a sync was once asked for. */
export async function readKnownDistricts(db: Db): Promise<string[]> {
  const districtsIn = (table: typeof coverage | typeof syncMonths) =>
    db.select({ code: table.districtCode }).from(table);
  return (await districtsIn(coverage).union(districtsIn(syncMonths))).map(({ code }) => code);
}

export function readLastCoveredMonths(db: Db, districts: string[]) {
  const { districtCode, type, kind, month } = coverage;
  return db
    .select({ districtCode, type, kind, month: max(month).mapWith(String) })
    .from(coverage)
    .where(isAnyOf(districtCode, districts))
    .groupBy(districtCode, type, kind);
}
