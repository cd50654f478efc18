import { MIN_NEWS_SEARCH_LENGTH, type NewsFilterInput, type NewsTopic } from '@apt/contract/api/news';
import { useSettled } from '@/hooks/useSettled';
import { useWatches } from '@/lib/api/watches';
import { useFollowedRegions } from '@/store/news';

export interface NewsChoices {
  /** Present while the search box is open. */
  typed?: string;
  topic?: NewsTopic;
  source?: string;
  /** One region's code, or the reader's own areas. */
  area?: string | typeof MY_AREAS;
}

export const MY_AREAS = 'mine';

export interface ChoicesProps {
  choices: NewsChoices;
  onChange(choices: NewsChoices): void;
}

const asList = (values: string[]): string | undefined => [...new Set(values)].sort().join() || undefined;

export function useNewsFilter({ typed = '', topic, source, area }: NewsChoices): NewsFilterInput {
  const q = useSettled(typed.trim());
  const { codes } = useFollowedRegions();
  const watches = useWatches().data?.items ?? [];
  const myAreas = {
    regionCode: asList([...codes, ...watches.map(({ property }) => property.regionCode)]),
    propertyId: asList(watches.map(({ propertyId }) => propertyId)),
  };
  return {
    topic,
    source,
    q: q.length >= MIN_NEWS_SEARCH_LENGTH ? q : undefined,
    ...(area === MY_AREAS ? myAreas : { regionCode: area }),
  };
}
