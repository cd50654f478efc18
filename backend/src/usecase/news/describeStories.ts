import type { NewsArticle, NewsStory } from '@apt/contract/api/news';
import { index, sort } from 'd3-array';
import type { Entry } from '../../domain/news/storyIndex';
import { readArticles, type StoredArticle } from '../../repository/news/articleReads';
import { readComplexes } from '../../repository/news/subjects';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';
import { loadPlaceTrends } from './placeTrends';

/** The address at which a reader opens an article. */
export type LinkTo = (article: Pick<StoredArticle, 'id' | 'url'>) => string;

export const describeArticle = (article: StoredArticle, linkTo: LinkTo): NewsArticle => ({
  id: String(article.id),
  title: article.title,
  source: article.source,
  publishedAt: article.publishedAt.toISOString(),
  url: linkTo(article),
});

/** Reads what it takes to describe any of these stories. Whatever has been deleted since it was indexed is left out. */
export async function storyDescriber(
  services: Services,
  entries: Entry[],
  linkTo: LinkTo,
): Promise<(entry: Entry) => NewsStory | []> {
  const [regions, trends, articles, complexes] = await Promise.all([
    loadRegionDirectory(services),
    loadPlaceTrends(services),
    readArticles(
      services.db,
      entries.flatMap(({ story }) => story.map(({ id }) => id)),
    ),
    readComplexes(
      services.db,
      entries.flatMap(({ propertyIds }) => propertyIds),
    ),
  ]);
  const articlesById = index(articles, ({ id }) => id);
  const complexesById = index(complexes, ({ id }) => id);

  return (entry) => {
    const article = articlesById.get(entry.id);
    if (!article) return [];
    const others = entry.story.flatMap(({ id }) => (id === entry.id ? [] : (articlesById.get(id) ?? [])));
    return {
      ...describeArticle(article, linkTo),
      summary: article.summary,
      topics: article.topics,
      places: article.regionCodes
        .flatMap((code) => regions.byCode(code) ?? [])
        .map(({ code, name, nameEn, lat, lng }) => ({
          code,
          name,
          nameEn,
          lat,
          lng,
          trend: trends.get(code) ?? null,
        })),
      properties: article.propertyIds
        .flatMap((id) => complexesById.get(id) ?? [])
        .map(({ id, name }) => ({ id: String(id), name })),
      others: sort(others, ({ publishedAt }) => publishedAt).map((other) => describeArticle(other, linkTo)),
    };
  };
}
