import { pairs, rollup } from 'd3-array';
import { middleOf } from '../market/numbers';

export interface Observation {
  month: number;
  value: number;
}

/** In logs: how far a price usually moves in a month, and the least by which like deals differ. */
const MONTHLY_MOVE = 0.025;
const LEAST_SCATTER = 0.03;
/** In months. Over a longer wait between deals, prices can have risen and fallen unseen. */
const LONGEST_WAIT = 12;
const NEIGHBOURS_EACH_SIDE = 3;
const OUTLIER_DEVIATIONS = 3.5;
/** The median distance between two draws from a normal distribution, in deviations. */
const MEDIAN_DISTANCE = 0.954;

function scatterOf(logs: Observation[]): number {
  const distances = pairs(logs)
    .filter(([earlier, later]) => later.month - earlier.month <= 1)
    .map(([earlier, later]) => Math.abs(later.value - earlier.value));
  return Math.max(LEAST_SCATTER, distances.length > 0 ? middleOf(distances) / MEDIAN_DISTANCE : 0);
}

/** Drops a deal that is far from the median of those around it, allowing for the time between them. */
function withoutOutliers(logs: Observation[], scatter: number): Observation[] {
  const windowLength = Math.min(2 * NEIGHBOURS_EACH_SIDE + 1, logs.length);
  if (windowLength < 3) return logs;
  return logs.filter(({ month, value }, index) => {
    const from = Math.max(0, Math.min(index - NEIGHBOURS_EACH_SIDE, logs.length - windowLength));
    const around = logs.slice(from, from + windowLength).sort((a, b) => a.value - b.value);
    const middle = around[windowLength >> 1]!;
    const deviation = Math.sqrt(scatter ** 2 + MONTHLY_MOVE ** 2 * Math.abs(month - middle.month));
    return Math.abs(value - middle.value) <= OUTLIER_DEVIATIONS * deviation;
  });
}

/**
 * A Kalman smoother for a random walk seen through monthly medians. Each level is a weighted mean of those medians,
 * so the line never leaves the range of its deals.
 */
function smooth(logs: Observation[], scatter: number): Observation[] {
  const byMonth = rollup(
    logs,
    (deals) => ({ level: middleOf(deals.map(({ value }) => value)), variance: scatter ** 2 / deals.length }),
    ({ month }) => month,
  );
  const [first, last] = [logs[0]!.month, logs.at(-1)!.month];
  const steps = [byMonth.get(first)!];
  for (let month = first + 1; month <= last; month++) {
    const { level, variance: before } = steps.at(-1)!;
    const variance = before + MONTHLY_MOVE ** 2;
    const seen = byMonth.get(month) ?? { level, variance: Infinity };
    const gain = variance / (variance + seen.variance);
    steps.push({ level: level + gain * (seen.level - level), variance: variance * (1 - gain) });
  }
  for (let index = steps.length - 2; index >= 0; index--) {
    const step = steps[index]!;
    step.level +=
      ((steps[index + 1]!.level - step.level) * step.variance) / (step.variance + MONTHLY_MOVE ** 2);
  }
  const longWaits = pairs(byMonth.keys()).filter(([from, to]) => to - from > LONGEST_WAIT);
  return steps
    .map(({ level }, index) => ({ month: first + index, value: Math.exp(level) }))
    .filter(({ month }) => !longWaits.some(([from, to]) => month > from && month < to));
}

/** A value for each month that deals support. They come oldest first, with no gap in their data. */
export function trendLine(deals: Observation[]): Observation[] {
  const logs = deals
    .filter(({ value }) => value > 0)
    .map(({ month, value }) => ({ month, value: Math.log(value) }));
  if (logs.length === 0) return [];
  const scatter = scatterOf(logs);
  return smooth(withoutOutliers(logs, scatter), scatter);
}
