import { sort } from 'd3-array';
import type { Article } from '../../domain/news/article';
import type { Gazetteer } from '../../domain/news/gazetteer';
import { daysAround, StoryGrouper } from '../../domain/news/storyGrouper';
import { tagArticle } from '../../domain/news/tags';
import type { Db } from '../../infrastructure/database/database';
import { findStoredTwins, readReportsOn, type StoredArticle } from '../../repository/news/articleReads';
import { lockArticles, takeRevisions } from '../../repository/news/articleWrites';

interface Intake {
  /** The new and the edited articles, for the caller to write in the same transaction. */
  rows: StoredArticle[];
  /** How many were not about property. */
  leftOut: number;
}

const keysOf = ({ linkKey, guidKey }: Article): string[] => (guidKey ? [linkKey, guidKey] : [linkKey]);

/** Pairs each article with its stored twin. Of several copies of one article, the first stands. */
function matchWithStored(articles: Article[], stored: StoredArticle[]) {
  const storedByKey = new Map(stored.flatMap((twin) => keysOf(twin).map((key) => [key, twin])));
  const seen = new Set<string>();
  return articles.flatMap((article) => {
    const twin = keysOf(article)
      .map((key) => storedByKey.get(key))
      .find(Boolean);
    const keys = [...keysOf(article), ...(twin ? keysOf(twin) : [])];
    if (keys.some((key) => seen.has(key))) return [];
    for (const key of keys) seen.add(key);
    return [{ article, twin }];
  });
}

/** Tags and groups what a feed brings. An edit changes an article's words and tags, never its time or story. */
export async function prepareIntake(tx: Db, articles: Article[], gazetteer: Gazetteer): Promise<Intake> {
  await lockArticles(tx);
  const fresh = [];
  const edited = [];
  let leftOut = 0;
  for (const { article, twin } of matchWithStored(articles, await findStoredTwins(tx, articles))) {
    const summary = article.summary ?? twin?.summary ?? null;
    if (twin?.title === article.title && twin.summary === summary) continue;
    const tags = tagArticle({ ...article, summary }, gazetteer);
    if (twin) edited.push({ ...twin, ...tags, title: article.title, url: article.url, summary });
    else if (tags) fresh.push({ ...article, ...tags });
    else leftOut++;
  }
  if (fresh.length + edited.length === 0) return { rows: [], leftOut };

  const revisions = await takeRevisions(tx, fresh.length + edited.length);
  const grouper = new StoryGrouper(
    gazetteer,
    await readReportsOn(tx, [...new Set(fresh.flatMap(daysAround))]),
  );
  // Feeds put the newest first, and that order settles equal times.
  const added = sort(fresh.reverse(), ({ publishedAt }) => publishedAt).map((article, at) => {
    const id = revisions[at]!;
    return { ...article, id, storyId: grouper.place({ ...article, id }) };
  });
  return { rows: [...added, ...edited].map((row, at) => ({ ...row, revision: revisions[at]! })), leftOut };
}
