import { levelAtZoom, type getMapPrices, type MapBubble, type MapPrices } from '@apt/contract/api/map';
import { koreanDate } from '@apt/contract/dates';
import type { ParsedRequestOf } from '@apt/contract/endpoint';
import { roundToTenth } from '@apt/contract/ratios';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { sort, sum } from 'd3-array';
import { toPin, typicalFigure } from '../../domain/map/figures';
import type { RegionGroup } from '../../domain/map/regionalCatalogue';
import type { CatalogueEntry } from '../../domain/properties/entry';
import { filterProperties } from '../../domain/properties/filter';
import { readYearChanges } from '../../repository/map/yearChanges';
import { cachedUntilChanged } from '../figures/cached';
import type { Services } from '../services';
import { loadRegionalCatalogue } from './regionalCatalogue';

// More than a screen can show, and under 30 KB gzipped.
const MAX_PINS = 500;
const MAX_BUBBLES = 300;
const MAX_UNPLACED = 60;

const loadYearChanges = cachedUntilChanged(
  ['regions', 'complexes', 'deals'],
  ({ db }, type: PropertyType, kind: DealKind) => readYearChanges(db, type, kind),
);

export async function viewPrices(
  services: Services,
  query: ParsedRequestOf<typeof getMapPrices>['query'],
): Promise<MapPrices> {
  const { metric } = query;
  const level = levelAtZoom(query.zoom);
  const regional = await loadRegionalCatalogue(services);
  const connected = regional.catalogue.entries.length > 0;
  const today = koreanDate(services.now());
  const matching = (entries: CatalogueEntry[]) => filterProperties(entries, query, today).matches;

  const largestFirst = (regions: RegionGroup[], limit: number) =>
    sort(
      regions.map(({ region, entries }) => ({ region, matches: matching(entries) })),
      ({ matches }) => -sum(matches, ({ property }) => property.prominence),
    )
      .filter(({ matches }) => matches.length > 0)
      .slice(0, limit);

  if (level === 'property') {
    const inView = matching(regional.catalogue.within(query));
    const pins = inView.slice(0, MAX_PINS).map((match) => toPin(match, metric));
    const unplaced = largestFirst(regional.unplacedAround(query), MAX_UNPLACED).map(
      ({ region, matches }) => ({
        ...region,
        count: matches.length,
      }),
    );
    return { level, metric, connected, bubbles: [], pins, omitted: inView.length - pins.length, unplaced };
  }

  const bubbles: MapBubble[] = [];
  for (const { region, matches } of largestFirst(regional.regionsIn(query, level), MAX_BUBBLES)) {
    const typical = typicalFigure(matches, metric);
    const changes =
      typical &&
      (await loadYearChanges(services, typical.type, metric === 'yearChange' ? 'sale' : typical.kind));
    const logChange = changes?.get(region.code);
    const yearChangePct = logChange === undefined ? null : roundToTenth(Math.expm1(logChange) * 100);
    // A region has one yearly change, whichever metric is shown.
    if (typical && metric === 'yearChange') typical.value = yearChangePct;
    const { lat, lng } = regional.focusOf(matches) ?? region;
    bubbles.push({ ...region, focus: { lat, lng }, count: matches.length, typical, yearChangePct });
  }
  return { level, metric, connected, bubbles, pins: [], omitted: 0, unplaced: [] };
}
