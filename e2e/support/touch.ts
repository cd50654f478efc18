import type { Page } from '@playwright/test';

type Point = [x: number, y: number];
export type Stroke = [from: Point, to: Point];

const FRAME_MS = 16;

/** Real touch input: one finger for each stroke. */
export async function touchscreenOf(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', strokes: Stroke[], share: number) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: strokes.map(([[x, y], [toX, toY]], id) => ({
        id,
        x: x + (toX - x) * share,
        y: y + (toY - y) * share,
      })),
      timestamp: (clock += FRAME_MS) / 1000,
    });
  // Events carry the times of a steady hand, so that a busy machine does not change their speed.
  let clock = 0;

  return {
    /** Leaves the fingers down. `still` frames at the end take the speed out of the stroke. */
    async drag(strokes: Stroke[], frames: number, still = 0) {
      clock = Math.max(clock, Date.now());
      await send('touchStart', strokes, 0);
      for (let frame = 1; frame <= frames; frame++) await send('touchMove', strokes, frame / frames);
      for (let frame = 1; frame <= still; frame++) await send('touchMove', strokes, 1 + (frame % 2) / 1000);
    },
    lift: () => send('touchEnd', [], 1),
  };
}
