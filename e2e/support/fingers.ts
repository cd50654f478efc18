import type { Page } from '@playwright/test';

type Spot = { x: number; y: number };

const FRAME_MS = 1000 / 60;
const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Puts fingers down, moves each along its `[from, to]` at 60 steps a second, and lifts them. */
export async function slide(
  page: Page,
  fingers: [Spot, Spot][],
  { holdMs = 0, steps = 20, beforeLifting = async () => {} } = {},
): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', share: number) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    });
  // A real finger does not wait for the page.
  const sent = [touch('touchStart', 0)];
  if (holdMs > 0) await sent[0]!.then(() => pause(holdMs));
  const began = performance.now();
  for (let step = 1; step <= steps; step++) {
    sent.push(touch('touchMove', step / steps));
    await pause(began + step * FRAME_MS - performance.now());
  }
  await Promise.all(sent);
  await beforeLifting();
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
