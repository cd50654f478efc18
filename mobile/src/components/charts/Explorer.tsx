import { selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { nearestBucket, type Bucket } from './buckets';
import { Crosshair } from './Crosshair';
import { TIME_AXIS_HEIGHT, type Frame } from './layout';
import { Plot, TouchSurface } from './Plot';
import { Readout } from './Readout';
import { middleOf, overlaps } from './time';
import { useChartGestures } from './useChartGestures';
import type { Viewport } from './useViewport';
import { useWheel } from './useWheel';
import { spokenBucket, spokenSummary } from './wording';
import { panned, zoomed } from './zoom';

const KEY_ZOOM = 1.6;
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface ExplorerProps {
  title: string;
  frame: Frame;
  /** Over the whole time axis. */
  buckets: Bucket[];
  viewport: Viewport;
  selected?: Bucket;
  onSelect(time: number | null): void;
}

/** The readout and the plot, with every way to move through them: touch, mouse, keyboard and screen reader. */
export function Explorer({ title, frame, buckets, viewport, selected, onSelect }: ExplorerProps) {
  const format = useFormat();
  const { model, width, height } = frame;
  const { settled, limits, live, controls } = viewport;
  const [pointedTime, setPointedTime] = useState<number | null>(null);

  const latestBuckets = useRef(buckets);
  useLayoutEffect(() => void (latestBuckets.current = buckets), [buckets]);
  // Snapped, so that a move within one bucket renders nothing.
  const point = useCallback((time: number | null) => {
    const bucket = time === null ? undefined : nearestBucket(latestBuckets.current, time);
    setPointedTime(bucket ? middleOf(bucket) : null);
  }, []);
  const select = useCallback(
    (time: number | null) => {
      setPointedTime(null);
      onSelect(time);
    },
    [onSelect],
  );
  const gesture = useChartGestures(viewport, width, { point, select });
  const surface = useWheel(viewport, width, select);

  const pointed = pointedTime === null ? selected : nearestBucket(buckets, pointedTime);
  const latest = useMemo(() => {
    const inView = buckets.filter((bucket) => overlaps(bucket, settled));
    const mainLine = model.tracks.findIndex(({ series }) => series.type === 'line');
    const isTelling = ({ start, readings }: Bucket) => start < model.present && readings[mainLine];
    return inView.findLast(isTelling) ?? inView.at(-1);
  }, [buckets, settled, model]);
  const shown = pointed ?? latest;
  const position = shown ? buckets.indexOf(shown) : 0;
  const summary = useMemo(
    () => spokenSummary(title, model, settled, format),
    [title, model, settled, format],
  );

  useEffect(() => {
    if (pointedTime !== null && Platform.OS !== 'web') void selectionAsync();
  }, [pointedTime]);

  function stepTo(index: number) {
    const bucket = buckets[index];
    if (!bucket) return;
    const overrun = Math.min(0, bucket.start - settled.start) || Math.max(0, bucket.end - settled.end);
    if (overrun !== 0) controls.settle(panned(settled, overrun, limits));
    setPointedTime(middleOf(bucket));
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
      <Readout model={model} bucket={shown} />
      <View
        ref={surface}
        accessible
        role="slider"
        tabIndex={0}
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={Math.max(0, buckets.length - 1)}
        aria-valuenow={position}
        aria-valuetext={shown && spokenBucket(model, shown, format)}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName as keyof typeof actions]()}
        {...(Platform.OS === 'web' ? ({ onKeyDown } as object) : { accessibilityRole: 'adjustable' })}
        style={{ height: height + TIME_AXIS_HEIGHT }}
      >
        <Plot frame={frame} live={live} bounds={limits.bounds} />
        {pointed && <Crosshair frame={frame} bucket={pointed} />}
        <TouchSurface gesture={gesture} />
      </View>
    </>
  );
}
