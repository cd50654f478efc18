import {
  levelAtZoom,
  type getMapPrices,
  type MapBubble,
  type MapPrices,
  type PinMetric,
} from '@apt/contract/api/map';
import { koreanDate } from '@apt/contract/dates';
import type { ParsedRequestOf } from '@apt/contract/endpoint';
import { roundToTenth } from '@apt/contract/ratios';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { sort } from 'd3-array';
import { toPins } from '../../domain/map/figures';
import type { RegionPrices } from '../../domain/map/regionalCatalogue';
import { isZone } from '../../domain/properties/entry';
import { readYearChanges } from '../../repository/map/yearChanges';
import { cachedUntilChanged } from '../figures/cached';
import type { Services } from '../services';
import { stationsIn } from './mapLayers';
import { loadRegionalCatalogue } from './regionalCatalogue';

// More than a screen can show, and under 30 KB gzipped.
const MAX_PINS = 500;
const MAX_BUBBLES = 300;
const MAX_UNPLACED = 60;

const loadYearChanges = cachedUntilChanged(
  ['regions', 'complexes', 'deals'],
  ({ db }, type: PropertyType, kind: DealKind) => readYearChanges(db, type, kind),
);

async function toBubble(services: Services, prices: RegionPrices, metric: PinMetric): Promise<MapBubble> {
  const { typical, code } = prices;
  if (!typical) return { yearChangePct: null, ...prices };
  const changes = await loadYearChanges(
    services,
    typical.type,
    metric === 'yearChange' ? 'sale' : typical.kind,
  );
  const logChange = changes.get(code);
  const yearChangePct = logChange === undefined ? null : roundToTenth(Math.expm1(logChange) * 100);
  // A region has one yearly change, whichever metric is shown.
  return {
    yearChangePct,
    ...prices,
    typical: metric === 'yearChange' ? { ...typical, value: yearChangePct } : typical,
  };
}

export async function viewPrices(
  services: Services,
  query: ParsedRequestOf<typeof getMapPrices>['query'],
): Promise<MapPrices> {
  const { metric } = query;
  const level = levelAtZoom(query.zoom);
  const regional = await loadRegionalCatalogue(services);
  const { catalogue } = regional;
  const connected = catalogue.entries.length > 0;
  const today = koreanDate(services.now());

  if (level !== 'property') {
    const regions = regional.pricesIn(query, level, today).slice(0, MAX_BUBBLES);
    const bubbles = await Promise.all(regions.map((prices) => toBubble(services, prices, metric)));
    return { level, metric, connected, bubbles, pins: [], omitted: 0, unplaced: [], stations: [] };
  }

  const placed = catalogue.within(query);
  // A zone has no price, and lies on top of the complexes that have.
  const inView = catalogue.select(
    query.type ? placed : placed.filter((entry) => !isZone(entry)),
    query,
    today,
  );
  const pins = toPins(inView.matches(), metric, MAX_PINS);
  const dongs = regional
    .unplacedAround(query, placed)
    .map(({ region, entries }) => ({ count: catalogue.select(entries, query, today).total, ...region }))
    .filter(({ count }) => count > 0);
  const unplaced = sort(dongs, ({ count }) => -count).slice(0, MAX_UNPLACED);
  const [omitted, stations] = [inView.total - pins.length, await stationsIn(services, query)];
  return { level, metric, connected, bubbles: [], pins, omitted, unplaced, stations };
}
