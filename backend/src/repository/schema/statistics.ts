import type { PropertyType } from '@apt/contract/vocabulary';
import { integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Tally } from '../../domain/statistics/tally';

/** One row holds all of a region's months, since they are always read and written together. */
export const regionTallies = pgTable(
  'region_tallies',
  {
    regionCode: text().notNull(),
    type: text().$type<PropertyType>().notNull(),
    dealCount: integer().notNull(),
    tally: json().$type<Tally>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.regionCode, table.type] })],
);
