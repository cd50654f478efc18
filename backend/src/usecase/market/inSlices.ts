import { setImmediate } from 'node:timers/promises';
import type { Steps } from '../../domain/market/steps';

const SLICE_MS = 2;

/** Runs long work on this thread, and lets waiting requests through between slices of it. */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceBegan = performance.now();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (performance.now() - sliceBegan > SLICE_MS) {
      await setImmediate();
      sliceBegan = performance.now();
    }
  }
}
