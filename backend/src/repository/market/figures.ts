import { and, between, eq, inArray, like, notExists, sql, type SQL } from 'drizzle-orm';
import { fromMonthNumber, toMonthNumber } from '@apt/contract/dates';
import type { PropertyType } from '@apt/contract/vocabulary';
import type { IndexPoint } from '../../domain/market/curve';
import { PRICED_KINDS, type PricedKind } from '../../domain/market/deals';
import type { MarketIndex } from '../../domain/market/districtMarket';
import type { DistrictIndex } from '../../domain/market/priceIndex';
import type { Markets, SizeFigures } from '../../domain/market/sizeFigures';
import { copyInto, copyLine } from '../../infrastructure/database/copy';
import type { Db } from '../../infrastructure/database/database';
import { insertAll } from '../bulk';
import { priceIndex, priceModels, sizeFigures } from '../schema/market';
import { properties } from '../schema/properties';
import type { MarketScope } from './scopes';

export interface IndexKey {
  regionCode: string;
  type: PropertyType;
  kind: PricedKind;
}

const isIndex = ({ regionCode, type, kind }: IndexKey): SQL | undefined =>
  and(eq(priceIndex.regionCode, regionCode), eq(priceIndex.type, type), eq(priceIndex.kind, kind));

const isWithin = (districtCode: string): SQL =>
  between(priceIndex.regionCode, districtCode, `${districtCode}99999`);

async function insertIndexes(tx: Db, indexes: (IndexKey & { points: IndexPoint[] })[]): Promise<void> {
  const lines = indexes.flatMap(({ regionCode, type, kind, points }) =>
    points.map(({ month, logLevel }) => copyLine([regionCode, type, kind, fromMonthNumber(month), logLevel])),
  );
  if (lines.length === 0) return;
  await copyInto(tx, 'price_index (region_code, type, kind, month, log_level)', lines.join(''));
}

/** Swaps everything that is stored for a district and type in one transaction. */
export function replaceDistrictFigures(
  db: Db,
  { districtCode, type }: MarketScope,
  markets: Markets,
  figures: SizeFigures[],
): Promise<void> {
  return db.transaction(async (tx) => {
    const members = tx
      .select({ id: properties.id })
      .from(properties)
      .where(and(eq(properties.districtCode, districtCode), eq(properties.type, type)));
    await tx.delete(sizeFigures).where(inArray(sizeFigures.propertyId, members));
    await insertAll(tx, sizeFigures, figures);

    await tx.delete(priceIndex).where(and(isWithin(districtCode), eq(priceIndex.type, type)));
    await tx
      .delete(priceModels)
      .where(and(eq(priceModels.districtCode, districtCode), eq(priceModels.type, type)));
    for (const kind of PRICED_KINDS) {
      const market = markets[kind];
      if (!market) continue;
      const { asOf, dealCount, model, districtIndex, dongIndexes } = market;
      await tx
        .insert(priceModels)
        .values({ districtCode, type, kind, asOf: fromMonthNumber(asOf), dealCount, model });
      const regions = [[districtCode, districtIndex] as const, ...dongIndexes];
      await insertIndexes(
        tx,
        regions.map(([regionCode, points]) => ({ regionCode, type, kind, points })),
      );
    }
  });
}

export function replaceIndex(db: Db, key: IndexKey, points: IndexPoint[]): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(priceIndex).where(isIndex(key));
    await insertIndexes(tx, [{ ...key, points }]);
  });
}

const pointList = sql<[string, number][] | null>`
  json_agg(json_build_array(${priceIndex.month}, ${priceIndex.logLevel}) order by ${priceIndex.month})`;

const toPoints = (list: [string, number][] | null = null): IndexPoint[] =>
  (list ?? []).map(([month, logLevel]) => ({ month: toMonthNumber(month), logLevel }));

export async function readIndex(db: Db, key: IndexKey): Promise<IndexPoint[]> {
  const [row] = await db.select({ points: pointList }).from(priceIndex).where(isIndex(key));
  return toPoints(row?.points);
}

/** The indexes of a district and of its dongs. */
export async function readIndexesWithin(
  db: Db,
  { regionCode, type, kind }: IndexKey,
): Promise<Pick<MarketIndex, 'districtIndex' | 'dongIndexes'>> {
  const rows = await db
    .select({ code: priceIndex.regionCode, points: pointList })
    .from(priceIndex)
    .where(and(isWithin(regionCode), eq(priceIndex.type, type), eq(priceIndex.kind, kind)))
    .groupBy(priceIndex.regionCode);
  const dongIndexes = new Map(rows.map(({ code, points }) => [code, toPoints(points)]));
  const districtIndex = dongIndexes.get(regionCode) ?? [];
  dongIndexes.delete(regionCode);
  return { districtIndex, dongIndexes };
}

/** The indexes of a province's districts. */
export async function readDistrictIndexes(
  db: Db,
  { regionCode, type, kind }: IndexKey,
): Promise<DistrictIndex[]> {
  const points = db
    .select({ points: pointList.as('points') })
    .from(priceIndex)
    .where(
      and(
        eq(priceIndex.regionCode, priceModels.districtCode),
        eq(priceIndex.type, type),
        eq(priceIndex.kind, kind),
      ),
    )
    .as('listed');
  const rows = await db
    .select({ weight: priceModels.dealCount, points: points.points })
    .from(priceModels)
    .crossJoinLateral(points)
    .where(
      and(
        like(priceModels.districtCode, `${regionCode}%`),
        eq(priceModels.type, type),
        eq(priceModels.kind, kind),
      ),
    )
    .orderBy(priceModels.districtCode);
  return rows.map((row) => ({ weight: row.weight, points: toPoints(row.points) }));
}

export async function deleteFiguresOf(tx: Db, propertyId: number): Promise<void> {
  await tx.delete(sizeFigures).where(eq(sizeFigures.propertyId, propertyId));
}

export async function deleteFiguresOfLostProperties(db: Db): Promise<void> {
  const owner = db
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.id, sizeFigures.propertyId));
  await db.delete(sizeFigures).where(notExists(owner));
}
