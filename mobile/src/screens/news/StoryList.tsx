import { addDays, koreanDate } from '@apt/contract/dates';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ComponentProps } from 'react';
import { useMinute } from '@/components/news/clock';
import { Text, useBottomClearance } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useNewsText } from '@/i18n/news';
import type { FeedRow } from './feedRows';
import { StoryRow } from './StoryRow';
import { useStorySheet } from './StorySheet';

export type StoryListRef = FlashListRef<FeedRow>;

function Heading({ day }: { day: string | null }) {
  const t = useNewsText();
  const format = useFormat();
  const today = koreanDate(new Date(useMinute() - 1));
  const names = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  return (
    <Text variant="section" role="heading" aria-level={2} className={day ? 'pt-5' : 'pt-2'}>
      {day ? (names[day] ?? format.date(day)) : t('topStories')}
    </Text>
  );
}

const keyOf = ({ key }: FeedRow) => key;
const kindOf = ({ kind }: FeedRow) => kind;

export function StoryList(props: Omit<ComponentProps<typeof FlashList<FeedRow>>, 'renderItem'>) {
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
      <FlashList
        testID="stories"
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: useBottomClearance() }}
        {...props}
      />
      {sheet}
    </>
  );
}
