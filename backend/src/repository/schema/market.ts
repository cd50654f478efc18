import type { PropertyType } from '@apt/contract/vocabulary';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

/** Headline figures of each size that has a deal. Land and whole buildings have the one size 0, priced by the m². */
export const sizeFigures = pgTable(
  'size_figures',
  {
    propertyId: integer().notNull(),
    size: integer().notNull(),
    /** True for one size of each property. */
    mostTraded: boolean().notNull(),
    /** The last covered month of the district. */
    asOf: text().notNull(),

    saleCount: integer().notNull(),
    leaseCount: integer().notNull(),
    monthlyCount: integer().notNull(),

    latestSalePrice: integer(),
    latestSaleDate: date(),
    latestSaleFloor: smallint(),
    latestLeasePrice: integer(),
    latestLeaseDate: date(),
    latestMonthlyDeposit: integer(),
    latestMonthlyRent: integer(),
    latestMonthlyDate: date(),
    peakPrice: integer(),
    peakDate: date(),

    marketPrice: integer(),
    marketLow: integer(),
    marketHigh: integer(),
    leasePrice: integer(),
    leaseRatio: doublePrecision(),
    yearChangePct: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.propertyId, table.size] })],
);

/** The constant-quality index of provinces, districts and dongs. Only differences between its months mean anything. */
export const priceIndex = pgTable(
  'price_index',
  {
    regionCode: text().notNull(),
    type: text().$type<PropertyType>().notNull(),
    kind: text({ enum: ['sale', 'lease'] }).notNull(),
    month: text().notNull(),
    logLevel: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.regionCode, table.type, table.kind, table.month] })],
);
