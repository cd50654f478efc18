import { useMemo } from 'react';
import { Gesture, PointerType, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Span } from './time';
import type { Viewport } from './useViewport';
import { hasDrifted, panned, timeAt, zoomed } from './zoom';

const HOLD_MS = 200;
const DOUBLE_TAP_MS = 250;
const SLOP = 10;

export interface Pointing {
  /** Moves the crosshair to a time, or takes it away. */
  point(time: number | null): void;
  select(time: number | null): void;
}

/**
 * A sideways drag pans, or scrubs when everything is in view already; a hold always scrubs.
 * A drag that starts up or down is left to the page.
 */
export function useChartGestures(
  { live, limits, controls }: Viewport,
  width: number,
  { point, select }: Pointing,
): ComposedGesture {
  /** The view last sent to be drawn, while a gesture is moving it. */
  const drawn = useSharedValue<Span | null>(null);
  const scrubbing = useSharedValue(false);

  return useMemo(() => {
    const { redraw, settle, reset } = controls;
    const timeUnder = (x: number) => {
      'worklet';
      const view = live.get();
      return Math.min(Math.max(timeAt(x, view, width), view.start), view.end - 0.5);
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

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(3 * SLOP)
      .onStart(() => {
        scheduleOnRN(select, null);
        scheduleOnRN(reset);
      });

    const tap = Gesture.Tap()
      .maxDistance(SLOP)
      .onStart(({ x }) => scheduleOnRN(select, timeUnder(x)));

    const hover = Gesture.Hover()
      .onUpdate(({ x, pointerType }) => {
        if (pointerType !== PointerType.TOUCH && !drawn.get()) scheduleOnRN(point, timeUnder(x));
      })
      .onFinalize(() => scheduleOnRN(point, null));

    return Gesture.Simultaneous(
      hover,
      Gesture.Race(Gesture.Simultaneous(pinch, drag), hold, Gesture.Exclusive(doubleTap, tap)),
    );
  }, [live, limits, controls, width, point, select, drawn, scrubbing]);
}
