import { setsPriceLevel, type LiveDeal } from './deals';
import { clamp, middleOf } from './numbers';

const FLOOR_BANDS = [
  'unknown',
  'basement',
  'walkUpGround',
  'walkUpMiddle',
  'walkUpTop',
  'first',
  'second',
  'third',
  'low',
  'middle',
  'high',
  'top',
] as const;
const BAND = Object.fromEntries(FLOOR_BANDS.map((band, position) => [band, position])) as Record<
  (typeof FLOOR_BANDS)[number],
  number
>;

/** What a floor adds to the log price, in the order of `FLOOR_BANDS`. */
export type FloorEffects = number[];

const TALLEST_WALK_UP = 6;
const CLOSE_DAYS = 60;
const LARGEST_PULL = 0.12;
const PRIOR_PAIRS = 5;
const ROUNDS = 6;

function bandOf(floor: number | null, top: number): number {
  if (floor === null) return BAND.unknown;
  if (floor < 1) return BAND.basement;
  if (top <= TALLEST_WALK_UP) {
    if (floor === 1) return BAND.walkUpGround;
    return floor < 5 ? BAND.walkUpMiddle : BAND.walkUpTop;
  }
  if (floor <= 3) return BAND.first + floor - 1;
  if (floor <= 5) return BAND.low;
  if (floor === top) return BAND.top;
  return floor < top * 0.55 ? BAND.middle : BAND.high;
}

/** Gives the band of each of a property's deals. Its highest traded floor stands for its height. */
export function floorBanding(deals: LiveDeal[]): (deal: LiveDeal) => number {
  const top = deals.reduce((highest, { floor }) => Math.max(highest, floor ?? 0), 0);
  return ({ floor }) => bandOf(floor, top);
}

/** Two deals of one size, so close in time that the market cannot explain their difference. */
export interface ClosePair {
  fromBand: number;
  toBand: number;
  change: number;
}

export function closePairs(dealsByProperty: LiveDeal[][], sinceMonth: number): ClosePair[] {
  const found: ClosePair[] = [];
  for (const deals of dealsByProperty) {
    const band = floorBanding(deals);
    const latest = new Map<number, LiveDeal>();
    for (const to of deals) {
      if (to.month < sinceMonth || !setsPriceLevel(to)) continue;
      const from = latest.get(to.size);
      latest.set(to.size, to);
      // Deals of one day are often one bulk sale at one price.
      if (!from || to.day === from.day || to.day - from.day > CLOSE_DAYS) continue;
      found.push({ fromBand: band(from), toBand: band(to), change: Math.log(to.price / from.price) });
    }
  }
  return found;
}

const unexplained = ({ fromBand, toBand, change }: ClosePair, effects: FloorEffects): number =>
  change - effects[toBand]! + effects[fromBand]!;

export function fitFloorEffects(evidence: ClosePair[]): FloorEffects {
  const acrossBands = evidence.filter(({ fromBand, toBand }) => fromBand !== toBand);
  let effects = FLOOR_BANDS.map(() => 0);
  for (let round = 0; round < ROUNDS; round++) {
    const pulls = effects.map((effect) => -effect * PRIOR_PAIRS);
    const counts = effects.map(() => PRIOR_PAIRS);
    for (const pair of acrossBands) {
      const pull = clamp(unexplained(pair, effects), -LARGEST_PULL, LARGEST_PULL);
      pulls[pair.toBand]! += pull;
      pulls[pair.fromBand]! -= pull;
      counts[pair.toBand]!++;
      counts[pair.fromBand]!++;
    }
    // Both bands of a pair move at once, so a full step would overshoot.
    effects = effects.map((effect, band) => effect + (0.7 * pulls[band]!) / counts[band]!);
  }
  return effects;
}

const MEDIAN_GAP_PER_DEVIATION = 0.954;
const LEAST_NOISE = 0.02;

/** The standard deviation of a log price that neither time nor floor explains. */
export function measureNoise(evidence: ClosePair[], effects: FloorEffects, usual: number): number {
  if (evidence.length === 0) return usual;
  const seen =
    middleOf(evidence.map((pair) => Math.abs(unexplained(pair, effects)))) / MEDIAN_GAP_PER_DEVIATION;
  return Math.max(
    LEAST_NOISE,
    (seen * evidence.length + usual * PRIOR_PAIRS) / (evidence.length + PRIOR_PAIRS),
  );
}
