import { eq, inArray } from 'drizzle-orm';
import type { NamedComplex } from '../../domain/news/complexNames';
import type { Db } from '../../infrastructure/database/database';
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
