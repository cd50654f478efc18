import { and, eq, sql } from 'drizzle-orm';
import type { PropertyType } from '@apt/contract/vocabulary';
import type { MacroValue } from '../../domain/forecast/macro';
import type { SiteFacts } from '../../domain/forecast/sites';
import type { Position } from '../../domain/surroundings';
import type { Db } from '../../infrastructure/database/database';
import { macroValues } from '../schema/forecast';
import { places } from '../schema/places';
import { properties } from '../schema/properties';
import { propertySchoolDistricts as assigned, schoolDistricts } from '../schema/schools';

export const readMacro = (db: Db): Promise<MacroValue[]> => db.select().from(macroValues);

export const readStations = (db: Db): Promise<Position[]> =>
  db.select({ lat: places.lat, lng: places.lng }).from(places).where(eq(places.category, 'subway'));

export const readSiteFacts = (db: Db, type: PropertyType): Promise<SiteFacts[]> =>
  db
    .select({
      id: properties.id,
      districtCode: properties.districtCode,
      yearBuilt: properties.yearBuilt,
      households: properties.households,
      lat: properties.lat,
      lng: properties.lng,
      schoolDistanceM: assigned.distanceM,
      schoolRank: sql<
        number | null
      >`${schoolDistricts.rank}::float8 / nullif(${schoolDistricts.rankedCount}, 0)`,
    })
    .from(properties)
    .leftJoin(assigned, and(eq(assigned.propertyId, properties.id), eq(assigned.level, 'middle')))
    .leftJoin(schoolDistricts, eq(schoolDistricts.id, assigned.districtId))
    .where(eq(properties.type, type));
