import type { Trend } from '@apt/contract/api/trends';
import { toDayNumber, toMonthNumber } from '@apt/contract/dates';
import type { DealKind } from '@apt/contract/vocabulary';
import { and, eq } from 'drizzle-orm';
import type { DrawnDeal } from '../../domain/trends/trend';
import type { Db } from '../../infrastructure/database/database';
import { announcedPrices } from '../schema/announced';
import { deals } from '../schema/deals';
import { sizeFigures } from '../schema/market';
import { properties } from '../schema/properties';

export async function readTrendProperty(db: Db, id: number) {
  const { type, districtCode, households } = properties;
  const [property] = await db
    .select({ type, districtCode, households, mostTradedSize: sizeFigures.size })
    .from(properties)
    .leftJoin(sizeFigures, and(eq(sizeFigures.propertyId, properties.id), eq(sizeFigures.mostTraded, true)))
    .where(eq(properties.id, id));
  return property;
}

export async function readCancelledDeals(
  db: Db,
  propertyId: number,
): Promise<(DrawnDeal & { kind: DealKind })[]> {
  const { kind, dealDate, areaM2, size, floor, price, monthlyRent, share } = deals;
  const rows = await db
    .select({ kind, dealDate, areaM2, size, floor, price, monthlyRent, share })
    .from(deals)
    .where(and(eq(deals.propertyId, propertyId), eq(deals.cancelled, true)))
    .orderBy(dealDate, price);
  return rows.map((row) => ({
    ...row,
    day: toDayNumber(row.dealDate),
    month: toMonthNumber(row.dealDate),
    monthlyRent: row.monthlyRent ?? 0,
  }));
}

export const readAnnouncedYears = (
  db: Db,
  propertyId: number,
): Promise<(Trend['announced'][number] & { size: number })[]> =>
  db
    .select({ size: announcedPrices.size, year: announcedPrices.year, price: announcedPrices.price })
    .from(announcedPrices)
    .where(eq(announcedPrices.propertyId, propertyId))
    .orderBy(announcedPrices.year);
