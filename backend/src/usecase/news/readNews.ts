import type { listNews, listNewsMarks, listRelatedNews, NewsMark, NewsPage } from '@apt/contract/api/news';
import { koreanDate } from '@apt/contract/dates';
import type { ParsedRequestOf, ResponseOf } from '@apt/contract/endpoint';
import { slicePage, toPage, type Page } from '@apt/contract/paging';
import { sort } from 'd3-array';
import { latestStories, mainDecisions, nearestStories } from '../../domain/news/ranking';
import { found, Refusal } from '../../domain/refusal';
import { readArticles } from '../../repository/news/articleReads';
import { readComplexes } from '../../repository/news/subjects';
import { cachedUntilChanged } from '../figures/cached';
import type { Services } from '../services';
import { describeArticle, storyDescriber, type LinkTo } from './describeStories';
import { loadStoryIndex } from './storyIndex';

export async function readNewsPage(
  services: Services,
  query: ParsedRequestOf<typeof listNews>['query'],
  linkTo: LinkTo,
): Promise<NewsPage> {
  const index = await loadStoryIndex(services);
  const { total, items, hasMore, top } = latestStories(index, query);
  const describe = await storyDescriber(services, [...items, ...top], linkTo);
  const last = items.at(-1);
  return {
    total,
    nextCursor: last && hasMore ? `${last.time}_${last.id}` : null,
    latestId: String(index.latestId),
    newestAt: index.newestTime ? new Date(index.newestTime).toISOString() : null,
    polled: !services.demo && services.settings.NEWS_FEEDS.length > 0,
    items: items.flatMap(describe),
    top: top.flatMap(describe),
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
  const index = await loadStoryIndex(services);
  const { total, items } = nearestStories(index, regionCode, propertyId, paging.cursor + paging.limit);
  const stories = items.slice(paging.cursor);
  const describe = await storyDescriber(services, stories, linkTo);
  return { ...toPage(stories.flatMap(describe), total, paging), regionCode };
}

const loadMainDecisions = cachedUntilChanged(['news'], async (services) =>
  mainDecisions(await loadStoryIndex(services)),
);

export async function readNewsMarks(
  services: Services,
  { from, to, ...paging }: ParsedRequestOf<typeof listNewsMarks>['query'],
  linkTo: LinkTo,
): Promise<Page<NewsMark>> {
  const ids = (await loadMainDecisions(services))
    .filter(({ month }) => month >= (from ?? month) && month <= (to ?? month))
    .map(({ id }) => id);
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

export const readNewsSources = async (services: Services): Promise<{ name: string; articles: number }[]> =>
  sort(
    (await loadStoryIndex(services)).outlets.values,
    ({ articles }) => -articles,
    ({ name }) => name,
  );
