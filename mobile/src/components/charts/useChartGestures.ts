import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Span } from './time';
import type { Viewport } from './useViewport';
import { hasDrifted, panned, timeAt, timeWithin, zoomed } from './zoom';

const HOLD_MS = 200;
const DOUBLE_TAP_MS = 350;
const SLOP = 10;

export interface Pointing {
  /** Moves the crosshair to a time, or takes it away. */
  point(time: number | null): void;
  select(time: number | null): void;
  /** Prefers a bar close by to an empty bucket. */
  selectNear(time: number): void;
}

/**
 * A sideways drag pans, or scrubs when everything is in view already; a hold always scrubs.
 * A drag that starts up or down is left to the page.
 */
export function useChartGestures(
  { live, limits, controls }: Viewport,
  width: number,
  { point, select, selectNear }: Pointing,
): ComposedGesture {
  /** The view last sent to be drawn, while a gesture is moving it. */
  const drawn = useSharedValue<Span | null>(null);
  const scrubbing = useSharedValue(false);
  const lastTap = useSharedValue({ at: 0, x: 0 });

  return useMemo(() => {
    const { redraw, settle, reset } = controls;
    const timeUnder = (x: number) => {
      'worklet';
      return timeWithin(x, live.get(), width);
    };
    const move = (view: Span) => {
      'worklet';
      const last = drawn.get() ?? live.get();
      const isStale = hasDrifted(last, view);
      drawn.set(isStale ? view : last);
      live.set(view);
      if (isStale) scheduleOnRN(redraw, view);
    };
    const rest = () => {
      'worklet';
      if (drawn.get()) scheduleOnRN(settle, live.get());
      drawn.set(null);
    };

    const pinch = Gesture.Pinch()
      .onStart(() => {
        scrubbing.set(false);
        scheduleOnRN(select, null);
      })
      .onChange(({ scaleChange, focalX }) => {
        if (scaleChange > 0) move(zoomed(live.get(), scaleChange, timeUnder(focalX), limits));
      })
      .onEnd(rest);

    const drag = Gesture.Pan()
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .averageTouches(true)
      .onStart(({ numberOfPointers }) => {
        const { start, end } = live.get();
        const showsAll = end - start > limits.bounds.end - limits.bounds.start - 1;
        scrubbing.set(showsAll && numberOfPointers === 1);
        if (!scrubbing.get()) scheduleOnRN(select, null);
      })
      .onChange(({ x, changeX }) => {
        const view = live.get();
        if (scrubbing.get()) scheduleOnRN(point, timeUnder(x));
        else move(panned(view, timeAt(0, view, width) - timeAt(changeX, view, width), limits));
      })
      .onEnd(({ x }, finished) => {
        if (scrubbing.get()) scheduleOnRN(select, finished ? timeUnder(x) : null);
        else rest();
      });

    const hold = Gesture.Pan()
      .maxPointers(1)
      .activateAfterLongPress(HOLD_MS)
      .onStart(({ x }) => scheduleOnRN(point, timeUnder(x)))
      .onUpdate(({ x }) => scheduleOnRN(point, timeUnder(x)))
      .onEnd(({ x }, finished) => scheduleOnRN(select, finished ? timeUnder(x) : null));

    // One gesture for both, so that a single tap is answered at once.
    const tap = Gesture.Tap()
      .maxDistance(SLOP)
      .onStart(({ x }) => {
        const last = lastTap.get();
        lastTap.set({ at: Date.now(), x });
        if (Date.now() - last.at < DOUBLE_TAP_MS && Math.abs(x - last.x) < 3 * SLOP) {
          scheduleOnRN(select, null);
          scheduleOnRN(reset);
        } else scheduleOnRN(selectNear, timeUnder(x));
      });

    return Gesture.Race(Gesture.Simultaneous(pinch, drag), hold, tap);
  }, [live, limits, controls, width, point, select, selectNear, drawn, scrubbing, lastTap]);
}
