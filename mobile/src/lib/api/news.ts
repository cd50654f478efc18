import {
  listNews,
  listNewsMarks,
  listNewsSources,
  listRelatedNews,
  type NewsFilterInput,
  type NewsMark,
} from '@apt/contract/api/news';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE, pagedQuery } from './queries';

const STORIES_A_PAGE = 30;
const TOP_STORIES = 3;
const RELATED_STORIES = 3;
const NEW_STORY_CHECK_MS = 30_000;
const NO_MARKS: NewsMark[] = [];

/** While it is on screen the list changes only when the reader asks, so that it never moves under them. */
export function useNewsFeed(filter: NewsFilterInput) {
  const client = useQueryClient();
  const options = {
    ...pagedQuery(listNews, { query: { ...filter, limit: STORIES_A_PAGE, top: filter.q ? 0 : TOP_STORIES } }),
    ...(!filter.q && KEEP_OFFLINE),
  };
  const query = useInfiniteQuery({ ...options, refetchOnWindowFocus: false, refetchOnReconnect: false });

  /** Reads only the first page again. The old pages stay if that fails. */
  async function refresh(): Promise<void> {
    await client.cancelQueries({ queryKey: options.queryKey, exact: true });
    await client.prefetchInfiniteQuery({ ...options, pages: 1, staleTime: 0 });
  }
  return { query, refresh };
}

/** How many stories have arrived since the page that gave `latestId`. */
export function useNewStoryCount(filter: NewsFilterInput, latestId: string | undefined, watching: boolean) {
  const { data } = useQuery({
    ...endpointQuery(listNews, { query: { ...filter, after: latestId, limit: 1 } }),
    enabled: watching && latestId !== undefined,
    meta: { silent: true },
    staleTime: 0,
    refetchInterval: NEW_STORY_CHECK_MS,
  });
  return data?.total ?? 0;
}

export const useNewsSources = (enabled: boolean) =>
  useQuery({ ...endpointQuery(listNewsSources, { query: { limit: 500 } }), ...KEEP_OFFLINE, enabled });

export const useRelatedNews = (about: { propertyId?: string; regionCode?: string }) =>
  useQuery({
    ...endpointQuery(listRelatedNews, { query: { ...about, limit: RELATED_STORIES } }),
    ...KEEP_OFFLINE,
  });

/** The main policy or rate decision of each month, oldest first; none while they load. */
export const useNewsMarks = (enabled = true): NewsMark[] =>
  useQuery({ ...endpointQuery(listNewsMarks, { query: { limit: 500 } }), ...KEEP_OFFLINE, enabled }).data
    ?.items ?? NO_MARKS;
