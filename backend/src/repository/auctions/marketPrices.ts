import { sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { priceIndexes, sizeFigures } from '../schema/market';
import { properties } from '../schema/properties';

export type DatedMarketPrice = { price: number | null; month: string };

/**
 * For each request, in order, the size's market price. For a month that has passed it is moved back along
 * the district's index, and is null if the index does not reach that month.
 */
export async function readMarketPrices(
  db: Db,
  wanted: { id?: number; size?: number; month: string }[],
): Promise<DatedMarketPrice[]> {
  const levelIn = (month: string) => sql`(
    select log_levels[left(${sql.raw(month)}, 4)::int * 12 + right(${sql.raw(month)}, 2)::int - first_month]
    from ${priceIndexes} curve
    where (curve.region_code, curve.type, curve.kind) = (property.district_code, property.type, 'sale'))`;
  const { rows } = await db.execute<DatedMarketPrice>(sql`
    select least(wanted.month, figures.as_of) as month,
      figures.market_price * case when wanted.month >= figures.as_of then 1
        else exp(${levelIn('wanted.month')} - ${levelIn('figures.as_of')}) end as price
    from rows from (json_to_recordset(${JSON.stringify(wanted)}) as (id int, size int, month text))
      with ordinality wanted
    left join ${sizeFigures} figures on (figures.property_id, figures.size) = (wanted.id, wanted.size)
    left join ${properties} property on property.id = wanted.id
    order by wanted.ordinality`);
  return rows;
}
