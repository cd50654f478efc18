import type { Trend } from '@apt/contract/api/trends';
import type { DealKind } from '@apt/contract/vocabulary';
import { sql } from 'drizzle-orm';
import type { DealsByKind } from '../../domain/market/deals';
import type { DrawnDeal } from '../../domain/trends/trend';
import type { Db } from '../../infrastructure/database/database';
import { PACKED_COLUMNS, unpackDeals, type PackedDeals } from '../market/liveDeals';
import { announcedPrices } from '../schema/announced';
import { deals } from '../schema/deals';

type TrendExtras = {
  cancelled: (DrawnDeal & { kind: DealKind })[];
  announced: (Trend['announced'][number] & { size: number })[];
};

/** A property's live and cancelled deals and its announced prices, oldest first, in one trip. */
export async function readHistory(db: Db, propertyId: number): Promise<TrendExtras & { live: DealsByKind }> {
  const { rows } = await db.execute<TrendExtras & PackedDeals>(sql`
    select
      ${PACKED_COLUMNS},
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
      )) as announced
    from ${deals} where property_id = ${propertyId} and not cancelled`);
  const { cancelled, announced } = rows[0]!;
  return { live: unpackDeals(rows[0]!), cancelled, announced };
}
