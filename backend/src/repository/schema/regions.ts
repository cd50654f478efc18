import type { RegionLevel } from '@apt/contract/vocabulary';
import { boolean, doublePrecision, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { MultiPolygon, Polygon } from 'geojson';

export const regions = pgTable('regions', {
  /** 2, 5 or 10 digits. A parent's code is a prefix of its children's. */
  code: text().primaryKey(),
  level: text().$type<RegionLevel>().notNull(),
  /** `대치동` */
  name: text().notNull(),
  /** `서울특별시 강남구 대치동` */
  fullName: text().notNull(),
  nameEn: text(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  /** Nothing is filed under it: it was abolished or renumbered, or is a city that its wards stand for. */
  retired: boolean().notNull().default(false),
});

export const regionOutlines = pgTable('region_outlines', {
  code: text().primaryKey(),
  geometry: jsonb().$type<Polygon | MultiPolygon>().notNull(),
});
