import { DAY_MS, koreanDate, monthOf } from '@apt/contract/dates';
import { greatest, max, rollup, sort } from 'd3-array';
import { districtCodeOf } from '../regions/region';
import { topicBitsOf, type Entry, type Matcher } from './storyIndex';
import { WEIGHT } from './weight';

const TOP_STORY_DAYS = 3;
const DAYS_PER_STEP_NEARER = 30;
const MARKED_TOPICS = topicBitsOf(['policy', 'loans']);

const importanceOf = ({ story }: Entry): number => max(story, ({ weight }) => weight)! + story.length - 1;

/** Of stories given newest first, the weightiest of the last days. Importance halves with each day. */
export function topStories(stories: Entry[], count: number): Entry[] {
  const daysOld = ({ time }: Entry) => (stories[0]!.time - time) / DAY_MS;
  const firstOld = stories.findIndex((story) => daysOld(story) > TOP_STORY_DAYS);
  const notable = stories
    .slice(0, firstOld < 0 ? undefined : firstOld)
    .filter((story) => importanceOf(story) > WEIGHT.report);
  return sort(notable, (story) => -importanceOf(story) / 2 ** daysOld(story)).slice(0, count);
}

export interface Subject {
  regionCode: string;
  propertyId?: number;
}

/** News of the place itself, of anywhere in it, or of the district or province around it. */
export const bearsOn =
  ({ regionCode, propertyId }: Subject): Matcher =>
  (entry) =>
    entry.regionCodes.some((tag) => tag.startsWith(regionCode) || regionCode.startsWith(tag)) ||
    (propertyId !== undefined && entry.propertyIds.includes(propertyId));

/** Each step nearer, from province to district, dong and complex, makes up for a month of age. */
export function byNearness(stories: Entry[], { regionCode, propertyId }: Subject): Entry[] {
  const steps = [districtCodeOf(regionCode), regionCode];
  const nearness = ({ regionCodes, propertyIds }: Entry) =>
    propertyId !== undefined && propertyIds.includes(propertyId)
      ? steps.length + 1
      : steps.findLastIndex((code) => regionCodes.some((tag) => tag.startsWith(code))) + 1;
  return sort(stories, (story) => -(story.time + nearness(story) * DAYS_PER_STEP_NEARER * DAY_MS));
}

export const isDecision: Matcher = ({ topicBits, weight }) =>
  weight >= WEIGHT.decision && (topicBits & MARKED_TOPICS) !== 0;

/** The weightiest story of each month, by month. */
export const mainStoryByMonth = (stories: Entry[]): Map<string, Entry> =>
  rollup(
    stories,
    (ofMonth) => greatest(ofMonth, importanceOf)!,
    ({ time }) => monthOf(koreanDate(new Date(time))),
  );
