import { sql } from 'drizzle-orm';
import type { DetailExtras } from '../../domain/properties/detail';
import type { Db } from '../../infrastructure/database/database';
import { announcedPrices } from '../schema/announced';
import { developmentAreas, developmentLinks } from '../schema/development';
import { listingFigures } from '../schema/listings';
import { properties } from '../schema/properties';
import { registers } from '../schema/registers';

export async function readDetailExtras(db: Db, propertyId: number): Promise<DetailExtras> {
  const { rows } = await db.execute<Pick<DetailExtras, keyof DetailExtras>>(sql`
    select
      to_json(array(
        select distinct on (size) json_build_object('size', size, 'year', year, 'price', price)
        from ${announcedPrices} where property_id = ${propertyId} order by size, year desc
      )) as announced,
      to_json(array(
        select json_build_object('size', size, 'lowest', lowest_price, 'count', count)
        from ${listingFigures} where property_id = ${propertyId} and kind = 'sale'
      )) as listings,
      (
        select json_build_object('id', id::text, 'kind', kind, 'stage', stage, 'complexId', complex_id::text)
        from ${developmentLinks} join ${developmentAreas} on id = area_id
        where ${propertyId} in (property_id, complex_id) order by id limit 1
      ) as zone,
      exists(
        select from ${properties} join ${registers} using (region_code, lot)
        where ${properties.id} = ${propertyId} and not masked and ${registers.village} is not distinct from ${properties.village}
      ) as "hasRegisters"`);
  return rows[0]!;
}
