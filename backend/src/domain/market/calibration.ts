import { median, quantile } from 'd3-array';
import type { ErrorQuantiles, Miss, PriceModel } from './valuation';

export const USUAL_ERRORS: ErrorQuantiles = { low: -1.28, middle: 0, high: 1.28 };
/** The share of last year's bias that is taken to last. */
const LASTING_BIAS = 0.5;
/** Past misses are measured against an index that has seen their month, so a little under a tenth is cut from each end. */
const TAIL_SHARE = 0.09;
const PRIOR_MISSES = 50;
const FEWEST_MISSES = 30;

export function calibrate(misses: Miss[]): ErrorQuantiles {
  const trust = misses.length / (misses.length + PRIOR_MISSES);
  const deviations = misses.map(({ logError, deviation }) => logError / deviation);
  const at = (share: number, usual: number) =>
    usual + trust * ((quantile(deviations, share) ?? usual) - usual);
  const middle = at(0.5, USUAL_ERRORS.middle) * LASTING_BIAS;
  return {
    low: Math.min(at(TAIL_SHARE, USUAL_ERRORS.low), middle - 0.5),
    middle,
    high: Math.max(at(1 - TAIL_SHARE, USUAL_ERRORS.high), middle + 0.5),
  };
}

/** Rounded up to a whole percent, since the index's hindsight flatters it by a few tenths. */
export function pastErrorOf(misses: Miss[]): PriceModel['pastError'] {
  if (misses.length < FEWEST_MISSES) return undefined;
  const error = median(misses, ({ logError }) => Math.abs(Math.expm1(-logError)))!;
  return { deals: misses.length, medianPct: Math.ceil(100 * error) };
}
