import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import type { Advert } from '../../domain/listings/advert';
import { serialId } from './columns';

export const listingFeeds = pgTable(
  'listing_feeds',
  {
    id: serialId(),
    partner: text().notNull(),
    date: date().notNull(),
    importId: integer().notNull(),
    advertCount: integer().notNull(),
    held: boolean().notNull(),
    /** The operator vouched for it, so it is never held again. */
    released: boolean().notNull(),
    /** Kept only while the feed is held. */
    heldAdverts: json().$type<Advert[]>(),
  },
  (table) => [index().on(table.partner, table.date)],
);

/** An advert as it stood, unchanged, from one feed up to the first that lacks or alters it. */
export const listingSpans = pgTable(
  'listing_spans',
  {
    id: serialId(),
    partner: text().notNull(),
    advertId: text().notNull(),
    propertyId: integer().notNull(),
    kind: text().$type<DealKind>().notNull(),
    areaM2: doublePrecision().notNull(),
    size: integer().notNull(),
    floor: smallint(),
    price: integer().notNull(),
    monthlyRent: integer(),
    agency: text(),
    phone: text(),
    link: text(),
    since: date().notNull(),
    until: date(),
  },
  (table) => [index().on(table.propertyId), index().on(table.until)],
);

const homesListed = () => ({
  propertyId: integer().notNull(),
  /** As in `size_figures`: land and whole buildings have the one size 0, priced by the m². */
  size: integer().notNull(),
  kind: text().$type<DealKind>().notNull(),
  /** Homes, however many agencies advertise each. */
  count: integer().notNull(),
  /** The asking price or deposit of the cheapest home. */
  lowestPrice: integer().notNull(),
  lowestRent: integer(),
});

/** What is listed today. A size with nothing listed has no row. */
export const listingFigures = pgTable('listing_figures', homesListed(), (table) => [
  primaryKey({ columns: [table.propertyId, table.size, table.kind] }),
]);

/** What was listed on the last day of each month that had a feed. */
export const listingMonths = pgTable(
  'listing_months',
  { ...homesListed(), month: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.propertyId, table.size, table.kind, table.month] }),
    index().on(table.month),
  ],
);

/** `listing_months` summed for each dong, district and province. With no row, no partner reported there. */
export const listingVolumes = pgTable(
  'listing_volumes',
  {
    regionCode: text().notNull(),
    type: text().$type<PropertyType>().notNull(),
    kind: text().$type<DealKind>().notNull(),
    month: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.regionCode, table.type, table.kind, table.month] })],
);
