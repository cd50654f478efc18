import type { Trend } from '@apt/contract/api/trends';
import { monthOf } from '@apt/contract/dates';
import { changePct, roundToTenth } from '@apt/contract/ratios';
import { mean, sum } from 'd3-array';
import type { DateRange } from '@/components/charts';

/** A whole year, so that the seasons cancel out. */
const RECENT_MONTHS = 12;
const FEWEST_MONTHS_FOR_A_NORM = 24;

export interface Headlines {
  change: (DateRange & { percent: number | null }) | null;
  pace: { percent: number; months: number; count: number; usual: number } | null;
  turnover: { percent: number; yearly: number } | null;
}

/** Months that are still being reported count in none of these. */
export function headlinesOf({ kind, months, marking, households }: Trend, period: DateRange): Headlines {
  const inPeriod = months.filter(({ month }) => month >= monthOf(period.from) && month <= monthOf(period.to));

  const field = kind === 'monthly' ? 'monthlyRent' : 'price';
  const priced = inPeriod.filter((month) => month[field] !== null && month.state !== 'provisional');
  const [first, last] = [priced[0], priced.at(-1)];
  let change = null;
  if (first && last && first !== last) {
    const shift = marking && first.month < marking.month && last.month >= marking.month ? marking.shift : 1;
    change = { from: first.month, to: last.month, percent: changePct(first[field]! * shift, last[field]) };
  }

  const complete = months.filter(({ state }) => state === 'complete');
  const recent = inPeriod.filter(({ state }) => state === 'complete').slice(-RECENT_MONTHS);
  const count = sum(recent, ({ volume }) => volume);
  const usual = (mean(complete, ({ volume }) => volume) ?? 0) * recent.length;
  const hasNorm = usual > 0 && complete.length >= FEWEST_MONTHS_FOR_A_NORM;
  const yearly = (mean(recent, ({ propertyVolume }) => propertyVolume) ?? NaN) * 12;

  return {
    change,
    pace: hasNorm
      ? {
          percent: (count / usual) * 100,
          months: recent.length,
          count,
          usual: usual < 10 ? roundToTenth(usual) : Math.round(usual),
        }
      : null,
    turnover: households && recent.length > 0 ? { percent: (yearly / households) * 100, yearly } : null,
  };
}
