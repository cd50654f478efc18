import { toArticle, type Article, type FeedItem } from '../../domain/news/article';
import { Refusal } from '../../domain/refusal';
import { decodeFeed, NEWS_FEED_LIMITS, readFeedItems } from '../../infrastructure/feeds/newsFeed';
import type { Download } from '../../infrastructure/http/download';
import { replaceArticles } from '../../repository/news/articleWrites';
import { bumpDataVersions } from '../../repository/system';
import { pollFeeds, type Feed } from '../feeds/pollFeeds';
import type { Services } from '../services';
import { loadGazetteer } from './gazetteer';
import { prepareIntake } from './intake';

/** A bad item is passed over, but a feed with nothing else has failed. */
function readableArticles(items: FeedItem[], feed: Feed, now: Date): Article[] {
  let refusal: Refusal | undefined;
  const articles = items.flatMap((item) => {
    try {
      return [toArticle({ ...item, site: item.site ?? feed.name }, now)];
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal = error;
      return [];
    }
  });
  if (refusal && articles.length === 0) throw refusal;
  return articles;
}

/** Polls stay out of the import log, which they would fill. */
async function takeFeed(services: Services, feed: Feed, reply: Download): Promise<void> {
  const articles = readableArticles(readFeedItems(decodeFeed(reply)), feed, services.now());
  const gazetteer = await loadGazetteer(services);
  await services.db.transaction(async (tx) => {
    const { rows } = await prepareIntake(tx, articles, gazetteer);
    if (rows.length === 0) return;
    await replaceArticles(tx, rows);
    await bumpDataVersions(tx, [{ topic: 'news' }]);
  });
  services.versions.recheck();
  await services.readers?.catchUp();
}

export const pollNews = (services: Services, stopping: AbortSignal): Promise<void> =>
  pollFeeds(
    services,
    {
      ...NEWS_FEED_LIMITS,
      kind: 'news',
      urls: services.settings.NEWS_FEEDS,
      take: (feed, reply) => takeFeed(services, feed, reply),
    },
    stopping,
  );
