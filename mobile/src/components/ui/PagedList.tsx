import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useBottomClearance } from './clearance';
import { GhostRows } from './Ghost';
import { AgeMark, Pending, type Loadable } from './QueryView';
import { Hairline } from './Section';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface PagedListProps<Item> {
  query: Loadable<{ pages: { items: Item[] }[] }> & {
    hasNextPage: boolean;
    isFetching: boolean;
    fetchNextPage(): unknown;
  };
  renderItem(item: Item, index: number): ReactElement;
  empty: StateMessageProps;
  header?: ReactNode;
}

/** An endless list that fills a `Page` or `Sheet` with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>) {
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={
        <>
          {header}
          <AgeMark updatedAt={query.dataUpdatedAt} />
        </>
      }
      ListEmptyComponent={items ? <StateMessage {...empty} /> : <Pending query={query} />}
      ListFooterComponent={
        query.hasNextPage ? <Pending query={query} ghost={<GhostRows count={1} />} /> : null
      }
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: useBottomClearance() }}
    />
  );
}
