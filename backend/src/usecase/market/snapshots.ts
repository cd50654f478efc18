import { index } from 'd3-array';
import type { PriceSnapshot } from '@apt/contract/api/market';
import { fromMonthNumber, koreanDate, lastDayOf, monthOf } from '@apt/contract/dates';
import { readAnnouncedYears, readListedMonths } from '../../repository/market/pricedSize';
import { readCoveredMonths } from '../../repository/market/scopes';
import { cachedUntilChanged } from '../figures/cached';
import type { MarketScope } from '../../repository/market/scopes';
import type { Services } from '../services';
import { loadSizeValuation } from './sizeValuation';

const loadCoveredMonths = cachedUntilChanged(
  ['deals'],
  ({ db }, scope: MarketScope) => readCoveredMonths(db, scope),
  500,
);

/** One for each covered month in which the size had a market price, from the deals up to that month. */
export async function priceSnapshots(
  services: Services,
  propertyId: number,
  chosenSize?: number,
): Promise<PriceSnapshot[]> {
  const loaded = await loadSizeValuation(services, propertyId, chosenSize);
  if (!loaded) return [];
  const { property, size, asOf, valuation } = loaded;
  const [covered, announcedYears, listedMonths] = await Promise.all([
    loadCoveredMonths(services, { districtCode: property.districtCode, type: property.type }),
    readAnnouncedYears(services.db, propertyId, size),
    readListedMonths(services.db, property, size),
  ]);
  const listings = index(listedMonths, ({ month }) => month);
  const today = koreanDate(services.now());

  return covered.sale.flatMap((monthNumber) => {
    const estimate = monthNumber <= asOf && valuation.advanceTo(monthNumber).estimate(size);
    if (!estimate) return [];
    const month = fromMonthNumber(monthNumber);
    const announced = announcedYears.find(({ year }) => year * 12 <= monthNumber);
    return {
      propertyId: String(propertyId),
      size,
      date: month === monthOf(today) ? today : lastDayOf(month),
      marketPrice: estimate.price,
      announcedPrice: announced?.price ?? null,
      announcedYear: announced?.year ?? null,
      lowestListing: listings.get(month)?.lowestPrice ?? null,
      listingCount: listings.get(month)?.count ?? null,
    };
  });
}
