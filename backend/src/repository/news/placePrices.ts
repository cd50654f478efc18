import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { coverage } from '../schema/deals';
import { priceIndexes } from '../schema/market';

/** The last months of each region's index of apartment sales. */
export function readIndexEnds(db: Db, months: number) {
  const { regionCode, firstMonth, logLevels, type, kind } = priceIndexes;
  const skipped = sql`greatest(0, cardinality(${logLevels}) - ${months})`;
  return db
    .select({
      regionCode,
      firstMonth: sql<number>`${firstMonth} + ${skipped}`,
      logLevels: sql<(number | null)[]>`to_json(${logLevels}[${skipped} + 1:])`,
    })
    .from(priceIndexes)
    .where(and(eq(type, 'apartment'), eq(kind, 'sale')));
}

/** Each district's latest month whose apartment sales are fully reported. */
export function readLastFullMonths(db: Db) {
  const { districtCode, month, type, kind, state } = coverage;
  return db
    .select({ districtCode, month: sql<string>`max(${month})` })
    .from(coverage)
    .where(and(eq(type, 'apartment'), eq(kind, 'sale'), eq(state, 'complete')))
    .groupBy(districtCode);
}
