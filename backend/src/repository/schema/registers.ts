import type { Register } from '@apt/contract/api/registers';
import { date, index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant, serialId } from './columns';

export const registers = pgTable(
  'registers',
  {
    id: serialId(),
    parcelId: text().notNull(),
    kind: text().$type<Register['kind']>().notNull(),
    /** Tells apart the buildings of one parcel. */
    registerNo: text().notNull(),
    regionCode: text().notNull(),
    village: text(),
    lot: text().notNull(),
    fields: jsonb().$type<Register['fields']>().notNull(),
    asOf: date(),
    importedAt: instant().notNull().defaultNow(),
  },
  (table) => [
    unique('registers_key').on(table.parcelId, table.kind, table.registerNo),
    index().on(table.regionCode, table.lot),
  ],
);
