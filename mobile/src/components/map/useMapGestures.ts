import type { Point } from '@apt/contract/mercator';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { dragged, zoomedAbout, type Size } from './camera';
import type { CameraRig } from './useCamera';

const TAP_SLOP = 8;
/** In points a second. */
const SLOWEST_FLING = 150;
const FASTEST_FLING = 4000;

export interface TouchListeners {
  /** Null when the finger lifts or starts to drag. */
  onHold(point: Point | null): void;
  onTap(point: Point): void;
}

export function useMapGestures(
  { now, destination, jumpTo, glideTo, rest }: CameraRig,
  size: Size,
  touches: TouchListeners,
) {
  const pinched = useSharedValue(false);
  const touching = useSharedValue(false);
  const coasts = !useReducedMotion();

  return useMemo(() => {
    // The pan follows the midpoint of the fingers, so the pinch has only to scale about it.
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .minDistance(TAP_SLOP)
      .onBegin(() => {
        touching.value = true;
        pinched.value = false;
        if (destination().zoom === now().zoom) jumpTo(now());
      })
      .onChange(({ changeX, changeY }) => jumpTo(dragged(now(), changeX, changeY)))
      .onEnd(({ velocityX, velocityY }) => {
        const speed = Math.hypot(velocityX, velocityY);
        if (!coasts || pinched.value || speed < SLOWEST_FLING) return;
        const kept = Math.min(speed, FASTEST_FLING);
        const durationMs = 300 + kept / 8;
        // A cubic ease-out starts at three times its mean speed, which must match the finger's.
        const seconds = ((kept / speed) * durationMs) / 3000;
        glideTo(dragged(now(), velocityX * seconds, velocityY * seconds), durationMs);
      })
      .onFinalize(() => {
        touching.value = false;
        rest();
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        pinched.value = true;
        if (scaleChange > 0)
          jumpTo(zoomedAbout(now(), Math.log2(scaleChange), { x: focalX, y: focalY }, size));
      })
      .onEnd(() => {
        if (!touching.value) rest();
      });

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .onBegin(({ x, y }) => touches.onHold({ x, y }))
      // A quick pinch leaves the midpoint of its fingers still, and so passes for a tap.
      .onEnd(({ x, y }, succeeded) => succeeded && !pinched.value && touches.onTap({ x, y }))
      .onFinalize(() => touches.onHold(null));

    return Gesture.Simultaneous(pan, pinch, tap);
  }, [now, destination, jumpTo, glideTo, rest, size, touches, pinched, touching, coasts]);
}
