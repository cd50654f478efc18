import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { Pointing } from './useChartGestures';
import type { Viewport } from './useViewport';
import { panned, timeAt, timeWithin, zoomed } from './zoom';

const REST_MS = 150;
const ZOOM_PER_PIXEL = 0.01;
/** One notch of a mouse wheel reports far more than a trackpad does. */
const MOST_PIXELS = 30;

/** In a browser, hovering reads, a trackpad pinch or Ctrl and the wheel zooms, and a sideways scroll pans. */
export function useMouse(
  { live, limits, controls }: Viewport,
  width: number,
  { point, select }: Pick<Pointing, 'point' | 'select'>,
): RefObject<View | null> {
  const surface = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = surface.current as unknown as HTMLElement;
    let resting: ReturnType<typeof setTimeout>;
    const timeUnder = ({ clientX }: MouseEvent) =>
      timeWithin(clientX - element.getBoundingClientRect().left, live.get(), width);
    const onHover = (event: PointerEvent) => {
      if (event.pointerType !== 'touch' && event.buttons === 0)
        point(event.type === 'pointermove' ? timeUnder(event) : null);
    };
    const onWheel = (event: WheelEvent) => {
      const { ctrlKey, deltaX, deltaY } = event;
      if (!ctrlKey && Math.abs(deltaX) <= Math.abs(deltaY)) return;
      event.preventDefault();
      const view = live.get();
      const factor = Math.exp(-Math.sign(deltaY) * Math.min(Math.abs(deltaY), MOST_PIXELS) * ZOOM_PER_PIXEL);
      const next = ctrlKey
        ? zoomed(view, factor, timeUnder(event), limits)
        : panned(view, timeAt(deltaX, view, width) - timeAt(0, view, width), limits);
      select(null);
      live.set(next);
      controls.redraw(next);
      clearTimeout(resting);
      resting = setTimeout(() => controls.settle(next), REST_MS);
    };
    const listening = new AbortController();
    const { signal } = listening;
    element.addEventListener('wheel', onWheel, { passive: false, signal });
    element.addEventListener('pointermove', onHover, { signal });
    element.addEventListener('pointerleave', onHover, { signal });
    // Nothing above the chart needs its moves, and passing them up costs a tenth of a slow phone's frame.
    for (const type of ['pointermove', 'touchmove'])
      element.addEventListener(type, (event) => event.stopPropagation(), { passive: true, signal });
    return () => listening.abort();
  }, [live, limits, controls, width, point, select]);
  return surface;
}
