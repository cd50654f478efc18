import { useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { AgeMark, Pending, StateMessage } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { useNewsFeed, useNewStoryCount } from '@/lib/api/news';
import type { ListHandle } from './endlessListProps';
import { feedRows } from './feedRows';
import { CaughtUp, GhostStories, NewStoriesPill, NoFeedNotice } from './FeedStates';
import { MyAreas } from './MyAreas';
import { MY_AREAS, useNewsFilter, type ChoicesProps } from './newsChoices';
import { StoryList } from './StoryList';

export function NewsFeed({ choices, onChange }: ChoicesProps) {
  const t = useNewsText();
  const filter = useNewsFilter(choices);
  const followsNothing = choices.area === MY_AREAS && !filter.regionCode;
  const { query, refresh } = useNewsFeed(filter);
  const pages = followsNothing ? undefined : query.data?.pages;
  const firstPage = pages?.[0];
  const rows = useMemo(() => feedRows(pages ?? []), [pages]);
  const newStories = useNewStoryCount(filter, firstPage?.latestId, useIsFocused());
  const canLoadMore = pages && query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;

  const list = useRef<ListHandle>(null);
  const filterKey = JSON.stringify(filter);
  useScrollToTop(list);
  useEffect(() => void list.current?.scrollToTop(), [filterKey]);

  const [refreshing, setRefreshing] = useState(false);
  async function showLatest() {
    setRefreshing(true);
    list.current?.scrollToTop();
    await refresh();
    setRefreshing(false);
  }

  function emptyState() {
    if (followsNothing) return <StateMessage icon="star-outline" message={t('noAreas')} />;
    if (!firstPage) return <Pending query={query} ghost={<GhostStories count={5} />} />;
    // The words of a search stay while there is anything else to clear.
    const widened = (choices.topic ?? choices.area ?? choices.source) ? { typed: choices.typed } : {};
    return firstPage.newestAt ? (
      <StateMessage
        icon="search-outline"
        message={t('noMatch')}
        action={{ label: t('clearFilters'), onPress: () => onChange(widened) }}
      />
    ) : (
      <StateMessage
        icon="newspaper-outline"
        message={t(firstPage.polled ? 'noNews' : 'notConnected')}
        action={{ label: t('refresh'), onPress: showLatest }}
      />
    );
  }

  return (
    <View className="flex-1">
      <StoryList
        ref={list}
        data={rows}
        ListHeaderComponent={
          <>
            {choices.area === MY_AREAS && <MyAreas />}
            {firstPage && <NoFeedNotice page={firstPage} />}
            <AgeMark updatedAt={query.dataUpdatedAt} />
          </>
        }
        ListEmptyComponent={emptyState()}
        ListFooterComponent={
          rows.length === 0 ? null : query.hasNextPage ? (
            <Pending query={query} ghost={query.isFetching && <GhostStories count={1} />} />
          ) : (
            <CaughtUp />
          )
        }
        onEndReached={() => canLoadMore && query.fetchNextPage()}
        onRefresh={showLatest}
        refreshing={refreshing && !query.isPaused}
      />
      <NewStoriesPill count={refreshing ? 0 : newStories} onPress={showLatest} />
    </View>
  );
}
