import { and, asc, desc, eq, getTableColumns, gte, not, sql } from 'drizzle-orm';
import type { FeedCalendar } from '../../domain/listings/calendar';
import type { Feed } from '../../domain/listings/partnerHistory';
import type { Db } from '../../infrastructure/database/database';
import { insertAll } from '../bulk';
import { listingFeeds } from '../schema/listings';

const { heldAdverts, ...heading } = getTableColumns(listingFeeds);

export type FeedHeading = Required<Omit<Feed, 'heldAdverts'>>;

/** Newest first. */
export const readFeedHeadings = (db: Db): Promise<FeedHeading[]> =>
  db.select(heading).from(listingFeeds).orderBy(desc(listingFeeds.date), desc(listingFeeds.id));

/** Oldest first. Feeds before `from` come without their held adverts. */
export const readPartnerFeeds = (db: Db, partner: string, from: string): Promise<Feed[]> =>
  db
    .select({
      ...heading,
      heldAdverts: sql<
        Feed['heldAdverts']
      >`case when ${gte(listingFeeds.date, from)} then ${heldAdverts} end`,
    })
    .from(listingFeeds)
    .where(eq(listingFeeds.partner, partner))
    .orderBy(asc(listingFeeds.date), asc(listingFeeds.id));

export async function replacePartnerFeeds(
  tx: Db,
  partner: string,
  from: string,
  feeds: Feed[],
): Promise<void> {
  await tx.delete(listingFeeds).where(and(eq(listingFeeds.partner, partner), gte(listingFeeds.date, from)));
  const replacements = feeds.filter(({ date }) => date >= from);
  await insertAll(
    tx,
    listingFeeds,
    replacements.filter(({ id }) => id !== undefined),
  );
  await insertAll(
    tx,
    listingFeeds,
    replacements.filter(({ id }) => id === undefined),
  );
}

export async function readFeedCalendar(db: Db): Promise<FeedCalendar> {
  const partners = await db
    .select({
      partner: listingFeeds.partner,
      dates: sql<string[]>`json_agg(${listingFeeds.date} order by ${listingFeeds.date})`,
    })
    .from(listingFeeds)
    .where(not(listingFeeds.held))
    .groupBy(listingFeeds.partner);
  return new Map(partners.map(({ partner, dates }) => [partner, dates]));
}
