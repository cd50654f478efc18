import type { ImportSummary } from '@apt/contract/api/imports';
import { date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, serialId } from './columns';

export type ImportTally = Omit<ImportSummary, 'id' | 'name' | 'kind'>;

export const imports = pgTable('imports', {
  id: serialId(),
  name: text().notNull(),
  kind: text().notNull(),
  status: text({ enum: ['loading', 'published', 'undone'] })
    .notNull()
    .default('loading'),
  asOf: date(),
  tally: jsonb().$type<ImportTally>(),
  createdAt: instant().notNull().defaultNow(),
});

/** What an import replaced in a keyed table, for undoing it. `before` is null for a row that it added. */
export const recordChanges = pgTable(
  'record_changes',
  {
    id: serialId(),
    importId: integer().notNull(),
    tableName: text().notNull(),
    key: jsonb().$type<Record<string, unknown>>().notNull(),
    before: jsonb().$type<Record<string, unknown>>(),
  },
  (table) => [index().on(table.importId)],
);
