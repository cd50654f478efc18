import { addDays, koreanDate } from '@apt/contract/dates';
import { useCallback } from 'react';
import { useClock } from '@/components/news/clock';
import { Text, useBottomClearance } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useNewsText } from '@/i18n/news';
import { EndlessList } from './EndlessList';
import type { EndlessListProps } from './endlessListProps';
import type { FeedRow } from './feedRows';
import { StoryRow } from './StoryRow';
import { useStorySheet } from './StorySheet';

function Heading({ day }: { day: string | null }) {
  const t = useNewsText();
  const format = useFormat();
  const today = useClock((now) => koreanDate(new Date(now)));
  const names = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  return (
    <Text variant="section" role="heading" aria-level={2} className={day ? 'pt-5' : 'pt-2'}>
      {day ? (names[day] ?? format.date(day)) : t('topStories')}
    </Text>
  );
}

export function StoryList(props: Omit<EndlessListProps<FeedRow>, 'testID' | 'renderItem' | 'paddingBottom'>) {
  const { sheet, show } = useStorySheet();
  const renderRow = useCallback(
    ({ item: row }: { item: FeedRow }) =>
      row.kind === 'heading' ? (
        <Heading day={row.day} />
      ) : (
        <StoryRow story={row.story} leading={row.kind === 'leading'} onDetails={show} />
      ),
    [show],
  );
  return (
    <>
      <EndlessList testID="stories" renderItem={renderRow} paddingBottom={useBottomClearance()} {...props} />
      {sheet}
    </>
  );
}
