import { and, eq, sql } from 'drizzle-orm';
import { fromDayNumber, toMonthNumber } from '@apt/contract/dates';
import { sizeOf } from '@apt/contract/sizes';
import { DEAL_KINDS, type DealKind, type PropertyType } from '@apt/contract/vocabulary';
import { oldestFirst, type DealsByKind, type TradedProperty } from '../../domain/market/deals';
import type { Db } from '../../infrastructure/database/database';
import { inBatches, isAnyOf } from '../bulk';
import { deals } from '../schema/deals';
import { properties } from '../schema/properties';

const PROPERTIES_PER_STATEMENT = 12;
const NO_FLOOR = -32768;
const KIND_BITS = 3;
const MARKED = 4;
const OFF_MARKET = 8;
const SHARE = 16;

/** One row a property, each column a run of binary numbers: the driver's cost is by the row and the field. */
export const PACKED_COLUMNS = sql.raw(`
  string_agg(int4send(id), null) as ids,
  string_agg(int4send(deal_date - date '1970-01-01'), null) as days,
  string_agg(float8send(area_m2), null) as areas,
  string_agg(int2send(coalesce(floor, (${NO_FLOOR})::int2)), null) as floors,
  string_agg(int4send(price), null) as prices,
  string_agg(int4send(coalesce(monthly_rent, 0)), null) as rents,
  string_agg(int2send((
    case kind when 'sale' then 0 when 'lease' then 1 else 2 end
    + case (case kind when 'sale' then direct else renewal end)
        when true then ${MARKED + OFF_MARKET} when false then ${MARKED} else 0 end
    + share::int * ${SHARE}
  )::int2), null) as flags`);

export type PackedDeals = Record<'ids' | 'days' | 'areas' | 'floors' | 'prices' | 'rents' | 'flags', Buffer>;

const monthsByDay = new Map<number, number>();

function monthOfDay(day: number): number {
  let month = monthsByDay.get(day);
  if (month === undefined) monthsByDay.set(day, (month = toMonthNumber(fromDayNumber(day))));
  return month;
}

export function unpackDeals(columns: PackedDeals | { ids: null }): DealsByKind {
  const byKind: DealsByKind = { sale: [], lease: [], monthly: [] };
  if (!columns.ids) return byKind;
  const lists = DEAL_KINDS.map((kind) => byKind[kind]);
  for (let row = 0; row < columns.ids.length / 4; row++) {
    const day = columns.days.readInt32BE(row * 4);
    const areaM2 = columns.areas.readDoubleBE(row * 8);
    const floor = columns.floors.readInt16BE(row * 2);
    const bits = columns.flags.readInt16BE(row * 2);
    lists[bits & KIND_BITS]!.push({
      id: columns.ids.readInt32BE(row * 4),
      day,
      month: monthOfDay(day),
      areaM2,
      size: sizeOf(areaM2),
      floor: floor === NO_FLOOR ? null : floor,
      price: columns.prices.readInt32BE(row * 4),
      monthlyRent: columns.rents.readInt32BE(row * 4),
      offMarket: bits & MARKED ? (bits & OFF_MARKET) > 0 : null,
      share: (bits & SHARE) > 0,
    });
  }
  for (const list of lists) list.sort(oldestFirst);
  return byKind;
}

/** The live deals of a few properties, by property id. One that has none is left out. */
export async function readLiveDeals(
  db: Db,
  propertyIds: number[],
  kind?: DealKind,
): Promise<Map<number, DealsByKind>> {
  const { rows } = await db.execute<PackedDeals & { property_id: number }>(sql`
    select property_id, ${PACKED_COLUMNS} from ${deals}
    where ${and(isAnyOf(deals.propertyId, propertyIds), sql`not cancelled`, kind && eq(deals.kind, kind))}
    group by property_id`);
  return new Map(rows.map((row) => [row.property_id, unpackDeals(row)]));
}

/** A district's properties of one type with their live deals, read in statements short enough to share a connection. */
export async function readDistrictDeals(
  db: Db,
  districtCode: string,
  type: PropertyType,
): Promise<TradedProperty[]> {
  const candidates = await db
    .select({ id: properties.id, regionCode: properties.regionCode })
    .from(properties)
    .where(and(eq(properties.districtCode, districtCode), eq(properties.type, type)))
    .orderBy(properties.id);

  const traded: TradedProperty[] = [];
  for (const batch of inBatches(candidates, PROPERTIES_PER_STATEMENT)) {
    const dealsById = await readLiveDeals(
      db,
      batch.map(({ id }) => id),
    );
    for (const property of batch) {
      const found = dealsById.get(property.id);
      if (found) traded.push({ ...property, deals: found });
    }
  }
  return traded;
}
