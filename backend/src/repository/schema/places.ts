import type { Outline } from '@apt/contract/geometry';
import { doublePrecision, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { serialId } from './columns';

export const places = pgTable('places', {
  id: serialId(),
  /** Sources give places no id, so this is made from what a row says. */
  key: text().notNull().unique(),
  layer: text({ enum: ['academy', 'commercial', 'facility'] }).notNull(),
  /** Any text. The app has icons for the facilities subway, hospital, store, park, library and museum. */
  category: text(),
  name: text(),
  detail: text(),
  /** The point, or the middle of the outline. */
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  outline: jsonb().$type<Outline>(),
});
