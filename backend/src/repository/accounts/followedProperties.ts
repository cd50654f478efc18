import { union } from 'drizzle-orm/pg-core';
import type { Db } from '../../infrastructure/database/database';
import { isAnyOf } from '../bulk';
import { watches } from '../schema/alerts';
import { errorReports } from '../schema/reports';

/** Those of the properties that a user watches or has reported on. */
export async function followedAmong(db: Db, ids: number[]): Promise<Set<number>> {
  const idsIn = (table: typeof watches | typeof errorReports) =>
    db.select({ id: table.propertyId }).from(table).where(isAnyOf(table.propertyId, ids));
  return new Set((await union(idsIn(watches), idsIn(errorReports))).map(({ id }) => id));
}
