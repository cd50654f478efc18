import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { AlertEvent } from '../../domain/alerts/alertText';
import { owner, sessions } from './accounts';
import { instant, serialId } from './columns';
import { properties } from './properties';

const property = () =>
  integer()
    .notNull()
    .references(() => properties.id, { onDelete: 'cascade' });

export const watches = pgTable(
  'watches',
  {
    id: serialId(),
    userId: owner().notNull(),
    propertyId: property(),
    notifyDeals: boolean().notNull().default(true),
    notifyListings: boolean().notNull().default(true),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [uniqueIndex().on(table.userId, table.propertyId), index().on(table.propertyId)],
);

export const alerts = pgTable(
  'alerts',
  {
    id: serialId(),
    userId: owner().notNull(),
    propertyId: property(),
    dealId: integer(),
    /** Facts and not a sentence, so that the inbox follows the reader's language. */
    event: jsonb().$type<AlertEvent>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [uniqueIndex().on(table.userId, table.dealId), index().on(table.propertyId)],
);

/** A device belongs to a session, so signing out stops its push and no one can claim another's. */
export const devices = pgTable(
  'devices',
  {
    sessionId: integer()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: integer().notNull(),
    pushToken: text().notNull(),
    platform: text().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Alerts that a device has yet to acknowledge. */
export const pushes = pgTable(
  'pushes',
  {
    sessionId: integer()
      .notNull()
      .references(() => devices.sessionId, { onDelete: 'cascade' }),
    alertId: integer()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.alertId] }), index().on(table.alertId)],
);
