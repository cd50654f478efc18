import type { PropertyType } from '@apt/contract/vocabulary';
import { boolean, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { serialId } from './columns';

export const properties = pgTable(
  'properties',
  {
    id: serialId(),
    type: text().$type<PropertyType>().notNull(),
    name: text().notNull(),
    /** The dong: 10 digits. */
    regionCode: text().notNull(),
    districtCode: text().notNull(),
    /** The lot address: `서울특별시 강남구 대치동 316`. */
    address: text().notNull(),
    /** The 리 of a rural address, within which lots are numbered. */
    village: text(),
    lot: text(),
    roadAddress: text(),
    /** Not one place: the deals with a masked lot in this dong, of one use. */
    masked: boolean().notNull().default(false),
    formerNames: text().array().notNull().default([]),
    yearBuilt: integer(),
    households: integer(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [index().on(table.regionCode), index().on(table.districtCode, table.type)],
);
