import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  pgView,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

// Columns are named outright, since Drizzle does not apply its casing to every use of a view's columns.
const dealColumns = () => ({
  id: integer('id').notNull(),
  propertyId: integer('property_id').notNull(),
  areaM2: doublePrecision('area_m2').notNull(),
  dealDate: date('deal_date').notNull(),
  size: integer('size').notNull(),
  /** The sale price, or the deposit of a lease. */
  price: integer('price').notNull(),
  monthlyRent: integer('monthly_rent'),
  floor: smallint('floor'),
  kind: text('kind').$type<DealKind>().notNull(),
  cancelled: boolean('cancelled').notNull(),
  /** Null where the source had no such mark yet. */
  direct: boolean('direct'),
  renewal: boolean('renewal'),
  /** Only a share of the plot or building was sold. */
  share: boolean('share').notNull(),
});

/** A row holds from one revision of the ledger until another, so that a file can be written unseen. Read `deals`. */
export const dealVersions = pgTable(
  'deal_versions',
  {
    ...dealColumns(),
    withdrawn: boolean().notNull(),
    sightingId: integer().notNull(),
    since: integer().notNull(),
    until: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.since] }),
    index().on(table.propertyId, table.dealDate),
    index().on(table.until).where(isNotNull(table.until)),
  ],
);

/** The published deals. Cancelled ones are listed and count in no figure. */
export const deals = pgView('deals', dealColumns()).as(sql`
  select id, property_id, area_m2, deal_date, size, price, monthly_rent, floor, kind, cancelled, direct, renewal, share
  from deal_versions
  where not (withdrawn or since > (select published from ledger) or coalesce(until <= (select published from ledger), false))`);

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
