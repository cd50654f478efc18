import { sql } from 'drizzle-orm';
import type { PropertyFacts, SizeFacts } from '../../domain/properties/entry';
import type { Db } from '../../infrastructure/database/database';
import { sizeFigures } from '../schema/market';
import { properties } from '../schema/properties';

export const readPropertyFacts = (db: Db): Promise<PropertyFacts[]> =>
  db
    .select({
      id: properties.id,
      type: properties.type,
      name: properties.name,
      formerNames: properties.formerNames,
      regionCode: properties.regionCode,
      districtCode: properties.districtCode,
      address: properties.address,
      roadAddress: properties.roadAddress,
      masked: properties.masked,
      yearBuilt: properties.yearBuilt,
      households: properties.households,
      lat: properties.lat,
      lng: properties.lng,
      schoolDistrictId: sql<number | null>`null`,
    })
    .from(properties);

export const readSizeFacts = (db: Db): Promise<(SizeFacts & { propertyId: number })[]> =>
  db.select().from(sizeFigures).orderBy(sizeFigures.propertyId, sizeFigures.size);
