import type { LayerItem } from '@apt/contract/api/map';
import { desc, eq, isNotNull, sql, type Column } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { developmentAreas } from '../schema/development';
import { places } from '../schema/places';
import { schoolDistrictOutlines, schoolDistricts, schools } from '../schema/schools';

const asText = (id: Column) => sql<string>`${id}::text`;

/** Stations come first, since they matter most to a buyer. */
export function readPlaces(db: Db, layer: typeof places.$inferSelect.layer): Promise<LayerItem[]> {
  const { id, name, category, detail, lat, lng, outline } = places;
  return db
    .select({ id: asText(id), name, category, detail, lat, lng, outline })
    .from(places)
    .where(eq(places.layer, layer))
    .orderBy(sql`${category} is distinct from 'subway'`, places.key);
}

export function readSchools(db: Db): Promise<LayerItem[]> {
  const { id, name, level, lat, lng } = schools;
  return db.select({ id, name, category: level, lat, lng }).from(schools).orderBy(desc(level), id);
}

export function readSchoolDistricts(db: Db): Promise<LayerItem[]> {
  const { id, name, level, rank, lat, lng } = schoolDistricts;
  return db
    .select({
      id,
      name,
      rank,
      category: sql<string>`${level} || 'District'`,
      lat: sql<number>`${lat}`,
      lng: sql<number>`${lng}`,
      outline: schoolDistrictOutlines.geometry,
    })
    .from(schoolDistricts)
    .leftJoin(schoolDistrictOutlines, eq(schoolDistrictOutlines.districtId, id))
    .where(isNotNull(lat))
    .orderBy(rank, id);
}

export function readZones(db: Db): Promise<LayerItem[]> {
  const { id, name, kind, stage, lat, lng, polygon, plannedHouseholds } = developmentAreas;
  return db
    .select({ id: asText(id), name, category: kind, detail: stage, lat, lng, outline: polygon })
    .from(developmentAreas)
    .orderBy(sql`${plannedHouseholds} desc nulls last`, id);
}
