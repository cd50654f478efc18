import type { GapFilter } from '@apt/contract/api/console';
import type { OffsetPaging } from '@apt/contract/paging';
import { and, inArray, eq, isNull, not, or, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { properties } from '../schema/properties';

const { id, type, name, address, yearBuilt, households, lat, lng, masked } = properties;

const LACKS = {
  coordinates: isNull(lat),
  households: and(isNull(households), not(inArray(type, ['land', 'commercial', 'office', 'shop']))),
};

/** Deals with a masked lot are not one place, so there is nothing to fill in for them. */
const matching = (filter: GapFilter) =>
  and(
    not(masked),
    filter.lacking ? LACKS[filter.lacking] : or(LACKS.coordinates, LACKS.households),
    filter.type && eq(type, filter.type),
    filter.address ? sql`strpos(${address}, ${filter.address.normalize()}) > 0` : undefined,
  );

export function selectIncomplete(db: Db, filter: GapFilter, paging?: OffsetPaging) {
  const all = db
    .select({ id: sql<string>`${id}::text`, type, name, address, yearBuilt, households, lat, lng })
    .from(properties)
    .where(matching(filter))
    .orderBy(properties.regionCode, id);
  return paging ? all.limit(paging.limit).offset(paging.cursor) : all;
}

export const countIncomplete = (db: Db, filter: GapFilter): Promise<number> =>
  db.$count(properties, matching(filter));
