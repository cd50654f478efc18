import type { NewsPage, NewsPlace, NewsStory } from '@apt/contract/api/news';
import { koreanDate } from '@apt/contract/dates';

export type FeedRow =
  | { key: string; kind: 'heading'; /** Null above the top stories. */ day: string | null }
  | { key: string; kind: 'leading' | 'story' | 'placeStory'; story: NewsStory };

export const pricedPlaceOf = ({ places }: NewsStory): NewsPlace | undefined =>
  places.find(({ trend }) => trend);

/** Rows of one kind have one shape, so the list can reuse them as they are. */
export const storyRow = (story: NewsStory): FeedRow => ({
  key: story.id,
  kind: pricedPlaceOf(story) ? 'placeStory' : 'story',
  story,
});

/** Top stories, then the rest by Korean day. No story is shown twice. */
export function feedRows(pages: NewsPage[]): FeedRow[] {
  const top = pages[0]?.top ?? [];
  const [leading, ...runnersUp] = top;
  const rows: FeedRow[] = leading
    ? [
        { key: 'top', kind: 'heading', day: null },
        { key: leading.id, kind: 'leading', story: leading },
        ...runnersUp.map(storyRow),
      ]
    : [];
  const shown = new Set(top.map(({ id }) => id));
  let lastDay;
  for (const story of pages.flatMap(({ items }) => items)) {
    if (shown.has(story.id)) continue;
    const day = koreanDate(new Date(story.publishedAt));
    if (day !== lastDay) rows.push({ key: day, kind: 'heading', day });
    lastDay = day;
    rows.push(storyRow(story));
  }
  return rows;
}
