import { range } from 'd3-array';
import { Fragment, useDeferredValue, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import type { EndlessListProps, ListRow } from './endlessListProps';

const PADDED = { display: 'flex', flexDirection: 'column', paddingInline: 20 } as const;
/** The browser checks every block on every frame, so a block is a few screens long. */
const ROWS_A_BLOCK = 10;
const BLOCK = { ...PADDED, contentVisibility: 'auto', containIntrinsicHeight: 'auto 1400px' } as const;

/**
 * A browser would recycle rows on the thread that draws its frames. So each row is made once, between frames,
 * and the browser skips those that are out of sight.
 */
export function EndlessList<Row extends ListRow>({
  ref,
  data,
  renderItem,
  onEndReached,
  ...props
}: EndlessListProps<Row>) {
  const scroller = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollToTop: () => scroller.current?.scrollTo(0, 0) }), []);

  const earlier = useDeferredValue(data);
  const isGrowing = earlier.length > 0 && earlier.at(-1)!.key === data[earlier.length - 1]?.key;
  const shown = isGrowing ? earlier : data;
  const blocks = useMemo(
    () =>
      range(0, shown.length, ROWS_A_BLOCK).map((start) => (
        <div key={start} style={BLOCK}>
          {shown.slice(start, start + ROWS_A_BLOCK).map((item) => (
            <Fragment key={item.key}>{renderItem({ item })}</Fragment>
          ))}
        </div>
      )),
    [shown, renderItem],
  );

  useEffect(() => {
    if (shown !== data) return;
    const nearEnd = new IntersectionObserver(
      (sightings) => sightings.at(-1)!.isIntersecting && onEndReached?.(),
      {
        root: scroller.current,
        rootMargin: '300%',
      },
    );
    nearEnd.observe(end.current!);
    return () => nearEnd.disconnect();
  }, [shown, data, onEndReached]);

  return (
    <div
      ref={scroller}
      data-testid={props.testID}
      style={{ flex: '1 1 0', overflowY: 'auto', willChange: 'scroll-position' }}
    >
      <div style={PADDED}>{props.ListHeaderComponent}</div>
      {blocks}
      <div ref={end} style={{ ...PADDED, paddingBottom: props.paddingBottom }}>
        {data.length === 0 ? props.ListEmptyComponent : props.ListFooterComponent}
      </div>
    </div>
  );
}
