import type { SyncStatus } from '@apt/contract/api/sync';
import { boolean, date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** One question to the ministry. It waits here until it is answered, so any later run can go on with it. */
export const syncMonths = pgTable(
  'sync_months',
  {
    dataSet: text().notNull(),
    districtCode: text().notNull(),
    month: text().notNull(),
    waiting: boolean().notNull(),
    readOn: date(),
  },
  (table) => [primaryKey({ columns: [table.dataSet, table.districtCode, table.month] })],
);

/** How the last run ended for each data set. */
export const syncSources = pgTable('sync_sources', {
  id: text().primaryKey(),
  status: text().$type<SyncStatus>().notNull(),
  problem: text(),
  lastRunAt: instant().notNull(),
  lastSuccessAt: instant(),
});
