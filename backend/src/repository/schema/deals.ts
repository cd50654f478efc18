import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { serialId } from './columns';

/** Every row is published. Cancelled ones are listed and count in no figure. */
export const deals = pgTable(
  'deals',
  {
    id: serialId(),
    propertyId: integer().notNull(),
    kind: text().$type<DealKind>().notNull(),
    dealDate: date().notNull(),
    areaM2: doublePrecision().notNull(),
    size: integer().notNull(),
    floor: smallint(),
    /** The sale price, or the deposit of a lease. */
    price: integer().notNull(),
    monthlyRent: integer(),
    cancelled: boolean().notNull(),
    /** Null where the source had no such mark yet. */
    direct: boolean(),
    renewal: boolean(),
    /** Only a share of the plot or building was sold. */
    share: boolean().notNull().default(false),
  },
  (table) => [index().on(table.propertyId)],
);

/** A month with no row here has no data, which is not the same as no deals. */
export const coverage = pgTable(
  'coverage',
  {
    districtCode: text().notNull(),
    type: text().$type<PropertyType>().notNull(),
    kind: text().$type<DealKind>().notNull(),
    month: text().notNull(),
    state: text({ enum: ['complete', 'partial', 'provisional'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.districtCode, table.type, table.kind, table.month] })],
);
