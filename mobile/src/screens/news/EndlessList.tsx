import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import type { EndlessListProps, ListRow } from './endlessListProps';

const keyOf = ({ key }: ListRow) => key;
const kindOf = ({ kind }: ListRow) => kind;

export function EndlessList<Row extends ListRow>({ ref, paddingBottom, ...props }: EndlessListProps<Row>) {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Row>>}
      keyExtractor={keyOf}
      getItemType={kindOf}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
      {...props}
    />
  );
}
