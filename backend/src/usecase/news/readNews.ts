import type { listNews, listNewsMarks, listRelatedNews, NewsMark, NewsPage } from '@apt/contract/api/news';
import { koreanDate } from '@apt/contract/dates';
import type { ParsedRequestOf, ResponseOf } from '@apt/contract/endpoint';
import { slicePage, type Page } from '@apt/contract/paging';
import { bisector, sort } from 'd3-array';
import { bearsOn, byNearness, isDecision, mainStoryByMonth, topStories } from '../../domain/news/ranking';
import { matcherOf, newestFirst } from '../../domain/news/storyIndex';
import { found, Refusal } from '../../domain/refusal';
import { readArticles } from '../../repository/news/articleReads';
import { readComplexes } from '../../repository/news/subjects';
import { cachedUntilChanged } from '../figures/cached';
import type { Services } from '../services';
import { describeArticle, describeStories, type LinkTo } from './describeStories';
import { loadStoryIndex } from './storyIndex';

export async function readNewsPage(
  services: Services,
  { top, after, limit, cursor, ...filter }: ParsedRequestOf<typeof listNews>['query'],
  linkTo: LinkTo,
): Promise<NewsPage> {
  const index = await loadStoryIndex(services);
  const matching = index.select(matcherOf(filter));
  const stories = after > 0 ? matching.filter(({ id }) => id > after) : matching;
  const start = cursor ? bisector(newestFirst).right(stories, cursor) : 0;
  const page = stories.slice(start, start + limit);
  const last = page.at(-1);
  return {
    total: stories.length,
    nextCursor: last && last !== stories.at(-1) ? `${last.time}_${last.id}` : null,
    latestId: String(index.latestId),
    newestAt: index.newest ? new Date(index.newest.time).toISOString() : null,
    polled: !services.demo && services.settings.NEWS_FEEDS.length > 0,
    items: await describeStories(services, page, linkTo),
    top: await describeStories(services, cursor ? [] : topStories(stories, top), linkTo),
  };
}

export async function readRelatedNews(
  services: Services,
  { propertyId, regionCode, ...paging }: ParsedRequestOf<typeof listRelatedNews>['query'],
  linkTo: LinkTo,
): Promise<ResponseOf<typeof listRelatedNews>> {
  if (propertyId !== undefined)
    regionCode ??= found((await readComplexes(services.db, [propertyId]))[0], 'property').regionCode;
  if (!regionCode) throw new Refusal('invalid', 'Give a propertyId or a regionCode');
  const subject = { propertyId, regionCode };
  const index = await loadStoryIndex(services);
  const page = slicePage(byNearness(index.select(bearsOn(subject)), subject), paging);
  return { ...page, regionCode, items: await describeStories(services, page.items, linkTo) };
}

const loadMainDecisions = cachedUntilChanged(['news'], async (services) =>
  [...mainStoryByMonth((await loadStoryIndex(services)).select(isDecision))].reverse(),
);

export async function readNewsMarks(
  services: Services,
  { from, to, ...paging }: ParsedRequestOf<typeof listNewsMarks>['query'],
  linkTo: LinkTo,
): Promise<Page<NewsMark>> {
  const ids = (await loadMainDecisions(services))
    .filter(([month]) => month >= (from ?? month) && month <= (to ?? month))
    .map(([, { id }]) => id);
  const page = slicePage(ids, paging);
  const articles = sort(await readArticles(services.db, page.items), ({ publishedAt }) => publishedAt);
  return {
    ...page,
    items: articles.map((article) => ({
      ...describeArticle(article, linkTo),
      date: koreanDate(article.publishedAt),
      topic: article.topics.includes('loans') ? 'loans' : 'policy',
    })),
  };
}

export async function readNewsSources(services: Services): Promise<{ name: string; articles: number }[]> {
  const { articlesBySource } = await loadStoryIndex(services);
  return sort(
    articlesBySource,
    ([, articles]) => -articles,
    ([name]) => name,
  ).map(([name, articles]) => ({ name, articles }));
}
