import type { Trend } from '@apt/contract/api/trends';
import type { DealKind } from '@apt/contract/vocabulary';
import { sql } from 'drizzle-orm';
import type { DrawnDeal } from '../../domain/trends/trend';
import type { Db } from '../../infrastructure/database/database';
import { announcedPrices } from '../schema/announced';
import { deals } from '../schema/deals';

type TrendExtras = {
  cancelled: (DrawnDeal & { kind: DealKind })[];
  announced: (Trend['announced'][number] & { size: number })[];
};

/** What a trend shows besides live deals, oldest first. */
export async function readTrendExtras(db: Db, propertyId: number): Promise<TrendExtras> {
  const { rows } = await db.execute<TrendExtras>(sql`
    select
      to_json(array(
        select json_build_object(
          'kind', kind, 'day', deal_date - date '1970-01-01',
          'month', extract(year from deal_date) * 12 + extract(month from deal_date) - 1,
          'areaM2', area_m2, 'size', size, 'floor', floor,
          'price', price, 'monthlyRent', coalesce(monthly_rent, 0), 'share', share
        )
        from ${deals} where property_id = ${propertyId} and cancelled order by deal_date, price
      )) as cancelled,
      to_json(array(
        select json_build_object('size', size, 'year', year, 'price', price)
        from ${announcedPrices} where property_id = ${propertyId} order by year
      )) as announced`);
  return rows[0]!;
}
