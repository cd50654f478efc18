import type { LatestPrice } from '@apt/contract/api/watches';
import { DEAL_KINDS, type DealKind } from '@apt/contract/vocabulary';
import { greatest } from 'd3-array';

export interface LatestOfSize {
  size: number;
  latestSalePrice: number | null;
  latestSaleDate: string | null;
  latestLeasePrice: number | null;
  latestLeaseDate: string | null;
  latestMonthlyDeposit: number | null;
  latestMonthlyRent: number | null;
  latestMonthlyDate: string | null;
}

function latestOfKind(figures: LatestOfSize, kind: DealKind): LatestPrice[] {
  const { dealDate, price } = {
    sale: { dealDate: figures.latestSaleDate, price: figures.latestSalePrice },
    lease: { dealDate: figures.latestLeaseDate, price: figures.latestLeasePrice },
    monthly: { dealDate: figures.latestMonthlyDate, price: figures.latestMonthlyDeposit },
  }[kind];
  if (dealDate === null || price === null) return [];
  const monthlyRent = kind === 'monthly' ? figures.latestMonthlyRent : null;
  return [{ kind, size: figures.size, dealDate, price, monthlyRent }];
}

/** The latest sale of any size or, where nothing has sold, the latest lease or rent. */
export function latestPrice(sizes: LatestOfSize[]): LatestPrice | null {
  for (const kind of DEAL_KINDS) {
    const prices = sizes.flatMap((figures) => latestOfKind(figures, kind));
    const latest = greatest(prices, ({ dealDate }) => dealDate);
    if (latest) return latest;
  }
  return null;
}
