import { NEWS_TOPICS, type NewsFilter, type NewsTopic } from '@apt/contract/api/news';
import { districtCodeOf } from '../regions/region';
import type { Article } from './article';
import type { Tags } from './tags';

export interface IndexedArticle extends Tags, Pick<Article, 'title' | 'summary' | 'source' | 'publishedAt'> {
  id: number;
  storyId: number;
  revision: number;
}

export interface Position {
  time: number;
  id: number;
}

export interface Entry extends Position, Omit<Tags, 'topics'> {
  topicBits: number;
  source: string;
  searchText: string;
  /** Every article of its story, this one included. */
  story: Entry[];
}

export type Matcher = (entry: Entry) => boolean;

export const topicBitsOf = (topics: NewsTopic[]): number =>
  topics.reduce((bits, topic) => bits | (1 << NEWS_TOPICS.indexOf(topic)), 0);

export const newestFirst = (one: Position, other: Position): number =>
  other.time - one.time || other.id - one.id;

/** Korean spacing varies from writer to writer, so search ignores it. */
const searchable = (text: string): string => text.toLowerCase().replaceAll(' ', '');

/** A dong also gets the news of its district as a whole. */
function areaMatcher(regionCodes: string[], propertyIds: number[]): Matcher {
  const properties = new Set(propertyIds);
  const verdicts = new Map<string, boolean>();
  function isWanted(tag: string): boolean {
    let verdict = verdicts.get(tag);
    if (verdict === undefined) {
      verdict = regionCodes.some((code) => tag.startsWith(code) || tag === districtCodeOf(code));
      verdicts.set(tag, verdict);
    }
    return verdict;
  }
  const isWatched = (id: number) => properties.has(id);
  return (entry) => entry.regionCodes.some(isWanted) || entry.propertyIds.some(isWatched);
}

export function matcherOf({ topic, source, q, regionCode, propertyId }: NewsFilter): Matcher {
  const topicBit = topic && topicBitsOf([topic]);
  const isInArea = (regionCode ?? propertyId) && areaMatcher(regionCode ?? [], propertyId ?? []);
  const words = q && [...new Set(q.normalize('NFC').split(/\s+/).map(searchable))];
  return (entry) =>
    (!topicBit || (entry.topicBits & topicBit) !== 0) &&
    (!source || entry.source === source) &&
    (!isInArea || isInArea(entry)) &&
    (!words || words.every((word) => entry.searchText.includes(word)));
}

/** What filters and search need of every article, in memory, so that any page and its exact total take one pass. */
export class StoryIndex {
  revision = 0;
  latestId = 0;
  readonly articlesBySource = new Map<string, number>();
  private readonly entries: Entry[] = [];
  private readonly stories = new Map<number, Entry[]>();
  private isSorted = true;

  /** Takes in new and changed articles, in the order of their revisions. */
  absorb(articles: IndexedArticle[]): void {
    for (const article of articles) {
      if (article.revision <= this.revision) continue;
      this.revision = article.revision;
      const { id, storyId, source } = article;
      const story = this.stories.get(storyId) ?? [];
      const entry: Entry = {
        id,
        time: article.publishedAt.getTime(),
        topicBits: topicBitsOf(article.topics),
        regionCodes: article.regionCodes,
        propertyIds: article.propertyIds,
        weight: article.weight,
        source,
        searchText: searchable([article.title, article.summary, source].join('\n')),
        story,
      };
      const known = story.find((other) => other.id === id);
      if (known) Object.assign(known, entry);
      else this.add(entry, storyId);
    }
  }

  private add(entry: Entry, storyId: number): void {
    entry.story.push(entry);
    this.stories.set(storyId, entry.story);
    this.entries.push(entry);
    this.isSorted = false;
    this.latestId = Math.max(this.latestId, entry.id);
    this.articlesBySource.set(entry.source, (this.articlesBySource.get(entry.source) ?? 0) + 1);
  }

  private sorted(): Entry[] {
    if (!this.isSorted) this.entries.sort(newestFirst);
    this.isSorted = true;
    return this.entries;
  }

  get newest(): Entry | undefined {
    return this.sorted()[0];
  }

  /**
   * The matching stories, newest first. Each is told by the first of its matching articles to have been
   * stored, so later arrivals never move it, and a cursor neither repeats nor skips it.
   */
  select(matches: Matcher): Entry[] {
    return this.sorted().filter(
      (entry) =>
        matches(entry) &&
        (entry.story.length === 1 || !entry.story.some((other) => other.id < entry.id && matches(other))),
    );
  }
}
