import type { listTransactions, Transaction } from '@apt/contract/api/properties';
import { lastDayOf } from '@apt/contract/dates';
import type { ParsedRequestOf } from '@apt/contract/endpoint';
import { and, eq, gte, lte, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { setsPriceLevel } from '../deals/conditions';
import { deals } from '../schema/deals';

export type DealSelection = ParsedRequestOf<typeof listTransactions>['query'];

const isMonth = (dayOrMonth: string): boolean => dayOrMonth.length === 7;

/** One page and the total, in one trip. A record is judged against the whole history, whatever is selected. */
export async function readTransactions(
  db: Db,
  property: { id: number; masked: boolean },
  { kind, size, from, to, minFloor, maxFloor, limit, cursor }: DealSelection,
): Promise<{ items: Transaction[]; total: number }> {
  const history = and(
    eq(deals.propertyId, property.id),
    kind && eq(deals.kind, kind),
    size ? eq(deals.size, size) : undefined,
  );
  const selected = and(
    sql`true`,
    from ? gte(deals.dealDate, isMonth(from) ? `${from}-01` : from) : undefined,
    to ? lte(deals.dealDate, isMonth(to) ? lastDayOf(to) : to) : undefined,
    minFloor === undefined ? undefined : gte(deals.floor, minFloor),
    maxFloor === undefined ? undefined : lte(deals.floor, maxFloor),
  );
  // The deals of a masked group are of different places, and a deposit says little without its rent.
  const canSetRecord = sql`${!property.masked} and kind <> 'monthly' and sets_level`;
  const newestFirst = sql`deal_date desc, size desc, coalesce(floor, 0) desc, price desc, monthly_rent desc, id desc`;

  // All days before the page count as one, so that the history is never sorted.
  const { rows } = await db.execute<{ items: Transaction[] | null; total: number }>(sql`
    with history as not materialized (
      select *, ${selected} as is_selected, ${setsPriceLevel} as sets_level from ${deals} where ${history}
    ), page as (
      select * from history where is_selected order by ${newestFirst} limit ${limit} offset ${cursor}
    ), days as (
      select size, kind, greatest(deal_date, (select min(deal_date) - 1 from page)) as deal_date,
        count(*) filter (where is_selected) as selected, max(price) filter (where sets_level) as peak
      from history group by 1, 2, 3
    ), peaks as materialized (
      select size, kind, deal_date, max(peak) over (
        partition by size, kind order by deal_date rows between unbounded preceding and 1 preceding
      ) as earlier_peak
      from days
    )
    select (select coalesce(sum(selected), 0)::int from days) as total, json_agg(json_build_object(
        'id', id::text, 'propertyId', ${String(property.id)}::text, 'kind', kind, 'dealDate', deal_date,
        'areaM2', area_m2, 'floor', floor, 'price', price, 'deposit', case when kind <> 'sale' then price end,
        'monthlyRent', monthly_rent, 'cancelled', cancelled, 'direct', direct, 'renewal', renewal, 'share', share,
        'recordHigh', (${canSetRecord} and price > earlier_peak) is true
      ) order by ${newestFirst}) as items
    from page join peaks using (size, kind, deal_date)`);
  return { items: rows[0]!.items ?? [], total: rows[0]!.total };
}
