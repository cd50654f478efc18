import { max, sort } from 'd3-array';
import { FORECAST_YEARS } from '@apt/contract/api/forecast';
import type { Curve } from '../market/curve';
import { bySize, during, setsPriceLevel, type LiveDeal, type TradedProperty } from '../market/deals';
import { mapInSteps, type Steps } from '../market/steps';
import { middleOf } from '../market/numbers';
import { Valuation, type PriceBelief, type PriceModel } from '../market/valuation';

const OUTCOME_MONTHS = 3;

const middleLogPrice = (deals: LiveDeal[]): number =>
  deals.length > 0 ? Math.log(middleOf(deals.map(({ price }) => price))) : NaN;

/** A property's on-market deals, arranged to be asked about any month. */
export class DealRecord {
  readonly id: number;
  readonly regionCode: string;
  private readonly sales: LiveDeal[];
  private readonly salesBySize: Map<number, LiveDeal[]>;
  private readonly leasesBySize: Map<number, LiveDeal[]>;

  constructor({ id, regionCode, deals }: TradedProperty) {
    this.id = id;
    this.regionCode = regionCode;
    this.sales = deals.sale.filter(setsPriceLevel);
    this.salesBySize = bySize(this.sales);
    this.leasesBySize = bySize(deals.lease, setsPriceLevel);
  }

  /** The sizes that had a market price in each of these months. No later deal plays a part. */
  beliefsIn(months: number[], index: Curve, model: PriceModel): Map<number, Map<number, PriceBelief>> {
    const valuation = new Valuation(during(this.sales, Infinity, max(months)!), index, model);
    return new Map(sort(new Set(months)).map((month) => [month, valuation.advanceTo(month).beliefs()]));
  }

  salesInYearTo(month: number, size?: number): number {
    const sales = size === undefined ? this.sales : this.salesBySize.get(size)!;
    return during(sales, 12, month).length;
  }

  logPeak(size: number, month: number): number {
    return Math.log(max(during(this.salesBySize.get(size)!, Infinity, month), ({ price }) => price)!);
  }

  logLeasePrice(size: number, month: number): number {
    return middleLogPrice(during(this.leasesBySize.get(size) ?? [], 12, month));
  }

  /** What the size really sold for 1 to 4 years after a month, as far as the data goes. */
  laterLogPrices(size: number, month: number, asOf: number): number[] {
    return FORECAST_YEARS.map((years) => {
      const target = month + 12 * years;
      return target > asOf
        ? NaN
        : middleLogPrice(during(this.salesBySize.get(size)!, OUTCOME_MONTHS, target));
    });
  }
}

export const toDealRecords = (properties: TradedProperty[]): Steps<DealRecord[]> =>
  mapInSteps(properties, (property) => new DealRecord(property));
