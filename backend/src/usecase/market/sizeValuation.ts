import { toMonthNumber } from '@apt/contract/dates';
import { curveThrough } from '../../domain/market/curve';
import { inComparableUnits, type LiveDeal } from '../../domain/market/deals';
import { Valuation } from '../../domain/market/valuation';
import { found } from '../../domain/refusal';
import { readIndex } from '../../repository/market/indexes';
import { readLiveDeals } from '../../repository/market/liveDeals';
import { readPricedSize, type PricedSize } from '../../repository/market/pricedSize';
import type { Services } from '../services';

export interface SizeValuation {
  property: PricedSize;
  size: number;
  asOf: number;
  sales: LiveDeal[];
  valuation: Valuation;
}

/** Sets up the valuation that the last refresh ran for this property. Null when the size has no sale. */
export async function loadSizeValuation(
  { db }: Services,
  propertyId: number,
  chosenSize?: number,
): Promise<SizeValuation | null> {
  const property = found(await readPricedSize(db, propertyId, chosenSize), 'property');
  const { size, type, regionCode } = property;
  if (size === null || !property.sales) return null;

  const [dealsById, index] = await Promise.all([
    readLiveDeals(db, [propertyId], 'sale'),
    readIndex(db, { regionCode, type, kind: 'sale' }),
  ]);
  const sales = inComparableUnits(type, dealsById.get(propertyId)?.sale ?? []);
  return {
    property,
    size,
    asOf: toMonthNumber(property.sales.asOf),
    sales: sales.filter((sale) => sale.size === size),
    valuation: new Valuation(sales, curveThrough(index), property.sales.model),
  };
}
