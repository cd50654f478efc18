import type { Trend, TrendMonth } from '@apt/contract/api/trends';
import { monthOf } from '@apt/contract/dates';
import { changePct, roundToTenth } from '@apt/contract/ratios';
import { mean, sum } from 'd3-array';
import type { DateRange } from '@/components/charts';

/** Months that are still being reported count in none of these figures. */

/** A whole year, so that the seasons cancel out. */
const RECENT_MONTHS = 12;
const FEWEST_MONTHS_FOR_A_NORM = 24;
/** Against a smaller norm, one deal more or less would read as a boom or a slump. */
const FEWEST_DEALS_FOR_A_SHARE = 5;

const monthsIn = ({ months }: Trend, { from, to }: DateRange): TrendMonth[] =>
  months.filter(({ month }) => month >= monthOf(from) && month <= monthOf(to));

const isComplete = ({ state }: TrendMonth): boolean => state === 'complete';

export function changeOver(trend: Trend, period: DateRange): (DateRange & { percent: number | null }) | null {
  const { kind, marking } = trend;
  const field = kind === 'monthly' ? 'monthlyRent' : 'price';
  const priced = monthsIn(trend, period).filter(
    (month) => month[field] !== null && month.state !== 'provisional',
  );
  const [first, last] = [priced[0], priced.at(-1)];
  if (!first || !last || first === last) return null;
  const shift = marking && first.month < marking.month && last.month >= marking.month ? marking.shift : 1;
  return { from: first.month, to: last.month, percent: changePct(first[field]! * shift, last[field]) };
}

/** Of the last complete months of a period, which end with `to`. Shares are percentages. */
interface Activity {
  months: number;
  to: string;
  count: number;
  usual: number | null;
  shareOfUsual: number | null;
  /** The whole property's deals, at a year's rate. */
  yearly: number;
  turnover: number | null;
}

export function activityIn(trend: Trend, period: DateRange): Activity | null {
  const recent = monthsIn(trend, period).filter(isComplete).slice(-RECENT_MONTHS);
  if (recent.length === 0) return null;
  const complete = trend.months.filter(isComplete);
  const count = sum(recent, ({ volume }) => volume);
  const usual =
    complete.length < FEWEST_MONTHS_FOR_A_NORM
      ? null
      : mean(complete, ({ volume }) => volume)! * recent.length;
  const yearly = mean(recent, ({ propertyVolume }) => propertyVolume)! * 12;
  return {
    months: recent.length,
    to: recent.at(-1)!.month,
    count,
    usual: usual && (usual < 10 ? roundToTenth(usual) : Math.round(usual)),
    shareOfUsual: usual && usual >= FEWEST_DEALS_FOR_A_SHARE ? Math.round((count / usual) * 100) : null,
    yearly: Math.round(yearly),
    turnover: trend.households ? roundToTenth((yearly / trend.households) * 100) : null,
  };
}
