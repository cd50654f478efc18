import { arrayContains, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { insertAll } from '../bulk';
import { newsArticles, newsRevisions } from '../schema/news';
import { isAnyOf, type StoredArticle } from './articleReads';

const nextRevision = sql`nextval(${newsRevisions.seqName})::int`;

/** Writers take turns until they commit, so revisions become visible in their order. */
export async function lockArticles(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('news_articles'))`);
}

/** Call it under `lockArticles`. */
export async function takeRevisions(tx: Db, count: number): Promise<number[]> {
  const { rows } = await tx.execute<{ revision: number }>(
    sql`select ${nextRevision} as revision from generate_series(1, ${count}::int)`,
  );
  return rows.map(({ revision }) => revision);
}

export async function replaceArticles(tx: Db, articles: StoredArticle[]): Promise<void> {
  const ids = articles.map(({ id }) => id);
  await tx.delete(newsArticles).where(isAnyOf(newsArticles.id, ids));
  await insertAll(tx, newsArticles, articles);
}

export async function moveArticleTags(tx: Db, merge: { keptId: number; removedId: number }): Promise<void> {
  await lockArticles(tx);
  const { keptId, removedId } = merge;
  await tx
    .update(newsArticles)
    .set({
      propertyIds: sql`array_replace(array_remove(${newsArticles.propertyIds}, ${keptId}), ${removedId}, ${keptId})`,
      revision: nextRevision,
    })
    .where(arrayContains(newsArticles.propertyIds, [removedId]));
}
