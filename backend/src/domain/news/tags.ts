import type { NewsTopic } from '@apt/contract/api/news';
import type { Article } from './article';
import type { Gazetteer } from './gazetteer';
import { isOtherNews, speaksOfProperty, topicsOf } from './topics';
import { weightOf } from './weight';

export interface Tags {
  topics: NewsTopic[];
  regionCodes: string[];
  propertyIds: number[];
  weight: number;
}

/** Null for an article that is not about property. */
export function tagArticle(
  { title, summary }: Pick<Article, 'title' | 'summary'>,
  gazetteer: Gazetteer,
): Tags | null {
  // A summary often names only where the reporter stood, so places come from the headline.
  const { regionCodes, propertyIds } = gazetteer.locate(title);
  const isAboutProperty = propertyIds.length > 0 || speaksOfProperty(`${title}\n${summary ?? ''}`);
  if (!isAboutProperty || isOtherNews(title)) return null;
  const topics = topicsOf(title);
  return {
    topics: topics.length > 0 ? topics : topicsOf(summary ?? ''),
    regionCodes,
    propertyIds,
    weight: weightOf(title),
  };
}
