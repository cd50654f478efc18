import type { MonthState } from '@apt/contract/api/trends';
import type { Gap } from './types';

type Months = readonly { month: string; state: MonthState }[];

/** The runs of months with no data, or with only some. `subject` names what lacks it, and `series` its series. */
export function gapsIn(months: Months, about: Pick<Gap, 'subject' | 'series'> = {}): Gap[] {
  const firstOpen = provisionalFrom(months);
  // A month that was left half reported, with complete ones after it, is short of deals for good.
  const states = months.map(({ month, state }) =>
    state === 'provisional' && !(firstOpen && month >= firstOpen) ? 'partial' : state,
  );
  const gaps: Gap[] = [];
  months.forEach(({ month }, index) => {
    const state = states[index];
    if (state !== 'missing' && state !== 'partial') return;
    if (states[index - 1] === state) gaps.at(-1)!.to = month;
    else gaps.push({ from: month, to: month, partial: state === 'partial', ...about });
  });
  return gaps;
}

/** The first of the latest months that are still being reported. */
export function provisionalFrom(months: Months): string | undefined {
  const lastComplete = months.findLastIndex(({ state }) => state === 'complete');
  return months.slice(lastComplete + 1).find(({ state }) => state === 'provisional')?.month;
}
