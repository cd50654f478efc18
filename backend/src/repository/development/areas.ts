import type { DevelopmentKind } from '@apt/contract/api/development';
import type { OffsetPaging } from '@apt/contract/paging';
import { and, count, eq, like, or, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { insertAll } from '../bulk';
import { developmentAreas as areas, developmentLinks as links } from '../schema/development';
import { properties as complexes } from '../schema/properties';

export interface AreaFilter {
  id?: number;
  kind?: DevelopmentKind;
  regionCode?: string;
  propertyId?: number;
}

const ofArea = eq(links.areaId, areas.id);

const matching = ({ id, kind, regionCode, propertyId }: AreaFilter) =>
  and(
    id === undefined ? undefined : eq(areas.id, id),
    kind && eq(areas.kind, kind),
    regionCode ? like(links.regionCode, `${regionCode}%`) : undefined,
    propertyId === undefined
      ? undefined
      : or(eq(links.propertyId, propertyId), eq(links.complexId, propertyId)),
  );

export const readAreas = (db: Db, filter: AreaFilter, { limit, cursor }: OffsetPaging) =>
  db
    .select({ area: areas, regionCode: links.regionCode, propertyId: links.propertyId, complex: complexes })
    .from(areas)
    .leftJoin(links, ofArea)
    .leftJoin(complexes, eq(complexes.id, links.complexId))
    .where(matching(filter))
    .orderBy(sql`${areas.designatedOn} desc nulls last`, areas.id)
    .limit(limit)
    .offset(cursor);

export type AreaRow = Awaited<ReturnType<typeof readAreas>>[number];

export async function countAreas(db: Db, filter: AreaFilter): Promise<number> {
  const [row] = await db
    .select({ total: count() })
    .from(areas)
    .leftJoin(links, ofArea)
    .where(matching(filter));
  return row!.total;
}

export function readAreasToLink(db: Db) {
  const { id, name, address, kind, lat, lng, designatedOn } = areas;
  return db.select({ id, name, address, kind, lat, lng, designatedOn }).from(areas).orderBy(id);
}

export const replaceLinks = (db: Db, rows: (typeof links.$inferInsert)[]): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.delete(links);
    await insertAll(tx, links, rows);
  });
