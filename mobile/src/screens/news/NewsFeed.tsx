import { useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { AgeMark, Pending, StateMessage } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { useNewsFeed, useNewStoryCount } from '@/lib/api/news';
import { FeedFilters } from './FeedFilters';
import { feedRows } from './feedRows';
import { CaughtUp, GhostStories, NewStoriesPill, NoFeedNotice } from './FeedStates';
import { MY_AREAS, NO_CHOICES, useNewsFilter, type ChoicesProps } from './newsChoices';
import { StoryList, type StoryListRef } from './StoryList';

export function NewsFeed({ choices, onChange }: ChoicesProps) {
  const t = useNewsText();
  const filter = useNewsFilter(choices);
  const followsNothing = choices.area === MY_AREAS && !filter.regionCode;
  const { query, refresh } = useNewsFeed(filter);
  const pages = followsNothing ? undefined : query.data?.pages;
  const firstPage = pages?.[0];
  const rows = useMemo(() => feedRows(pages ?? []), [pages]);
  const newStories = useNewStoryCount(filter, firstPage?.latestId, useIsFocused());

  const list = useRef<StoryListRef>(null);
  const filterKey = JSON.stringify(filter);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const [refreshing, setRefreshing] = useState(false);
  async function showLatest() {
    setRefreshing(true);
    list.current?.scrollToOffset({ offset: 0, animated: false });
    await refresh();
    setRefreshing(false);
  }

  function emptyState() {
    if (followsNothing) return <StateMessage icon="star-outline" message={t('noAreas')} />;
    if (!firstPage) return <Pending query={query} ghost={<GhostStories count={5} />} />;
    return firstPage.newestAt ? (
      <StateMessage
        icon="search-outline"
        message={t('noMatch')}
        action={{ label: t('clearFilters'), onPress: () => onChange(NO_CHOICES) }}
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
            <FeedFilters choices={choices} onChange={onChange} />
            {firstPage && <NoFeedNotice page={firstPage} />}
            <AgeMark updatedAt={query.dataUpdatedAt} />
          </>
        }
        ListEmptyComponent={emptyState()}
        ListFooterComponent={
          rows.length === 0 ? null : query.hasNextPage ? (
            <Pending query={query} ghost={<GhostStories count={1} />} />
          ) : (
            <CaughtUp />
          )
        }
        onEndReached={() => pages && query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        onEndReachedThreshold={2}
        onRefresh={showLatest}
        refreshing={refreshing && !query.isPaused}
        // The web takes any scroll for a drag, and the list scrolls to its top as the reader types.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      />
      <NewStoriesPill count={refreshing ? 0 : newStories} onPress={showLatest} />
    </View>
  );
}
