import { max, sort } from 'd3-array';
import { valueAt, type Curve, type IndexPoint } from './curve';
import { CurveFit, robustWeight, type Smoothing } from './curveFit';
import type { PriceLinks } from './priceLinks';
import type { Steps } from './steps';

const ROUGH_SMOOTHING: Smoothing = { monthsPerKnot: 3, usualStep: 0.09, usualBend: 0.03 };
const DISTRICT_SMOOTHING: Smoothing = { monthsPerKnot: 1, usualStep: 0.03, usualBend: 0.01 };
const DONG_SMOOTHING: Smoothing = { monthsPerKnot: 6, usualStep: 0.008, usualBend: 0.015 };
const MARKET_VARIANCE_PER_MONTH = 0.04 ** 2;

/** A district's log price level by month. Null when no size has traded in two months. */
export function* fitDistrictCurve(linksByDong: PriceLinks[]): Steps<Curve | null> {
  const span = {
    first: Math.min(...linksByDong.map((links) => links.span.first)),
    last: Math.max(...linksByDong.map((links) => links.span.last)),
  };
  if (span.first > span.last) return null;

  // The first fit doubts only what no market could do, so that one wild deal in a thin month cannot bend it.
  const first = new CurveFit(span, ROUGH_SMOOTHING);
  for (const links of linksByDong) {
    links.forEach((from, to, change, variance) => {
      const plausible = variance + MARKET_VARIANCE_PER_MONTH * (to - from);
      first.observe(from, to, change, (robustWeight(change, plausible) * plausible) / variance);
    });
  }
  const rough = first.solve();
  yield;

  const second = new CurveFit(span, DISTRICT_SMOOTHING);
  for (const links of linksByDong) {
    links.forEach((from, to, change, variance) =>
      second.observe(
        from,
        to,
        change,
        robustWeight(change - valueAt(rough, to) + valueAt(rough, from), variance),
      ),
    );
  }
  return second.solve();
}

/** The district's curve plus a slow departure from it, which thin evidence shrinks to nothing. */
export function fitDongCurve(links: PriceLinks, district: Curve): Curve {
  const fit = new CurveFit(
    { first: district.first, last: district.first + district.values.length - 1 },
    DONG_SMOOTHING,
  );
  links.forEach((from, to, change, variance) => {
    const departure = change - valueAt(district, to) + valueAt(district, from);
    fit.observe(from, to, departure, robustWeight(departure, variance));
  });
  const { values } = fit.solve();
  return { first: district.first, values: values.map((value, step) => value + district.values[step]!) };
}

export interface DistrictIndex {
  points: IndexPoint[];
  /** How much the district counts in its province. */
  weight: number;
}

/**
 * Chains the districts' changes, so that one joining, leaving or returning after a gap makes no step.
 * Weights are fixed: weighting by each month's deals would let the mix of districts move the index.
 */
export function chainProvinceIndex(districts: DistrictIndex[]): IndexPoint[] {
  const members = districts.map(({ points, weight }) => ({
    weight,
    levels: new Map(points.map(({ month, logLevel }) => [month, logLevel])),
    lastMonth: -Infinity,
    offset: 0,
  }));
  const months = sort(new Set(members.flatMap(({ levels }) => [...levels.keys()])));

  let logLevel = 0;
  return months.map((month) => {
    const present = members.filter(({ levels }) => levels.has(month));
    const freshest = max(present, ({ lastMonth }) => lastMonth)!;
    if (freshest > -Infinity) {
      let total = 0;
      let weights = 0;
      for (const { levels, offset, weight } of present.filter(({ lastMonth }) => lastMonth === freshest)) {
        total += weight * (levels.get(month)! + offset);
        weights += weight;
      }
      logLevel = total / weights;
    }
    for (const member of present) {
      member.offset = logLevel - member.levels.get(month)!;
      member.lastMonth = month;
    }
    return { month, logLevel };
  });
}
