import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import type { EndlessListProps, ListRow } from './endlessListProps';

const keyOf = ({ key }: ListRow) => key;
const kindOf = ({ kind }: ListRow) => kind;

export function EndlessList<Row extends ListRow>({ ref, paddingBottom, ...props }: EndlessListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  useImperativeHandle(ref, () => ({ scrollToTop: () => list.current?.scrollToTop() }), []);
  return (
    <FlashList
      ref={list}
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
