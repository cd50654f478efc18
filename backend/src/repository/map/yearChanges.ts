import { sql } from 'drizzle-orm';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import type { Db } from '../../infrastructure/database/database';
import { priceIndex } from '../schema/market';
import { regions } from '../schema/regions';

/** For each region, the log change of its index over the twelve months to its last one. */
export async function readYearChanges(
  db: Db,
  type: PropertyType,
  kind: DealKind,
): Promise<Map<string, number>> {
  const series = sql`${priceIndex} where region_code = regions.code and type = ${type} and kind = ${kind}`;
  const { rows } = await db.execute<{ code: string; change: number }>(sql`
    select regions.code, latest.log_level - earlier.log_level as change
    from ${regions},
      lateral (select month, log_level from ${series} order by month desc limit 1) latest,
      lateral (
        select log_level from ${series} and month = (left(latest.month, 4)::int - 1) || right(latest.month, 3) limit 1
      ) earlier
    where not regions.retired`);
  return new Map(rows.map(({ code, change }) => [code, change]));
}
