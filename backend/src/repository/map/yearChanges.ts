import { sql } from 'drizzle-orm';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import type { Db } from '../../infrastructure/database/database';
import { priceIndexes } from '../schema/market';

/** For each region, the log change of its index over the twelve months to its last one. */
export async function readYearChanges(
  db: Db,
  type: PropertyType,
  kind: DealKind,
): Promise<Map<string, number>> {
  const { rows } = await db.execute<{ code: string; change: number }>(sql`
    select region_code as code, change
    from ${priceIndexes},
      lateral (select log_levels[cardinality(log_levels)] - log_levels[cardinality(log_levels) - 12] as change) yearly
    where type = ${type} and kind = ${kind} and change is not null`);
  return new Map(rows.map(({ code, change }) => [code, change]));
}
