import { selectionAsync } from 'expo-haptics';
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { hasCount, nearestBucket, restingBucket, type Bucket } from './buckets';
import { Crosshair } from './Crosshair';
import { TIME_AXIS_HEIGHT, type Frame } from './layout';
import { Plot, TouchSurface } from './Plot';
import { createPointer } from './pointer';
import { Readout } from './Readout';
import { middleOf } from './time';
import { useChartGestures } from './useChartGestures';
import { useMouse } from './useMouse';
import type { Viewport } from './useViewport';
import { spokenBucket, spokenSummary } from './wording';
import { panned, zoomed } from './zoom';

const KEY_ZOOM = 1.6;
/** In points. A bar can be far narrower than a fingertip. */
const TAP_REACH = 12;
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface ExplorerProps {
  title: string;
  frame: Frame;
  /** Over the whole time axis. */
  buckets: Bucket[];
  viewport: Viewport;
  selected?: Bucket;
  overview?: ReactNode;
  onSelect(time: number | null): void;
}

/** The readout and the plot, with every way to move through them: touch, mouse, keyboard and screen reader. */
export function Explorer({ title, frame, buckets, viewport, selected, overview, onSelect }: ExplorerProps) {
  const format = useFormat();
  const { model, width, height } = frame;
  const { settled, limits, live, controls } = viewport;
  const [pointer] = useState(createPointer);
  const [steppedTime, setSteppedTime] = useState<number | null>(null);

  // Read through a ref, so that a new drawing does not rebuild the gestures.
  const drawn = useRef({ buckets, frame });
  useLayoutEffect(() => void (drawn.current = { buckets, frame }), [buckets, frame]);
  const point = useCallback(
    (time: number | null) => {
      const bucket = time === null ? undefined : nearestBucket(drawn.current.buckets, time);
      if (bucket === pointer.getState().bucket) return;
      pointer.setState({ bucket });
      if (bucket && Platform.OS !== 'web') void selectionAsync();
    },
    [pointer],
  );
  // The pointer stays on a new selection until that is rendered, so the crosshair never jumps back.
  useLayoutEffect(() => point(null), [point, selected, buckets, steppedTime]);
  const select = useCallback(
    (time: number | null) => {
      point(time);
      setSteppedTime(null);
      onSelect(time);
    },
    [point, onSelect],
  );
  const selectNear = useCallback(
    (time: number) => {
      const { model, x } = drawn.current.frame;
      const inReach = drawn.current.buckets.filter(
        (bucket) => Math.abs(x(middleOf(bucket)) - x(time)) <= TAP_REACH && hasCount(bucket, model),
      );
      const bar = nearestBucket(inReach, time);
      select(bar ? middleOf(bar) : time);
    },
    [select],
  );
  const gesture = useChartGestures(viewport, width, { point, select, selectNear });
  const surface = useMouse(viewport, width, { point, select });

  const chosen = steppedTime === null ? selected : nearestBucket(buckets, steppedTime);
  const resting = useMemo(() => restingBucket(model, buckets, settled), [model, buckets, settled]);
  const shown = chosen ?? resting;
  const position = shown ? buckets.indexOf(shown) : 0;
  const summary = useMemo(
    () => spokenSummary(title, model, settled, format),
    [title, model, settled, format],
  );

  function stepTo(index: number) {
    const bucket = buckets[index];
    if (!bucket) return;
    const overrun = Math.min(0, bucket.start - settled.start) || Math.max(0, bucket.end - settled.end);
    if (overrun !== 0) controls.settle(panned(settled, overrun, limits));
    setSteppedTime(middleOf(bucket));
  }
  const zoomBy = (factor: number) =>
    controls.settle(zoomed(settled, factor, middleOf(shown ?? settled), limits));
  const actions = {
    increment: () => stepTo(position + 1),
    decrement: () => stepTo(position - 1),
    activate: () => select(shown ? middleOf(shown) : null),
  };
  const keys: Record<string, () => void> = {
    ArrowRight: actions.increment,
    ArrowLeft: actions.decrement,
    Enter: actions.activate,
    Home: () => stepTo(0),
    End: () => stepTo(buckets.length - 1),
    Escape: () => select(null),
    '+': () => zoomBy(KEY_ZOOM),
    '=': () => zoomBy(KEY_ZOOM),
    '-': () => zoomBy(1 / KEY_ZOOM),
    '0': controls.reset,
  };
  const onKeyDown = (event: KeyboardEvent) => {
    if (!keys[event.key] || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    keys[event.key]?.();
  };

  return (
    <>
      <Readout model={model} overview={overview} pointer={pointer} otherwise={overview ? chosen : shown} />
      <View
        ref={surface}
        accessible
        tabIndex={0}
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={Math.max(0, buckets.length - 1)}
        aria-valuenow={position}
        aria-valuetext={shown && spokenBucket(model, shown, format)}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName as keyof typeof actions]()}
        // On iOS a `role` overrides `accessibilityRole`, and "slider" does not make a view adjustable.
        {...(Platform.OS === 'web'
          ? ({ role: 'slider', onKeyDown } as object)
          : { accessibilityRole: 'adjustable' })}
        style={{ height: height + TIME_AXIS_HEIGHT }}
      >
        <Plot frame={frame} live={live} bounds={limits.bounds} />
        <View style={{ width, height, overflow: 'hidden' }}>
          <Crosshair frame={frame} pointer={pointer} otherwise={chosen} />
        </View>
        <TouchSurface gesture={gesture} />
      </View>
    </>
  );
}
