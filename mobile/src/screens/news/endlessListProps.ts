import type { ReactElement, Ref } from 'react';

export interface ListRow {
  key: string;
  kind: string;
}

export interface ListHandle {
  scrollToTop(): void;
}

export interface EndlessListProps<Row> {
  ref?: Ref<ListHandle>;
  testID: string;
  data: Row[];
  renderItem(row: { item: Row }): ReactElement;
  paddingBottom: number;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent?: ReactElement | null;
  onEndReached?(): void;
  onRefresh?(): void;
  refreshing?: boolean;
}
