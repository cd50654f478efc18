import type { MonthState } from '@apt/contract/api/trends';
import { toMonthNumber } from '@apt/contract/dates';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { CoveredMonths } from '../../domain/statistics/monthStates';
import { toIndex, type IndexByMonth } from '../../domain/statistics/priceIndex';
import { byKind } from '../../domain/statistics/tally';
import type { Db } from '../../infrastructure/database/database';
import { readIndexes } from '../market/indexes';
import { coverage } from '../schema/deals';
import { listingVolumes } from '../schema/listings';
import { properties } from '../schema/properties';

const byMonthNumber = <Value>(months: Record<string, Value> = {}): Map<number, Value> =>
  new Map(Object.entries(months).map(([month, value]) => [toMonthNumber(month), value]));

export const readPropertyDistricts = (db: Db): Promise<{ districtCode: string; type: PropertyType }[]> =>
  db.selectDistinct({ districtCode: properties.districtCode, type: properties.type }).from(properties);

export async function readCoveredMonths(
  db: Db,
  districtCode: string,
  type: PropertyType,
): Promise<Record<DealKind, CoveredMonths>> {
  const rows = await db
    .select({
      kind: coverage.kind,
      months: sql<Record<string, MonthState>>`json_object_agg(${coverage.month}, ${coverage.state})`,
    })
    .from(coverage)
    .where(and(eq(coverage.districtCode, districtCode), eq(coverage.type, type)))
    .groupBy(coverage.kind);
  return byKind((kind) => byMonthNumber(rows.find((row) => row.kind === kind)?.months));
}

/** Monthly rents have no index. */
export async function readIndices(
  db: Db,
  codes: string[],
  type: PropertyType,
  kind: DealKind,
): Promise<Map<string, IndexByMonth>> {
  if (kind === 'monthly') return new Map();
  const indexes = await readIndexes(db, codes, { type, kind });
  return new Map(
    [...indexes].map(([code, points]) => [
      code,
      toIndex(new Map(points.map(({ month, logLevel }) => [month, logLevel]))),
    ]),
  );
}

export async function readListingCounts(
  db: Db,
  codes: string[],
  type: PropertyType,
  kind: DealKind,
): Promise<Map<string, Map<number, number>>> {
  const { regionCode, month, count } = listingVolumes;
  const rows = await db
    .select({ regionCode, months: sql<Record<string, number>>`json_object_agg(${month}, ${count})` })
    .from(listingVolumes)
    .where(and(inArray(regionCode, codes), eq(listingVolumes.type, type), eq(listingVolumes.kind, kind)))
    .groupBy(regionCode);
  return new Map(rows.map((row) => [row.regionCode, byMonthNumber(row.months)]));
}
