import { and, eq, inArray, sql } from 'drizzle-orm';
import type { NamedComplex } from '../../domain/news/complexNames';
import type { Db } from '../../infrastructure/database/database';
import { priceIndexes } from '../schema/market';
import { properties } from '../schema/properties';
import { regions } from '../schema/regions';
import { isAnyOf } from './articleReads';

const complex = { id: properties.id, name: properties.name, regionCode: properties.regionCode };

export const readNamedComplexes = (db: Db): Promise<NamedComplex[]> =>
  db
    .select({ ...complex, dongName: regions.name, households: properties.households })
    .from(properties)
    .innerJoin(regions, eq(regions.code, properties.regionCode))
    .where(inArray(properties.type, ['apartment', 'officetel', 'presale']))
    .orderBy(properties.id);

export const readComplexes = async (
  db: Db,
  ids: number[],
): Promise<Pick<NamedComplex, keyof typeof complex>[]> =>
  ids.length === 0 ? [] : db.select(complex).from(properties).where(isAnyOf(properties.id, ids));

/** For each region, the last year of its index of apartment sales: 13 levels, unless the index is younger. */
export function readLastYearOfIndexes(db: Db) {
  const { regionCode, firstMonth, logLevels, type, kind } = priceIndexes;
  return db
    .select({
      regionCode,
      lastMonth: sql<number>`${firstMonth} + cardinality(${logLevels}) - 1`,
      logLevels: sql<(number | null)[]>`to_json(${logLevels}[cardinality(${logLevels}) - 12:])`,
    })
    .from(priceIndexes)
    .where(and(eq(type, 'apartment'), eq(kind, 'sale')));
}
