import { and, desc, eq, gt, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Article } from '../../domain/news/article';
import type { Report } from '../../domain/news/storyGrouper';
import type { IndexedArticle } from '../../domain/news/storyIndex';
import type { Db } from '../../infrastructure/database/database';
import { imports } from '../schema/imports';
import { newsArticles } from '../schema/news';

export type StoredArticle = typeof newsArticles.$inferSelect;

const { id, revision, storyId, title, summary, source, publishedAt, linkKey, guidKey } = newsArticles;
const { topics, regionCodes, propertyIds, weight } = newsArticles;

/** One array parameter, however many values there are. */
export const isAnyOf = (column: Column, values: unknown[]): SQL => sql`${column} = any(${sql.param(values)})`;

export const readArticles = async (db: Db, ids: number[]): Promise<StoredArticle[]> =>
  ids.length === 0 ? [] : db.select().from(newsArticles).where(isAnyOf(id, ids));

export const readLatestArticles = (db: Db, limit: number): Promise<StoredArticle[]> =>
  db.select().from(newsArticles).orderBy(desc(publishedAt)).limit(limit);

export function findStoredTwins(db: Db, articles: Article[]): Promise<StoredArticle[]> {
  const links = articles.map((article) => article.linkKey);
  const guids = articles.flatMap((article) => article.guidKey ?? []);
  return db
    .select()
    .from(newsArticles)
    .where(or(isAnyOf(linkKey, links), isAnyOf(guidKey, guids)));
}

/** `days` are counted from 1970, in UTC. */
export const readReportsOn = (db: Db, days: number[]): Promise<(Report & { storyId: number })[]> =>
  db
    .select({ id, storyId, title, source, publishedAt })
    .from(newsArticles)
    .innerJoin(
      sql`unnest(${sql.param(days)}::float8[]) as day`,
      sql`${publishedAt} >= to_timestamp(day * 86400) and ${publishedAt} < to_timestamp((day + 1) * 86400)`,
    )
    .orderBy(id);

export const readRevisedSince = (db: Db, known: number, limit: number): Promise<IndexedArticle[]> =>
  db
    .select({
      id,
      storyId,
      revision,
      source,
      weight,
      topics,
      regionCodes,
      propertyIds,
      time: sql<number>`round(date_part('epoch', ${publishedAt}) * 1000)`,
      text: sql<string>`concat_ws(e'\\n', ${title}, ${summary}, ${source})`,
    })
    .from(newsArticles)
    .where(gt(revision, known))
    .orderBy(revision)
    .limit(limit);

export const countUndoneImports = (db: Db, kind: string): Promise<number> =>
  db.$count(imports, and(eq(imports.kind, kind), eq(imports.status, 'undone')));
