import { and, eq, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { toMonthNumber } from '@apt/contract/dates';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import type { PriceModel } from '../../domain/market/valuation';
import type { Db } from '../../infrastructure/database/database';
import { coverage } from '../schema/deals';
import { priceModels } from '../schema/market';
import { properties } from '../schema/properties';

export interface MarketScope {
  districtCode: string;
  type: PropertyType;
}

/** Every district and type that has properties, or had them when its figures were last made. */
export const readMarketScopes = (db: Db): Promise<MarketScope[]> =>
  union(
    db.selectDistinct({ districtCode: properties.districtCode, type: properties.type }).from(properties),
    db.select({ districtCode: priceModels.districtCode, type: priceModels.type }).from(priceModels),
  ).orderBy(sql`1, 2`);

/** Month numbers, ascending. */
export async function readCoveredMonths(
  db: Db,
  { districtCode, type }: MarketScope,
): Promise<Record<DealKind, number[]>> {
  const rows = await db
    .select({ kind: coverage.kind, month: coverage.month })
    .from(coverage)
    .where(and(eq(coverage.districtCode, districtCode), eq(coverage.type, type)))
    .orderBy(coverage.month);
  const months: Record<DealKind, number[]> = { sale: [], lease: [], monthly: [] };
  for (const { kind, month } of rows) months[kind].push(toMonthNumber(month));
  return months;
}

export interface SaleMarket extends MarketScope {
  asOf: number;
  dealCount: number;
  model: PriceModel;
}

/** Every district and type that has sales. */
export async function readSaleMarkets(db: Db): Promise<SaleMarket[]> {
  const rows = await db
    .select()
    .from(priceModels)
    .where(eq(priceModels.kind, 'sale'))
    .orderBy(priceModels.districtCode, priceModels.type);
  return rows.map((row) => ({ ...row, asOf: toMonthNumber(row.asOf) }));
}
