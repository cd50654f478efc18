import { mean, median, sum } from 'd3-array';
import type { PropertyType } from '@apt/contract/vocabulary';
import { changeTo, curveThrough, valueAt, type IndexPoint } from './curve';
import { bySize, during, setsPriceLevel } from './deals';
import { fitDistrictMarket, type PropertyHistory } from './districtMarket';
import type { Steps } from './steps';
import { middleOf } from './numbers';
import { EVIDENCE_MONTHS } from './valuation';

export const PRICE_METHODS = ['lastDeal', 'adjustedMedian', 'marketPrice'] as const;
export type PriceMethod = (typeof PRICE_METHODS)[number];

export interface PriceTrial {
  sales: number;
  /** Relative errors, one for each sale whose size had sold in the years before. Infinite where a method gave no price. */
  errors: Record<PriceMethod, number[]>;
  inRange: number;
}

export interface PriceAccuracy {
  sales: number;
  scored: number;
  methods: { method: PriceMethod; medianError: number; withinTenPercent: number }[];
  rangeHeld: number;
}

/** Prices each live, non-direct sale of a month from the deals of earlier months, without its floor. */
export function* tryMonth(
  type: PropertyType,
  properties: PropertyHistory[],
  coveredMonths: number[],
  month: number,
): Steps<PriceTrial> {
  const earlierMonths = coveredMonths.filter((covered) => covered < month);
  const market = earlierMonths.length > 0 ? yield* fitDistrictMarket(type, properties, earlierMonths) : null;
  const index = curveThrough(market?.districtIndex ?? []);

  const trial: PriceTrial = {
    sales: 0,
    errors: { lastDeal: [], adjustedMedian: [], marketPrice: [] },
    inRange: 0,
  };
  for (const { id, deals } of properties) {
    for (const [size, ofSize] of bySize(during(deals, EVIDENCE_MONTHS + 1, month), setsPriceLevel)) {
      const earlier = ofSize.filter((deal) => deal.month < month);
      const sales = ofSize.slice(earlier.length);
      trial.sales += sales.length;
      if (earlier.length === 0 || sales.length === 0) continue;

      const estimate = market?.priceOf(id, size);
      const guesses: Record<PriceMethod, number> = {
        lastDeal: earlier.at(-1)!.price,
        adjustedMedian: middleOf(
          earlier
            .slice(-5)
            .map((deal) => deal.price * Math.exp(valueAt(index, month) - valueAt(index, deal.month))),
        ),
        marketPrice: estimate?.price ?? Infinity,
      };
      for (const { price } of sales) {
        for (const method of PRICE_METHODS)
          trial.errors[method].push(Math.abs(guesses[method] - price) / price);
        if (estimate && estimate.low <= price && price <= estimate.high) trial.inRange++;
      }
    }
  }
  return trial;
}

export function scorePrices(trials: PriceTrial[]): PriceAccuracy {
  const total = (count: (trial: PriceTrial) => number) => sum(trials, count);
  const scored = total(({ errors }) => errors.marketPrice.length);
  return {
    sales: total(({ sales }) => sales),
    scored,
    methods: PRICE_METHODS.map((method) => {
      const errors = trials.flatMap((trial) => trial.errors[method]);
      return {
        method,
        medianError: median(errors) ?? NaN,
        withinTenPercent: errors.filter((error) => error <= 0.1).length / scored,
      };
    }),
    rangeHeld: total(({ inRange }) => inRange) / scored,
  };
}

export interface IndexAgreement {
  months: number;
  meanGap: number;
}

/** How far two indexes' 12-month log changes lie apart. */
export function compareYearlyChanges(ours: IndexPoint[], theirs: IndexPoint[]): IndexAgreement {
  const gaps = ours
    .map(({ month }) => Math.abs(changeTo(ours, month, 12) - changeTo(theirs, month, 12)))
    .filter(Number.isFinite);
  return { months: gaps.length, meanGap: mean(gaps) ?? NaN };
}
