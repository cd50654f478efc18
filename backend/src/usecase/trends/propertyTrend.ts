import type { FloorBand, Trend } from '@apt/contract/api/trends';
import { isPricedByArea } from '@apt/contract/sizes';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { found } from '../../domain/refusal';
import { byKind, markingMonth } from '../../domain/statistics/tally';
import { buildTrend } from '../../domain/trends/trend';
import { readLiveDeals } from '../../repository/market/liveDeals';
import { readCoveredMonths, readIndices } from '../../repository/statistics/sources';
import { readTallies } from '../../repository/statistics/tallies';
import { readAnnouncedYears, readCancelledDeals, readTrendProperty } from '../../repository/trends/sources';
import { cachedUntilChanged } from '../figures/cached';
import type { Services } from '../services';

/** A reader turns from kind to kind and size to size of one property, so its deals are read once. */
const PROPERTIES_KEPT = 50;

const loadProperty = cachedUntilChanged(
  ['complexes', 'deals', 'announced'],
  async ({ db }, id: number) => {
    const property = found(await readTrendProperty(db, id), 'property');
    const [live, cancelled, announced] = await Promise.all([
      readLiveDeals(db, [id]),
      readCancelledDeals(db, id),
      readAnnouncedYears(db, id),
    ]);
    return { ...property, live: live.get(id) ?? byKind(() => []), cancelled, announced };
  },
  PROPERTIES_KEPT,
);

const loadDistrict = cachedUntilChanged(
  ['complexes', 'deals'],
  async ({ db }, code: string, type: PropertyType, kind: DealKind) => {
    const [covered, indices, tallies] = await Promise.all([
      readCoveredMonths(db, code, type),
      readIndices(db, [code], type, kind),
      readTallies(db, [code], type),
    ]);
    const tally = tallies.get(code);
    const markedFrom = tally ? markingMonth(tally, kind) : null;
    return { covered: covered[kind], districtIndex: indices.get(code) ?? new Map(), markedFrom };
  },
);

interface TrendRequest {
  kind: DealKind;
  size?: number;
  floor?: FloorBand;
  deals: boolean;
}

export async function propertyTrend(services: Services, id: number, request: TrendRequest): Promise<Trend> {
  const { kind, floor } = request;
  const property = await loadProperty(services, id);
  const district = await loadDistrict(services, property.districtCode, property.type, kind);
  const size = isPricedByArea(property.type) ? 0 : (request.size ?? property.mostTradedSize ?? 0);
  const cancelled = property.cancelled.filter((deal) => deal.kind === kind);
  const trend = buildTrend({ ...district, live: property.live, cancelled }, { kind, size, floor });
  return {
    ...trend,
    deals: request.deals ? trend.deals : null,
    households: property.households,
    announced: property.announced
      .filter((row) => row.size === size)
      .map(({ year, price }) => ({ year, price })),
  };
}
