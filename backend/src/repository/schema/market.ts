import type { PropertyType } from '@apt/contract/vocabulary';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import type { PriceModel } from '../../domain/market/valuation';

/** A whole number, except that a price by the m² under 100 keeps two decimals. */
const price = doublePrecision;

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

    latestSalePrice: price(),
    latestSaleDate: date(),
    latestSaleFloor: smallint(),
    latestSaleDirect: boolean(),
    latestLeasePrice: price(),
    latestLeaseDate: date(),
    latestLeaseRenewal: boolean(),
    latestMonthlyDeposit: price(),
    latestMonthlyRent: integer(),
    latestMonthlyDate: date(),
    peakPrice: price(),
    peakDate: date(),

    marketPrice: price(),
    marketLow: price(),
    marketHigh: price(),
    leasePrice: price(),
    leaseRatio: doublePrecision(),
    yearChangePct: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.propertyId, table.size] })],
);

/** The constant-quality index of a province, district or dong. Only differences between its months mean anything. */
export const priceIndexes = pgTable(
  'price_indexes',
  {
    regionCode: text().notNull(),
    type: text().$type<PropertyType>().notNull(),
    kind: text({ enum: ['sale', 'lease'] }).notNull(),
    /** A month number. */
    firstMonth: integer().notNull(),
    /** One a month from then on, and null in a month that no import covers. */
    logLevels: real().array().$type<(number | null)[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.regionCode, table.type, table.kind] })],
);

/** What was fitted beside a district's index, so that one property can be priced again without the others. */
export const priceModels = pgTable(
  'price_models',
  {
    districtCode: text().notNull(),
    type: text().$type<PropertyType>().notNull(),
    kind: text({ enum: ['sale', 'lease'] }).notNull(),
    asOf: text().notNull(),
    dealCount: integer().notNull(),
    model: jsonb().$type<PriceModel>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.districtCode, table.type, table.kind] })],
);
