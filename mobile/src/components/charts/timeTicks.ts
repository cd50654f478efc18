import { range } from 'd3-array';
import { bucketsOver, GRAIN_DAYS, monthAt, monthStart, type Span } from './time';

/** The widest label, with air on each side. */
export const TICK_WIDTH = 48;

const WEEK_STEPS = [1, 2];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600];
const SHORTEST_MONTH = 28;

export interface TimeTick {
  time: number;
  names: 'day' | 'month' | 'year';
}

/** Round dates over `span`, as close together as their labels allow. */
export function timeTicks(span: Span, pointsPerDay: number): TimeTick[] {
  const leastDays = TICK_WIDTH / pointsPerDay;
  const within = ({ time }: TimeTick) => time >= span.start && time < span.end;

  const weeks = WEEK_STEPS.find((step) => step * 7 >= leastDays);
  if (weeks)
    return bucketsOver(span, 'week')
      .filter(({ start }) => Math.floor(start / 7) % weeks === 0)
      .map(({ start }): TimeTick => ({ time: start, names: 'day' }))
      .filter(within);

  const months =
    MONTH_STEPS.find((step) => SHORTEST_MONTH + (step - 1) * GRAIN_DAYS.month >= leastDays) ?? 1200;
  return range(Math.ceil(monthAt(span.start) / months) * months, monthAt(span.end) + 1, months)
    .map((month): TimeTick => ({ time: monthStart(month), names: month % 12 === 0 ? 'year' : 'month' }))
    .filter(within);
}
