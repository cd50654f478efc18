import type { FeedKind } from '@apt/contract/api/feeds';
import { and, eq, notInArray } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { polledFeeds } from '../schema/feeds';

export type FeedState = typeof polledFeeds.$inferSelect;

/** Makes these the feeds of their kind, and gives what is known of each. */
export async function registerFeeds(
  db: Db,
  kind: FeedKind,
  feeds: Pick<FeedState, 'id' | 'name'>[],
): Promise<FeedState[]> {
  const ofKind = eq(polledFeeds.kind, kind);
  const ids = feeds.map(({ id }) => id);
  await db.delete(polledFeeds).where(and(ofKind, notInArray(polledFeeds.id, ids)));
  if (feeds.length === 0) return [];
  await db
    .insert(polledFeeds)
    .values(feeds.map(({ id, name }) => ({ id, name, kind })))
    .onConflictDoNothing();
  return db.select().from(polledFeeds).where(ofKind);
}

export async function updateFeed(db: Db, id: string, fields: Partial<FeedState>): Promise<void> {
  await db.update(polledFeeds).set(fields).where(eq(polledFeeds.id, id));
}

export const listFeeds = (db: Db): Promise<FeedState[]> =>
  db.select().from(polledFeeds).orderBy(polledFeeds.kind, polledFeeds.name, polledFeeds.id);
