import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, serialId } from './columns';

export const users = pgTable('users', {
  id: serialId(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
});

/** A row with this column goes when its user's account does. */
export const owner = () => integer().references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: serialId(),
    userId: owner().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const customerMessages = pgTable(
  'customer_messages',
  {
    id: serialId(),
    /** Null for a guest's. */
    userId: owner(),
    email: text().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The rate limits that all servers share. */
export const attemptCounts = pgTable('attempt_counts', {
  key: text().primaryKey(),
  attempts: integer().notNull(),
  resetsAt: instant().notNull(),
});
