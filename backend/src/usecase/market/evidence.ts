import { sort, sum } from 'd3-array';
import type { MarketEvidence } from '@apt/contract/api/market';
import { fromDayNumber, fromMonthNumber } from '@apt/contract/dates';
import { roundPrice } from '@apt/contract/money';
import { roundToTenth } from '@apt/contract/ratios';
import { setsPriceLevel } from '../../domain/market/deals';
import type { Services } from '../services';
import { loadSizeValuation } from './sizeValuation';

const DEALS_LISTED = 40;
const LEAST_WEIGHT_LISTED = 0.005;

export async function explainMarketPrice(
  services: Services,
  propertyId: number,
  chosenSize?: number,
): Promise<MarketEvidence | null> {
  const loaded = await loadSizeValuation(services, propertyId, chosenSize);
  if (!loaded) return null;
  const { property, valuation, size, asOf, sales } = loaded;
  const weighted = valuation.explain(size, asOf).filter(({ weight }) => weight >= LEAST_WEIGHT_LISTED);
  const estimate = valuation.estimate(size);
  if (!estimate) return null;

  const listed = sort(weighted, ({ weight }) => -weight).slice(0, DEALS_LISTED);
  return {
    size,
    asOf: fromMonthNumber(asOf),
    marketPrice: estimate.price,
    marketLow: estimate.low,
    marketHigh: estimate.high,
    recentSales: sales.filter((sale) => sale.month > asOf - 12 && sale.month <= asOf && setsPriceLevel(sale))
      .length,
    pastError: property.sales?.model.pastError ?? null,
    deals: listed.map(({ deal, adjustedPrice, weight }) => ({
      id: String(deal.id),
      dealDate: fromDayNumber(deal.day),
      areaM2: deal.areaM2,
      size: deal.size,
      floor: deal.floor,
      price: roundPrice(deal.price),
      adjustedPrice,
      weightPct: roundToTenth(weight * 100),
    })),
    otherWeightPct: Math.max(0, roundToTenth(100 - sum(listed, ({ weight }) => weight * 100))),
  };
}
