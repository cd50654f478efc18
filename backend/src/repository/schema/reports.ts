import { REPORT_PROBLEMS, REPORT_STATUSES } from '@apt/contract/api/reports';
import type { DealKind } from '@apt/contract/vocabulary';
import { date, doublePrecision, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { instant, serialId } from './columns';
import { properties } from './properties';

export const errorReports = pgTable(
  'error_reports',
  {
    id: serialId(),
    userId: owner().notNull(),
    propertyId: integer()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    problem: text({ enum: REPORT_PROBLEMS }).notNull(),
    transactionId: integer(),
    kind: text().$type<DealKind>(),
    dealDate: date(),
    areaM2: doublePrecision(),
    claimedPrice: integer().notNull(),
    note: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('submitted'),
    requestId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.requestId), index().on(table.propertyId)],
);
