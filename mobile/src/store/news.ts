import type { NewsStory } from '@apt/contract/api/news';
import { createDeviceStore } from './deviceStore';

export const MAX_SAVED_STORIES = 500;
export const MAX_FOLLOWED_REGIONS = 30;
const READ_MARKS_KEPT = 1000;

const useReadMarks = createDeviceStore('news-read', { urls: {} as Record<string, true> });
export const useSavedStories = createDeviceStore('news-saved', { stories: [] as NewsStory[] });
export const useFollowedRegions = createDeviceStore('news-areas', { codes: [] as string[] });

export const markRead = (url: string): void =>
  void useReadMarks.setState(({ urls }) => ({
    urls: { ...Object.fromEntries(Object.entries(urls).slice(1 - READ_MARKS_KEPT)), [url]: true },
  }));

/** A story is read once any outlet's report of it has been opened. */
export const useIsRead = ({ url, others = [] }: { url: string; others?: { url: string }[] }): boolean =>
  useReadMarks(({ urls }) => url in urls || others.some((other) => other.url in urls));

export const useIsSaved = ({ url }: NewsStory): boolean =>
  useSavedStories(({ stories }) => stories.some((saved) => saved.url === url));

/** False when there is no room for it. */
export function saveStory(story: NewsStory): boolean {
  const rest = useSavedStories.getState().stories.filter(({ url }) => url !== story.url);
  if (rest.length >= MAX_SAVED_STORIES) return false;
  useSavedStories.setState({ stories: [story, ...rest] });
  return true;
}

export const unsaveStory = (story: NewsStory): void =>
  void useSavedStories.setState(({ stories }) => ({
    stories: stories.filter(({ url }) => url !== story.url),
  }));

export const followRegion = (code: string): void =>
  void useFollowedRegions.setState(({ codes }) => ({ codes: [...new Set([...codes, code])] }));

export const unfollowRegion = (code: string): void =>
  void useFollowedRegions.setState(({ codes }) => ({ codes: codes.filter((other) => other !== code) }));
