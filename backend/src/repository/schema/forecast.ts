import type { PropertyType } from '@apt/contract/vocabulary';
import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import type { MacroSeries } from '../../domain/forecast/macro';
import type { PartScores } from '../../domain/forecast/score';
import { instant } from './columns';

/** One row a value, so that a file with one series leaves the others alone. */
export const macroValues = pgTable(
  'macro_values',
  {
    series: text().$type<MacroSeries>().notNull(),
    month: text().notNull(),
    value: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.series, table.month] })],
);

/** Log changes from the market price, and the band around each, for 1 to 4 years. */
export const outlooks = pgTable(
  'outlooks',
  {
    propertyId: integer().notNull(),
    size: integer().notNull(),
    changes: real().array().notNull(),
    halfWidths: real().array().notNull(),
    partScores: smallint().array().$type<PartScores>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.propertyId, table.size] })],
);

/** One row, about the training that made the outlooks. */
export const lastTraining = pgTable('last_training', {
  isOnlyRow: boolean().primaryKey().default(true),
  /** The versions of the data that it read. */
  inputs: text().notNull(),
  endedAt: instant().notNull(),
  tookMs: integer().notNull(),
  pastErrors: jsonb().$type<Partial<Record<PropertyType, (number | null)[]>>>().notNull(),
});
