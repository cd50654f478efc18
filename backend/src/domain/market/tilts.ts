import { mean } from 'd3-array';
import { valueAt, type Curve } from './curve';
import { CurveFit, robustWeight, type Smoothing } from './curveFit';
import { during, setsPriceLevel, type LiveDeal } from './deals';
import { clamp } from './numbers';
import type { PriceLinks } from './priceLinks';
import type { Steps } from './steps';

/** How homes with one unit more of a trait than `usual` have moved against their dong's index. */
export interface Tilt extends Curve {
  usual: number;
}

export interface LinkedDong {
  links: PriceLinks;
  index: Curve;
}

const TILT_MONTHS = 96;
const TILT_SMOOTHING: Smoothing = { monthsPerKnot: 3, usualStep: 0.006, usualBend: 0.004 };
const BUSY_LOG_DEALS_A_YEAR = 3;
const LOG_SMALL_AREA = 4;
const DEALS_FOR_A_TIER = 200;
const FARTHEST_UNITS = 3.5;

/**
 * Gives the traits of a property's sizes: how busy it is, how dear by the m², how large, and how far from small.
 * A unit of each is about a standard deviation within a district.
 */
export function traitsOf(deals: LiveDeal[], index: Curve): (size: number) => number[] {
  const now = index.first + index.values.length - 1;
  const recent = during(deals, TILT_MONTHS, now).filter(setsPriceLevel);
  const years = (now - (recent[0]?.month ?? now)) / 12 + 2;
  const busyness = Math.min(BUSY_LOG_DEALS_A_YEAR, Math.log((recent.length + 1) / years));
  const tier = mean(
    recent.slice(-DEALS_FOR_A_TIER),
    ({ price, size, month }) => Math.log(price / (size + 0.5)) - valueAt(index, month) + valueAt(index, now),
  );
  return (size) => {
    const area = Math.log(size + 0.5);
    return [busyness / 0.7, (tier ?? NaN) / 0.25, area / 0.35, Math.min(area, LOG_SMALL_AREA) / 0.25];
  };
}

/** An unknown trait counts as usual. */
export const loadingOf = (trait: number, usual: number): number =>
  clamp(trait - usual, -FARTHEST_UNITS, FARTHEST_UNITS) || 0;

/** One tilt for each trait, each fitted to what the indexes and the tilts before it leave unexplained. */
export function* fitTilts(dongs: LinkedDong[], district: Curve): Steps<Tilt[]> {
  const last = district.first + district.values.length - 1;
  const span = { first: Math.max(district.first, last - TILT_MONTHS), last };

  const evidence: { from: number; to: number; rest: number; variance: number; traits: number[] }[] = [];
  for (const { links, index } of dongs) {
    yield;
    const traits = links.properties.flatMap(({ deals, sizes }) => sizes.map(traitsOf(deals, index)));
    links.forEach((from, to, change, variance, series) => {
      if (from < span.first) return;
      const rest = change - valueAt(index, to) + valueAt(index, from);
      evidence.push({ from, to, rest, variance, traits: traits[series]! });
    });
  }

  const tilts: Tilt[] = [];
  for (const trait of evidence[0]?.traits.keys() ?? []) {
    yield;
    const usual = mean(evidence, ({ traits }) => traits[trait]) ?? 0;
    const fit = new CurveFit(span, TILT_SMOOTHING);
    for (const { from, to, rest, variance, traits } of evidence) {
      const loading = loadingOf(traits[trait]!, usual);
      if (loading !== 0) fit.observe(from, to, rest / loading, robustWeight(rest, variance) * loading ** 2);
    }
    const tilt = { ...fit.solve(), usual };
    for (const link of evidence) {
      link.rest -=
        loadingOf(link.traits[trait]!, usual) * (valueAt(tilt, link.to) - valueAt(tilt, link.from));
    }
    tilts.push(tilt);
  }
  return tilts;
}
