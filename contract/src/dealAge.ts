import { toMonthNumber } from './dates';

/** A deal from before the last twelve covered months says little about today's price. */
export const isOldDeal = ({ dealDate }: { dealDate: string }, asOf: string): boolean =>
  toMonthNumber(asOf) - toMonthNumber(dealDate) >= 12;
