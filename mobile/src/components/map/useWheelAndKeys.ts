import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { dragged, zoomedAbout, type Size } from './camera';
import type { CameraRig } from './useCamera';

const STEP = { points: 120, ms: 180 };
const WHEEL_PIXELS_PER_ZOOM = { wheel: 220, pinch: 70 };
const PIXELS_PER_LINE = 35;

const PAN_KEYS: Record<string, [number, number]> = {
  ArrowLeft: [1, 0],
  ArrowRight: [-1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};
const ZOOM_KEYS: Record<string, number> = { '+': 1, '=': 1, '-': -1 };

/** In a browser the wheel, plus and minus zoom, and the arrows pan. */
export function useWheelAndKeys(
  surface: RefObject<View | null>,
  { destination, glideTo }: CameraRig,
  size: Size,
): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = surface.current as unknown as HTMLElement;

    function onWheel(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      // Browsers report a trackpad's pinch as the wheel with Ctrl held.
      const steps = -pixels / WHEEL_PIXELS_PER_ZOOM[event.ctrlKey ? 'pinch' : 'wheel'];
      glideTo(
        zoomedAbout(destination(), steps, { x: event.clientX - left, y: event.clientY - top }, size),
        STEP.ms,
      );
    }

    function onKey(event: KeyboardEvent): void {
      const [pan, steps] = [PAN_KEYS[event.key], ZOOM_KEYS[event.key]];
      if (event.ctrlKey || event.metaKey || event.altKey || !(pan || steps)) return;
      event.preventDefault();
      // A marker that holds the focus may leave the map as it moves.
      element.focus();
      if (pan) glideTo(dragged(destination(), pan[0] * STEP.points, pan[1] * STEP.points), STEP.ms);
      if (steps)
        glideTo(zoomedAbout(destination(), steps, { x: size.width / 2, y: size.height / 2 }, size), STEP.ms);
    }

    const listening = new AbortController();
    element.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
    element.addEventListener('keydown', onKey, { signal: listening.signal });
    return () => listening.abort();
  }, [surface, destination, glideTo, size]);
}
