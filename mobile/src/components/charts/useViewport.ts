import { startTransition, useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ChartModel } from './model';
import { GRAIN_DAYS, monthAt, monthStart, type Span } from './time';
import type { Period } from './types';
import { confine, type ZoomLimits } from './zoom';

const FEWEST_BUCKETS = 8;

export interface Viewport {
  limits: ZoomLimits;
  /** What is drawn. During a gesture it lags behind `live`. */
  view: Span;
  /** The view as the last gesture left it. */
  settled: Span;
  /** What is shown, frame by frame, on the UI thread. */
  live: SharedValue<Span>;
  /** Null once the user has zoomed or panned away from it. */
  period: Period | null;
  controls: {
    choose(period: Period): void;
    redraw(view: Span): void;
    settle(view: Span): void;
    reset(): void;
  };
}

function yearsBefore(day: number, years: number): number {
  const month = monthAt(day);
  return monthStart(month - 12 * years) + day - monthStart(month);
}

export function useViewport({ extent, finest, present }: ChartModel, initialPeriod: Period): Viewport {
  const [period, setPeriod] = useState(initialPeriod);
  const [custom, setCustom] = useState<Span | null>(null);
  const [passing, setPassing] = useState<Span | null>(null);

  const limits = useMemo(() => {
    const shortest = FEWEST_BUCKETS * GRAIN_DAYS[finest];
    const margin = Math.max(0, shortest - (extent.end - extent.start)) / 2;
    return { shortest, bounds: { start: extent.start - margin, end: extent.end + margin } };
  }, [extent.start, extent.end, finest]);

  const settled = useMemo(() => {
    const { start, end } = limits.bounds;
    return confine(custom ?? { start: period === 'all' ? start : yearsBefore(present, period), end }, limits);
  }, [custom, period, present, limits]);

  const live = useSharedValue(settled);
  useLayoutEffect(() => live.set(settled), [live, settled]);

  const controls = useMemo<Viewport['controls']>(
    () => ({
      choose(chosen) {
        setPeriod(chosen);
        setCustom(null);
      },
      // A transition is rendered in slices, between the frames of the gesture.
      redraw: (view) => startTransition(() => setPassing(view)),
      settle: (view) =>
        startTransition(() => {
          setCustom(view);
          setPassing(null);
        }),
      reset: () => setCustom(null),
    }),
    [],
  );

  return { limits, view: passing ?? settled, settled, live, period: custom ? null : period, controls };
}
