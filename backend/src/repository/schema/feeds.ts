import type { FeedKind } from '@apt/contract/api/feeds';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const polledFeeds = pgTable('polled_feeds', {
  /** A digest of the kind and address. The address can hold a key, so it stays in the settings. */
  id: text().primaryKey(),
  kind: text().$type<FeedKind>().notNull(),
  name: text().notNull(),
  etag: text(),
  lastModified: text(),
  failures: integer().notNull().default(0),
  retryAt: instant(),
  lastSuccessAt: instant(),
  lastErrorAt: instant(),
  lastError: text(),
});
