import type { FloorBand, Trend } from '@apt/contract/api/trends';
import { isPricedByArea } from '@apt/contract/sizes';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { markingMonth } from '../../domain/statistics/tally';
import { buildTrend } from '../../domain/trends/trend';
import { readCoveredMonths, readIndices } from '../../repository/statistics/sources';
import { readTallies } from '../../repository/statistics/tallies';
import { readHistory } from '../../repository/trends/sources';
import { cachedUntilChanged } from '../figures/cached';
import { requireProperty } from '../properties/catalogue';
import type { Services } from '../services';

/** A reader turns from kind to kind and size to size of one property, so its deals are read once. */
const PROPERTIES_KEPT = 50;
const DISTRICT_MARKETS_KEPT = 1000;

const loadHistory = cachedUntilChanged(
  ['complexes', 'deals', 'announced'],
  ({ db }, id: number) => readHistory(db, id),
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
  DISTRICT_MARKETS_KEPT,
);

interface TrendRequest {
  kind: DealKind;
  size?: number;
  floor?: FloorBand;
  deals: boolean;
}

export async function propertyTrend(services: Services, id: number, request: TrendRequest): Promise<Trend> {
  const { kind, floor } = request;
  const { districtCode, type, sizes, households } = await requireProperty(services, id);
  const [{ live, cancelled, announced }, district] = await Promise.all([
    loadHistory(services, id),
    loadDistrict(services, districtCode, type, kind),
  ]);
  const size = isPricedByArea(type)
    ? 0
    : (request.size ?? sizes.find(({ mostTraded }) => mostTraded)?.size ?? 0);
  const sources = { ...district, live, cancelled: cancelled.filter((deal) => deal.kind === kind) };
  const trend = buildTrend(sources, { kind, size, floor });
  return {
    ...trend,
    deals: request.deals ? trend.deals : null,
    households,
    announced: announced.filter((row) => row.size === size).map(({ year, price }) => ({ year, price })),
  };
}
