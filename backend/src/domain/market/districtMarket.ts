import { group, sum } from 'd3-array';
import { isPricedByArea } from '@apt/contract/sizes';
import type { PropertyType } from '@apt/contract/vocabulary';
import { calibrate, pastErrorOf, USUAL_ERRORS } from './calibration';
import { changeTo, curveThrough, valueAt, type Curve, type IndexPoint } from './curve';
import { during, type LiveDeal } from './deals';
import { closePairs, fitFloorEffects, measureNoise } from './floors';
import { fitDistrictCurve, fitDongCurve } from './priceIndex';
import { monthsWithMarks, priceLinks, type PriceLinks } from './priceLinks';
import type { Steps } from './steps';
import { fitTilts, type LinkedDong } from './tilts';
import { toEstimate, Valuation } from './valuation';
import type { Miss, PriceBelief, PriceEstimate, PriceModel } from './valuation';

/** A property's deals of one kind, in comparable units, oldest first. */
export interface PropertyHistory {
  id: number;
  regionCode: string;
  deals: LiveDeal[];
}

export interface SizePrice extends PriceEstimate {
  yearAgoPrice: number | null;
}

export interface MarketIndex {
  districtIndex: IndexPoint[];
  dongIndexes: Map<string, IndexPoint[]>;
  model: PriceModel;
  dealCount: number;
}

/** The prices of one district, type and kind. */
export interface DistrictMarket extends MarketIndex {
  asOf: number;
  priceOf(propertyId: number, size: number): SizePrice | null;
}

const FLOOR_MONTHS = 60;
const QUIET_MONTHS_INDEXED = 6;

function usualNoise(type: PropertyType): number {
  if (isPricedByArea(type) || type === 'shop' || type === 'office') return 0.25;
  return type === 'villa' ? 0.08 : 0.04;
}

/** `coveredMonths` is ascending and not empty, and no deal is later than its last. */
export function* fitMarketIndex(
  type: PropertyType,
  properties: PropertyHistory[],
  coveredMonths: number[],
): Steps<MarketIndex> {
  const lastMonth = coveredMonths.at(-1)!;
  const dealsOf = (some: PropertyHistory[]) => some.map(({ deals }) => deals);
  const pairs = closePairs(dealsOf(properties), lastMonth - FLOOR_MONTHS);
  yield;
  const floorEffects = fitFloorEffects(pairs);
  const noise = measureNoise(pairs, floorEffects, usualNoise(type));
  const hasMarks = monthsWithMarks(dealsOf(properties), lastMonth);

  const linksByDong = new Map<string, PriceLinks>();
  for (const [dong, members] of group(properties, ({ regionCode }) => regionCode)) {
    yield;
    linksByDong.set(dong, priceLinks(dealsOf(members), hasMarks, noise));
  }
  const district = yield* fitDistrictCurve([...linksByDong.values()]);

  const toPoints = (curve: Curve): IndexPoint[] =>
    coveredMonths
      .filter(
        (month) => month >= curve.first && month < curve.first + curve.values.length + QUIET_MONTHS_INDEXED,
      )
      .map((month) => ({ month, logLevel: Math.round(valueAt(curve, month) * 1e5) / 1e5 + 0 }));
  const dongs: (LinkedDong & { code: string })[] = [];
  for (const [code, links] of linksByDong) {
    yield;
    if (district) dongs.push({ code, links, index: fitDongCurve(links, district) });
  }
  const tilts = district && !isPricedByArea(type) ? yield* fitTilts(dongs, district) : [];
  return {
    districtIndex: district ? toPoints(district) : [],
    dongIndexes: new Map(dongs.map(({ code, index }) => [code, toPoints(index)])),
    model: { floorEffects, noise, tilts, errors: USUAL_ERRORS },
    dealCount: sum(properties, ({ deals }) => deals.length),
  };
}

/** What was known at the end of a month. */
export const historiesUpTo = <History extends PropertyHistory>(
  properties: History[],
  month: number,
): History[] =>
  properties
    .map((property) => ({ ...property, deals: during(property.deals, Infinity, month) }))
    .filter(({ deals }) => deals.length > 0);

/** Prices every size as of the last covered month, from the deals up to then. */
export function* fitDistrictMarket(
  type: PropertyType,
  histories: PropertyHistory[],
  coveredMonths: number[],
): Steps<DistrictMarket> {
  const asOf = coveredMonths.at(-1)!;
  const properties = historiesUpTo(histories, asOf);
  const fitted = yield* fitMarketIndex(type, properties, coveredMonths);
  const curves = new Map([...fitted.dongIndexes].map(([dong, points]) => [dong, curveThrough(points)]));
  const knowsLastYear = Number.isFinite(changeTo(fitted.districtIndex, asOf, 12));

  const misses: Miss[][] = [];
  const beliefs = new Map<number, Record<'now' | 'yearAgo', Map<number, PriceBelief>>>();
  for (const { id, regionCode, deals } of properties) {
    yield;
    const valuation = new Valuation(deals, curves.get(regionCode) ?? curveThrough([]), fitted.model);
    const yearAgo = valuation.advanceTo(asOf - 12).beliefs();
    misses.push(valuation.missesUpTo(asOf));
    beliefs.set(id, { yearAgo, now: valuation.advanceTo(asOf).beliefs() });
  }

  const errors = calibrate(misses.flat());
  return {
    ...fitted,
    asOf,
    model: { ...fitted.model, errors, pastError: pastErrorOf(misses.flat()) },
    priceOf(propertyId, size) {
      const now = beliefs.get(propertyId)?.now.get(size);
      const yearAgo = knowsLastYear && beliefs.get(propertyId)?.yearAgo.get(size);
      if (!now) return null;
      return { ...toEstimate(now, errors), yearAgoPrice: yearAgo ? toEstimate(yearAgo, errors).price : null };
    },
  };
}
