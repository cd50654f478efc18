import type { RegionLevel } from '@apt/contract/vocabulary';
import { and, eq, not } from 'drizzle-orm';
import type { RegionOutline } from '../../domain/regions/outlines';
import type { Region } from '../../domain/regions/region';
import { copyInto, copyLine } from '../../infrastructure/database/copy';
import type { Db } from '../../infrastructure/database/database';
import { insertAll } from '../bulk';
import { regionOutlines, regions } from '../schema/regions';

export const hasRegions = async (db: Db): Promise<boolean> =>
  (await db.select({ code: regions.code }).from(regions).limit(1)).length > 0;

export async function insertRegions(tx: Db, rows: Region[], outlines: RegionOutline[]): Promise<void> {
  await insertAll(tx, regions, rows);
  const lines = outlines.map(({ code, geometry }) => copyLine([code, JSON.stringify(geometry)]));
  await copyInto(tx, 'region_outlines (code, geometry)', lines.join(''));
}

export const readRegions = (db: Db): Promise<Region[]> => db.select().from(regions).orderBy(regions.code);

/** The outlines of today's regions of one level. */
export const readRegionOutlines = (db: Db, level: RegionLevel): Promise<RegionOutline[]> =>
  db
    .select({ code: regions.code, geometry: regionOutlines.geometry })
    .from(regionOutlines)
    .innerJoin(regions, eq(regions.code, regionOutlines.code))
    .where(and(eq(regions.level, level), not(regions.retired)));
