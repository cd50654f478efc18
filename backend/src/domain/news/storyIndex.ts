import { NEWS_TOPICS, type NewsTopic } from '@apt/contract/api/news';
import { bisector, range } from 'd3-array';
import { SearchTexts } from './searchTexts';
import type { Tags } from './tags';

export interface Position {
  time: number;
  id: number;
}

export interface IndexedArticle extends Position, Tags {
  storyId: number;
  revision: number;
  source: string;
  /** What search reads. */
  text: string;
}

export type Setting = Pick<Tags, 'regionCodes' | 'propertyIds'>;

export interface Entry extends Position, Setting {
  /** Every article of its story, this one included. */
  story: { id: number; weight: number }[];
}

/** An article must meet all that are given. */
export interface Criteria {
  anyTopic?: NewsTopic[];
  source?: string;
  leastWeight?: number;
  isInArea?(setting: Setting): boolean;
  words?: string[];
}

const NONE = -1;

const topicBitsOf = (topics: NewsTopic[]): number =>
  topics.reduce((bits, topic) => bits | (1 << NEWS_TOPICS.indexOf(topic)), 0);

/** Numbers what many articles share, so that a filter judges each value only once. */
class Numbered<Value> {
  readonly values: Value[] = [];
  private readonly numbers = new Map<string, number>();

  numberOf(key: string, value: Value): number {
    if (!this.numbers.has(key)) this.numbers.set(key, this.values.push(value) - 1);
    return this.numbers.get(key)!;
  }
}

/**
 * What filters and search need of every article, in memory, so that any page has an exact total.
 * An article is a row across columns of numbers, which are scanned far faster than objects.
 */
export class StoryIndex {
  revision = 0;
  latestId = 0;
  readonly outlets = new Numbered<{ name: string; articles: number }>();
  private readonly settings = new Numbered<Setting>();
  private readonly lastRowOfStory = new Map<number, number>();
  /** Oldest first, so that arrivals move only the end. */
  private readonly rowsByTime: number[] = [];

  readonly ids: number[] = [];
  readonly times: number[] = [];
  private readonly storyIds: number[] = [];
  /** The row of the story's article that was stored just before. */
  private readonly earlierRows: number[] = [];
  private readonly weights: number[] = [];
  private readonly topicBits: number[] = [];
  private readonly outletNumbers: number[] = [];
  private readonly settingNumbers: number[] = [];
  private readonly texts = new SearchTexts();

  /** Takes in new and changed articles, in the order of their revisions. */
  absorb(articles: IndexedArticle[]): void {
    for (const article of articles) {
      if (article.revision <= this.revision) continue;
      this.revision = article.revision;
      const { id, storyId, regionCodes, propertyIds } = article;
      const row = this.rowsOfStory(storyId).find((other) => this.ids[other] === id) ?? this.addRow(article);
      this.weights[row] = article.weight;
      this.topicBits[row] = topicBitsOf(article.topics);
      this.settingNumbers[row] = this.settings.numberOf(`${regionCodes} ${propertyIds}`, {
        regionCodes,
        propertyIds,
      });
      this.texts.set(row, article.text);
    }
    this.sortInNewRows();
  }

  get newestTime(): number | undefined {
    return this.times[this.rowsByTime.at(-1) ?? NONE];
  }

  /**
   * The rows of the matching stories, newest first. Each is told by the first of its matching articles to have
   * been stored, so later arrivals never move it, and a cursor neither repeats nor skips it.
   */
  select(criteria: Criteria, storedAfterId = 0): Int32Array {
    const { rowsByTime, earlierRows, ids } = this;
    const matches = this.match(criteria);
    const stories = new Int32Array(rowsByTime.length);
    let count = 0;
    for (let at = rowsByTime.length - 1; at >= 0; at--) {
      const row = rowsByTime[at]!;
      if (!matches[row] || ids[row]! <= storedAfterId) continue;
      let earlier = earlierRows[row]!;
      while (earlier !== NONE && !matches[earlier]) earlier = earlierRows[earlier]!;
      if (earlier === NONE) stories[count++] = row;
    }
    return stories.subarray(0, count);
  }

  entriesAt(rows: Int32Array): Entry[] {
    return Array.from(rows, (row) => {
      const { regionCodes, propertyIds } = this.settings.values[this.settingNumbers[row]!]!;
      const story = this.rowsOfStory(this.storyIds[row]!).map((each) => ({
        id: this.ids[each]!,
        weight: this.weights[each]!,
      }));
      return { id: this.ids[row]!, time: this.times[row]!, regionCodes, propertyIds, story };
    });
  }

  private match({ anyTopic = [], source, leastWeight = 0, isInArea, words = [] }: Criteria): Uint8Array {
    const { topicBits, weights, outletNumbers, settingNumbers } = this;
    const topics = topicBitsOf(anyTopic);
    const outlets = this.outlets.values.map(({ name }) => !source || name === source);
    const settings = this.settings.values.map((setting) => isInArea?.(setting) ?? true);
    const matches = new Uint8Array(weights.length);
    for (let row = 0; row < matches.length; row++) {
      const hasTopic = topics === 0 || (topicBits[row]! & topics) !== 0;
      if (
        hasTopic &&
        weights[row]! >= leastWeight &&
        outlets[outletNumbers[row]!] &&
        settings[settingNumbers[row]!]
      )
        matches[row] = 1;
    }
    for (const word of words) this.texts.keepContaining(word, matches);
    return matches;
  }

  private rowsOfStory(storyId: number): number[] {
    const rows = [];
    for (let row = this.lastRowOfStory.get(storyId) ?? NONE; row !== NONE; row = this.earlierRows[row]!)
      rows.push(row);
    return rows;
  }

  private addRow({ id, time, storyId, source }: IndexedArticle): number {
    const row = this.ids.push(id) - 1;
    this.times[row] = time;
    this.storyIds[row] = storyId;
    this.latestId = Math.max(this.latestId, id);
    this.outletNumbers[row] = this.outlets.numberOf(source, { name: source, articles: 0 });
    this.outlets.values[this.outletNumbers[row]]!.articles++;

    // An edited article is read after those that followed it, so the order is that of the ids.
    const story = [row, ...this.rowsOfStory(storyId)].sort((one, other) => this.ids[other]! - this.ids[one]!);
    story.forEach((each, at) => (this.earlierRows[each] = story[at + 1] ?? NONE));
    this.lastRowOfStory.set(storyId, story[0]!);
    return row;
  }

  private sortInNewRows(): void {
    const { rowsByTime, ids, times } = this;
    const oldestFirst = (one: number, other: number) =>
      times[one]! - times[other]! || ids[one]! - ids[other]!;
    const added = range(rowsByTime.length, ids.length).sort(oldestFirst);
    if (added.length === 0) return;
    const moved = rowsByTime.splice(bisector(oldestFirst).left(rowsByTime, added[0]!));
    for (const row of moved.concat(added).sort(oldestFirst)) rowsByTime.push(row);
  }
}
