import type { DataTopic, PropertyType } from '@apt/contract/vocabulary';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, serialId } from './columns';

/** Written with the data that they describe, so that a crash cannot leave figures stale. */
export const pendingRefreshes = pgTable('pending_refreshes', {
  id: serialId(),
  topic: text().$type<DataTopic>().notNull(),
  districtCode: text(),
  propertyType: text().$type<PropertyType>(),
  fromMonth: text(),
});

/** Counts changes, so that every process knows when what it keeps in memory is out of date. */
export const dataVersions = pgTable('data_versions', {
  topic: text().$type<DataTopic>().primaryKey(),
  version: integer().notNull().default(1),
});

export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
});
