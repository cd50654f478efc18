import { useMemo } from 'react';
import type { ChartMark } from '@/components/charts';
import { openArticle } from '@/components/news/openArticle';
import { useNewsMarks } from '@/lib/api/news';

/** Policy and rate stories as a chart's marks, each of which opens its article. */
export function useChartNews(shown: boolean): ChartMark[] | undefined {
  const stories = useNewsMarks(shown);
  return useMemo(
    () =>
      shown
        ? stories.map((story) => ({
            date: story.date,
            label: story.title,
            onPress: () => openArticle(story),
          }))
        : undefined,
    [shown, stories],
  );
}
