import type { NewsFilter } from '@apt/contract/api/news';
import { DAY_MS, koreanDate, monthOf } from '@apt/contract/dates';
import { bisector, greatest, max, sort } from 'd3-array';
import { districtCodeOf, provinceCodeOf } from '../regions/region';
import type { Criteria, Entry, Position, Setting, StoryIndex } from './storyIndex';
import { WEIGHT } from './weight';

const TOP_STORY_SPAN_MS = 3 * DAY_MS;
const STEP_NEARER_MS = 30 * DAY_MS;
const STEPS_TO_A_COMPLEX = 3;

const importanceOf = ({ story }: Entry): number => max(story, ({ weight }) => weight)! + story.length - 1;

/** How many of these stories, which are newest first, lie at a position or later. */
const countSince = ({ times, ids }: StoryIndex, stories: Int32Array, time: number, id = 0): number =>
  bisector((row: number) => time - times[row]! || id - ids[row]!).right(stories, 0);

/** A dong also gets the news of its district as a whole. */
function criteriaOf({
  topic,
  source,
  q,
  regionCode: codes = [],
  propertyId: ids = [],
}: NewsFilter): Criteria {
  const [regions, districts, properties] = [
    new Set(codes),
    new Set(codes.map((code) => districtCodeOf(code))),
    new Set(ids),
  ];
  const isWanted = (tag: string) =>
    regions.has(tag) ||
    districts.has(tag) ||
    regions.has(districtCodeOf(tag)) ||
    regions.has(provinceCodeOf(tag));
  const isInArea = ({ regionCodes, propertyIds }: Setting) =>
    regionCodes.some(isWanted) || propertyIds.some((id) => properties.has(id));
  return {
    anyTopic: topic && [topic],
    source,
    isInArea: codes.length + ids.length > 0 ? isInArea : undefined,
    words: [...new Set(q?.normalize('NFC').match(/\S+/g))],
  };
}

/** A page of stories, newest first. The first also has the weightiest of the last days, whose importance halves daily. */
export function latestStories(
  index: StoryIndex,
  {
    after,
    cursor,
    limit,
    top,
    ...filter
  }: NewsFilter & { after: number; cursor?: Position; limit: number; top: number },
) {
  const stories = index.select(criteriaOf(filter), after);
  const start = cursor ? countSince(index, stories, cursor.time, cursor.id) : 0;
  const items = index.entriesAt(stories.subarray(start, start + limit));
  const newest = items[0]?.time ?? 0;
  const recentCount = top > 0 && !cursor ? countSince(index, stories, newest - TOP_STORY_SPAN_MS) : 0;
  const notable = index
    .entriesAt(stories.subarray(0, recentCount))
    .filter((story) => importanceOf(story) > WEIGHT.report);
  return {
    total: stories.length,
    items,
    hasMore: start + limit < stories.length,
    top: sort(notable, (story) => -importanceOf(story) / 2 ** ((newest - story.time) / DAY_MS)).slice(0, top),
  };
}

/**
 * The first `count` stories of the place itself, of anywhere in it, or of the district or province around it.
 * Each step nearer, from province to district, dong and complex, makes up for a month of age.
 */
export function nearestStories(
  index: StoryIndex,
  regionCode: string,
  propertyId: number | undefined,
  count: number,
) {
  const namesProperty = (ids: number[]) => propertyId !== undefined && ids.includes(propertyId);
  const areas = [districtCodeOf(regionCode), regionCode];
  const stepsOf = ({ regionCodes, propertyIds }: Setting) =>
    namesProperty(propertyIds)
      ? STEPS_TO_A_COMPLEX
      : areas.findLastIndex((code) => regionCodes.some((tag) => tag.startsWith(code))) + 1;

  const stories = index.select({
    isInArea: ({ regionCodes, propertyIds }) =>
      namesProperty(propertyIds) ||
      regionCodes.some((tag) => tag.startsWith(regionCode) || regionCode.startsWith(tag)),
  });
  const tooOldToCatchUp = (index.times[stories[count - 1]!] ?? 0) - STEPS_TO_A_COMPLEX * STEP_NEARER_MS;
  const contenders = index.entriesAt(stories.subarray(0, countSince(index, stories, tooOldToCatchUp)));
  return {
    total: stories.length,
    items: sort(contenders, (story) => -story.time - stepsOf(story) * STEP_NEARER_MS).slice(0, count),
  };
}

/** The weightiest policy or rate decision of each month, oldest first. */
export function mainDecisions(index: StoryIndex): { month: string; id: number }[] {
  const decisions = [];
  let stories = index.select({ anyTopic: ['policy', 'loans'], leastWeight: WEIGHT.decision });
  while (stories.length > 0) {
    const month = monthOf(koreanDate(new Date(index.times[stories[0]!]!)));
    const count = countSince(index, stories, Date.parse(`${month}-01T00:00+09:00`));
    decisions.unshift({ month, id: greatest(index.entriesAt(stories.subarray(0, count)), importanceOf)!.id });
    stories = stories.subarray(count);
  }
  return decisions;
}
