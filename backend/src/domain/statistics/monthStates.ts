import type { MonthState } from '@apt/contract/api/trends';

/** What imports said of each month, by month number. */
export type CoveredMonths = Map<number, MonthState>;

/** A deal in a month that no import covered, such as one entered by hand, is some of that month's and not all. */
export const stateOf = (covered: MonthState | undefined, hasDeals: boolean): MonthState =>
  covered && covered !== 'missing' ? covered : hasDeals ? 'partial' : 'missing';
