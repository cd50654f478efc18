import { greatest, sort } from 'd3-array';
import { fromDayNumber, fromMonthNumber } from '@apt/contract/dates';
import { roundPrice } from '@apt/contract/money';
import { changePct, leaseRatio } from '@apt/contract/ratios';
import {
  bySize,
  during,
  isWholeDeal,
  setsPriceLevel,
  type DealsByKind,
  type LiveDeal,
  type PricedKind,
} from './deals';
import type { DistrictMarket } from './districtMarket';
import { EVIDENCE_MONTHS } from './valuation';

const DEALS_FOR_A_RATIO = 5;
/** Sale and lease records that end further apart than this do not describe the same market. */
const COMPARABLE_MONTHS = 6;

export interface SizeFigures {
  propertyId: number;
  size: number;
  mostTraded: boolean;
  asOf: string;
  saleCount: number;
  leaseCount: number;
  monthlyCount: number;
  latestSalePrice: number | null;
  latestSaleDate: string | null;
  latestSaleFloor: number | null;
  latestSaleDirect: boolean | null;
  latestLeasePrice: number | null;
  latestLeaseDate: string | null;
  latestLeaseRenewal: boolean | null;
  latestMonthlyDeposit: number | null;
  latestMonthlyRent: number | null;
  latestMonthlyDate: string | null;
  peakPrice: number | null;
  peakDate: string | null;
  marketPrice: number | null;
  marketLow: number | null;
  marketHigh: number | null;
  leasePrice: number | null;
  leaseRatio: number | null;
  yearChangePct: number | null;
}

export type Markets = Partial<Record<PricedKind, DistrictMarket>>;

const priceOf = (deal?: LiveDeal): number | null => (deal ? roundPrice(deal.price) : null);
const dateOf = (deal?: LiveDeal): string | null => (deal ? fromDayNumber(deal.day) : null);

const supportsRatio = (ofSize: LiveDeal[], asOf: number): boolean =>
  during(ofSize, EVIDENCE_MONTHS, asOf).filter(setsPriceLevel).length >= DEALS_FOR_A_RATIO;

function figuresOf(
  propertyId: number,
  size: number,
  deals: DealsByKind,
  markets: Markets,
  asOf: number,
): SizeFigures {
  const sale = deals.sale.findLast(isWholeDeal);
  const lease = deals.lease.findLast(isWholeDeal);
  const monthly = deals.monthly.at(-1);
  const peak = greatest(deals.sale.filter(setsPriceLevel), ({ price }) => price);
  const market = markets.sale?.priceOf(propertyId, size);
  const marketPrice = market?.price ?? null;

  const leaseAsOf = markets.lease?.asOf ?? asOf;
  const leaseIsCurrent = leaseAsOf >= asOf - COMPARABLE_MONTHS;
  const leasePrice = (leaseIsCurrent && markets.lease?.priceOf(propertyId, size)?.price) || null;
  const hasRatio =
    leaseAsOf <= asOf + COMPARABLE_MONTHS &&
    supportsRatio(deals.sale, asOf) &&
    supportsRatio(deals.lease, leaseAsOf);

  return {
    propertyId,
    size,
    mostTraded: false,
    asOf: fromMonthNumber(asOf),
    saleCount: deals.sale.length,
    leaseCount: deals.lease.length,
    monthlyCount: deals.monthly.length,
    latestSalePrice: priceOf(sale),
    latestSaleDate: dateOf(sale),
    latestSaleFloor: sale?.floor ?? null,
    latestSaleDirect: sale?.offMarket ?? null,
    latestLeasePrice: priceOf(lease),
    latestLeaseDate: dateOf(lease),
    latestLeaseRenewal: lease?.offMarket ?? null,
    latestMonthlyDeposit: priceOf(monthly),
    latestMonthlyRent: monthly?.monthlyRent ?? null,
    latestMonthlyDate: dateOf(monthly),
    peakPrice: priceOf(peak),
    peakDate: dateOf(peak),
    marketPrice,
    marketLow: market?.low ?? null,
    marketHigh: market?.high ?? null,
    leasePrice,
    leaseRatio: hasRatio ? leaseRatio(leasePrice, marketPrice) : null,
    yearChangePct: changePct(market?.yearAgoPrice ?? null, marketPrice),
  };
}

/** The headline figures of each size of a property, whose deals are in comparable units. */
export function sizeFiguresOf(
  propertyId: number,
  deals: DealsByKind,
  markets: Markets,
  asOf: number,
): SizeFigures[] {
  const [sales, leases, rents] = [bySize(deals.sale), bySize(deals.lease), bySize(deals.monthly)];
  const figures = sort(new Set([...sales.keys(), ...leases.keys(), ...rents.keys()])).map((size) => {
    const ofSize = {
      sale: sales.get(size) ?? [],
      lease: leases.get(size) ?? [],
      monthly: rents.get(size) ?? [],
    };
    return figuresOf(propertyId, size, ofSize, markets, asOf);
  });
  // Sales come first, or a complex would open on its rental-only units, which have no price.
  const busiest = greatest(
    figures,
    (a, b) => a.saleCount - b.saleCount || a.leaseCount + a.monthlyCount - b.leaseCount - b.monthlyCount,
  );
  if (busiest) busiest.mostTraded = true;
  return figures;
}
