import { z } from 'zod';
import { toMonthNumber } from '@apt/contract/dates';
import { monthCell, optional, rangeCell, textCell } from '../cells';
import type { MarketVariable } from './variables';

const rate = optional(textCell.transform((text) => text.replace(/\s*%$/, '')).pipe(rangeCell(-10, 100)));
const level = optional(rangeCell(0.001, 1e15));

export const macroRow = z.object({
  month: monthCell,
  baseRate: rate,
  bankLoanRate: rate,
  treasury10y: rate,
  cpi: level,
  m2: level,
  usdKrw: level,
  unemployment: rate,
});

export type MacroSeries = Exclude<keyof typeof macroRow.shape, 'month'>;

export interface MacroValue {
  series: MacroSeries;
  month: string;
  value: number;
}

export const toMacroValues = ({ month, ...values }: z.output<typeof macroRow>): MacroValue[] =>
  Object.entries(values).flatMap(([series, value]) =>
    value === null ? [] : { series: series as MacroSeries, month, value },
  );

const PUBLICATION_LAG_MONTHS = 2;
const STALE_AFTER_MONTHS = 12;

/** The economy as it had been published by the end of a month. NaN where a series is missing or stale. */
export function macroVariables(
  macro: MacroValue[],
  origin: number,
): Omit<Record<MarketVariable, number>, `city${string}`> {
  const known = new Map(
    macro.map(({ series, month, value }) => [`${series} ${toMonthNumber(month)}`, value]),
  );
  function latest(series: MacroSeries): { now: number; yearAgo: number } {
    for (let month = origin - PUBLICATION_LAG_MONTHS; month >= origin - STALE_AFTER_MONTHS; month--) {
      const now = known.get(`${series} ${month}`);
      if (now !== undefined) return { now, yearAgo: known.get(`${series} ${month - 12}`) ?? NaN };
    }
    return { now: NaN, yearAgo: NaN };
  }
  const growth = (series: MacroSeries) => Math.log(latest(series).now / latest(series).yearAgo);
  const baseRate = latest('baseRate');
  return {
    baseRate: baseRate.now,
    baseRateChange: baseRate.now - baseRate.yearAgo,
    loanRate: latest('bankLoanRate').now,
    treasury10y: latest('treasury10y').now,
    inflation: growth('cpi'),
    moneyGrowth: growth('m2'),
    wonChange: growth('usdKrw'),
    unemployment: latest('unemployment').now,
  };
}
