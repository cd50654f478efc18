import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { PropertyFacts, SizeFacts } from '../../domain/properties/entry';
import type { Db } from '../../infrastructure/database/database';
import { isLive } from '../deals/conditions';
import { deals } from '../schema/deals';
import { sizeFigures } from '../schema/market';
import { properties } from '../schema/properties';
import { propertySchoolDistricts as schoolLinks } from '../schema/schools';

/** For each district, a value that changes with any row that the catalogue reads: `xmin` grows with each write. */
export async function readDistrictStamps(db: Db): Promise<{ code: string; stamp: string }[]> {
  const { rows } = await db.execute<{ code: string; stamp: string }>(sql`
    select ${properties.districtCode} as code, count(*) || ':' || sum(writer::text::bigint) as stamp
    from (
      select id as property_id, xmin as writer from ${properties}
      union all select property_id, xmin from ${sizeFigures}
      union all select property_id, xmin from ${schoolLinks}
    ) written join ${properties} on ${properties.id} = written.property_id
    group by 1`);
  return rows;
}

export const readPropertyFacts = (db: Db, districtCode: string): Promise<PropertyFacts[]> =>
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
      schoolDistrictId: schoolLinks.districtId,
    })
    .from(properties)
    .leftJoin(schoolLinks, and(eq(schoolLinks.propertyId, properties.id), eq(schoolLinks.level, 'middle')))
    .where(eq(properties.districtCode, districtCode));

const latestSaleWhole = sql<SizeFacts['latestSaleWhole']>`case when ${sizeFigures.size} = 0 then (
  select json_build_object('price', ${deals.price}, 'areaM2', ${deals.areaM2}) from ${deals}
  where ${deals.propertyId} = ${sizeFigures.propertyId} and ${deals.dealDate} = ${sizeFigures.latestSaleDate}
    and ${deals.kind} = 'sale' and ${isLive} and not ${deals.share}
  order by abs(${deals.price} - ${deals.areaM2} * ${sizeFigures.latestSalePrice}) limit 1
) end`;

export const readSizeFacts = (
  db: Db,
  districtCode: string,
): Promise<(SizeFacts & { propertyId: number })[]> =>
  db
    .select({ ...getTableColumns(sizeFigures), latestSaleWhole })
    .from(sizeFigures)
    .innerJoin(properties, eq(properties.id, sizeFigures.propertyId))
    .where(eq(properties.districtCode, districtCode))
    .orderBy(sizeFigures.size);
