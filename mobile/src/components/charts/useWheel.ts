import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { Viewport } from './useViewport';
import { panned, timeAt, zoomed } from './zoom';

const REST_MS = 150;
const ZOOM_PER_PIXEL = 0.01;
/** One notch of a mouse wheel reports far more than a trackpad does. */
const MOST_PIXELS = 30;

/** In a browser, a trackpad pinch or Ctrl and the wheel zooms, and a sideways scroll pans. */
export function useWheel(
  { live, limits, controls }: Viewport,
  width: number,
  select: (time: null) => void,
): RefObject<View | null> {
  const surface = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = surface.current as unknown as HTMLElement;
    let resting: ReturnType<typeof setTimeout>;
    const onWheel = (event: WheelEvent) => {
      const { ctrlKey, deltaX, deltaY, clientX } = event;
      if (!ctrlKey && Math.abs(deltaX) <= Math.abs(deltaY)) return;
      event.preventDefault();
      const view = live.get();
      const factor = Math.exp(-Math.sign(deltaY) * Math.min(Math.abs(deltaY), MOST_PIXELS) * ZOOM_PER_PIXEL);
      const next = ctrlKey
        ? zoomed(view, factor, timeAt(clientX - element.getBoundingClientRect().left, view, width), limits)
        : panned(view, timeAt(deltaX, view, width) - timeAt(0, view, width), limits);
      select(null);
      live.set(next);
      controls.redraw(next);
      clearTimeout(resting);
      resting = setTimeout(() => controls.settle(next), REST_MS);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [live, limits, controls, width, select]);
  return surface;
}
