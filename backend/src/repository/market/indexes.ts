import { range } from 'd3-array';
import { and, between, eq, like, type SQL } from 'drizzle-orm';
import type { PropertyType } from '@apt/contract/vocabulary';
import type { IndexPoint } from '../../domain/market/curve';
import type { PricedKind } from '../../domain/market/deals';
import type { MarketIndex } from '../../domain/market/districtMarket';
import type { DistrictIndex } from '../../domain/market/priceIndex';
import type { Db } from '../../infrastructure/database/database';
import { insertAll, isAnyOf } from '../bulk';
import { priceIndexes, priceModels } from '../schema/market';
import type { MarketScope } from './scopes';

interface Series {
  type: PropertyType;
  kind: PricedKind;
}
type IndexKey = Series & { regionCode: string };

const isSeries = ({ type, kind }: Series) => and(eq(priceIndexes.type, type), eq(priceIndexes.kind, kind));

const isWithin = (districtCode: string): SQL =>
  between(priceIndexes.regionCode, districtCode, `${districtCode}99999`);

export function insertIndexes(tx: Db, indexes: (IndexKey & { points: IndexPoint[] })[]): Promise<void> {
  const rows = indexes.flatMap(({ points, ...key }) => {
    if (points.length === 0) return [];
    const levels = new Map(points.map(({ month, logLevel }) => [month, logLevel]));
    const months = range(points[0]!.month, points.at(-1)!.month + 1);
    return { ...key, firstMonth: months[0]!, logLevels: months.map((month) => levels.get(month) ?? null) };
  });
  return insertAll(tx, priceIndexes, rows);
}

export async function deleteIndexesWithin(tx: Db, { districtCode, type }: MarketScope): Promise<void> {
  await tx.delete(priceIndexes).where(and(isWithin(districtCode), eq(priceIndexes.type, type)));
}

export function replaceIndex(db: Db, key: IndexKey, points: IndexPoint[]): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(priceIndexes).where(and(eq(priceIndexes.regionCode, key.regionCode), isSeries(key)));
    await insertIndexes(tx, [{ ...key, points }]);
  });
}

async function readWhere(db: Db, regions: SQL, series: Series): Promise<Map<string, IndexPoint[]>> {
  const rows = await db
    .select()
    .from(priceIndexes)
    .where(and(regions, isSeries(series)));
  return new Map(
    rows.map(({ regionCode, firstMonth, logLevels }) => [
      regionCode,
      logLevels.flatMap((logLevel, step) =>
        logLevel === null ? [] : { month: firstMonth + step, logLevel },
      ),
    ]),
  );
}

/** By region code. A region with no index is left out. */
export const readIndexes = (db: Db, codes: string[], series: Series): Promise<Map<string, IndexPoint[]>> =>
  readWhere(db, isAnyOf(priceIndexes.regionCode, codes), series);

export const readIndex = async (db: Db, key: IndexKey): Promise<IndexPoint[]> =>
  (await readIndexes(db, [key.regionCode], key)).get(key.regionCode) ?? [];

/** The indexes of a district and of its dongs. */
export async function readIndexesWithin(
  db: Db,
  key: IndexKey,
): Promise<Pick<MarketIndex, 'districtIndex' | 'dongIndexes'>> {
  const dongIndexes = await readWhere(db, isWithin(key.regionCode), key);
  const districtIndex = dongIndexes.get(key.regionCode) ?? [];
  dongIndexes.delete(key.regionCode);
  return { districtIndex, dongIndexes };
}

/** The indexes of a province's districts. */
export async function readDistrictIndexes(db: Db, key: IndexKey): Promise<DistrictIndex[]> {
  const districts = await db
    .select({ code: priceModels.districtCode, weight: priceModels.dealCount })
    .from(priceModels)
    .where(
      and(
        like(priceModels.districtCode, `${key.regionCode}%`),
        eq(priceModels.type, key.type),
        eq(priceModels.kind, key.kind),
      ),
    )
    .orderBy(priceModels.districtCode);
  const indexes = await readIndexes(
    db,
    districts.map(({ code }) => code),
    key,
  );
  return districts.map(({ code, weight }) => ({ weight, points: indexes.get(code) ?? [] }));
}
