import { sort } from 'd3-array';
import { valueAt, type Curve } from './curve';
import { bySize, setsPriceLevel, type LiveDeal } from './deals';
import { floorBanding, type FloorEffects } from './floors';
import { LevelFilter } from './levelFilter';
import { middleOf, roundEstimate } from './numbers';
import { loadingOf, traitsOf, type Tilt } from './tilts';

/** A size with no deal of its own in this long gets no price. */
export const EVIDENCE_MONTHS = 96;
/** The filter's cost grows with the square of its sizes, so a mall with hundreds is split by area. */
const MOST_SIBLINGS = 32;
const DEALS_FOR_TYPICAL_FLOOR = 40;
const BUSY_DAYS_BETWEEN_DEALS = 18;
const FIRST_DAYS_BETWEEN_DEALS = 120;
/** The filter's noise has heavy tails, so its core is narrower than the measured deviation. */
const CORE_NOISE = 0.8;
const NOISE_PER_THINNESS = 0.5;
const MONTHS_TO_END = 0.5;
const SLOPE_MONTHS = 2;
const MONTHLY_MARKET_VARIANCE = 0.03 ** 2;

/** Where past deals fell around their estimates: the 10th, 50th and 90th percentiles, in standard deviations. */
export interface ErrorQuantiles {
  low: number;
  middle: number;
  high: number;
}

/** What is fitted for a district, type and kind, besides the index. */
export interface PriceModel {
  floorEffects: FloorEffects;
  noise: number;
  tilts: Tilt[];
  errors: ErrorQuantiles;
  /** Left out when the last year had too few deals to tell. */
  pastError?: { deals: number; medianPct: number };
}

/** How far a deal's log price lay from the estimate of the month before, and how far it was expected to. */
export interface Miss {
  logError: number;
  deviation: number;
}

/** The log price of a size's typical floor, and the standard deviation of a new deal around it. */
export interface PriceBelief {
  logPrice: number;
  deviation: number;
}

export interface PriceEstimate {
  price: number;
  low: number;
  high: number;
}

export interface WeightedDeal {
  deal: LiveDeal;
  /** Its price brought to the valuation's month, size and typical floor. */
  adjustedPrice: number;
  weight: number;
}

interface SizeState {
  filter: LevelFilter;
  slot: number;
  typicalFloorEffect: number;
  loadings: number[];
  lastMonth: number;
}

const firstDayAfter = (month: number): number => Math.ceil((month + 1 - 1970 * 12) * 30.4375) + 1;

export function toEstimate({ logPrice, deviation }: PriceBelief, errors: ErrorQuantiles): PriceEstimate {
  const at = (quantile: number) => roundEstimate(Math.exp(logPrice + quantile * deviation));
  return { price: at(errors.middle), low: at(errors.low), high: at(errors.high) };
}

/** Walks forward through one property's deals of one kind, and prices its sizes from the deals passed so far. */
export class Valuation {
  private readonly deals: LiveDeal[];
  private readonly sizes = new Map<number, SizeState>();
  private readonly bandOf: (deal: LiveDeal) => number;
  private passed = 0;
  private month = 0;
  private daysBetweenDeals = FIRST_DAYS_BETWEEN_DEALS;

  constructor(
    deals: LiveDeal[],
    private readonly index: Curve,
    private readonly model: PriceModel,
  ) {
    this.deals = deals.filter(setsPriceLevel);
    this.bandOf = floorBanding(this.deals);
    const dealsBySize = bySize(this.deals);
    const sizes = sort(dealsBySize.keys());
    const traits = traitsOf(this.deals, index);
    for (let start = 0; start < sizes.length; start += MOST_SIBLINGS) {
      const siblings = sizes.slice(start, start + MOST_SIBLINGS);
      const filter = new LevelFilter(siblings, model.noise);
      siblings.forEach((size, slot) => {
        const typicalFloorEffect = middleOf(
          dealsBySize
            .get(size)!
            .slice(-DEALS_FOR_TYPICAL_FLOOR)
            .map((deal) => this.floorEffect(deal)),
        );
        const loadings = model.tilts.map(({ usual }, trait) => loadingOf(traits(size)[trait]!, usual));
        this.sizes.set(size, { filter, slot, typicalFloorEffect, loadings, lastMonth: -1 });
      });
    }
  }

  /** Takes in the deals up to the end of a month. Months must not go back. */
  advanceTo(month: number, afterEach?: (deal: LiveDeal, miss: number) => void): this {
    this.month = month;
    for (; this.passed < this.deals.length && this.deals[this.passed]!.month <= month; this.passed++) {
      const deal = this.deals[this.passed]!;
      const state = this.sizes.get(deal.size)!;
      const { filter, slot } = state;
      const days = this.passed > 0 ? deal.day - this.deals[this.passed - 1]!.day : 0;
      if (days > 0) this.daysBetweenDeals += 0.1 * (days - this.daysBetweenDeals);

      const floorEffect = this.floorEffect(deal) - state.typicalFloorEffect;
      const level = Math.log(deal.price) - floorEffect - this.marketLevel(state, deal.month);
      const expected = filter.levels[slot]!;
      filter.observe(deal.day, slot, level, (CORE_NOISE * this.noise()) ** 2);
      state.lastMonth = deal.month;
      afterEach?.(deal, level - expected);
    }
    return this;
  }

  belief(size: number): PriceBelief | null {
    const state = this.sizes.get(size);
    if (!state || state.lastMonth <= this.month - EVIDENCE_MONTHS) return null;
    const levelVariance = state.filter.varianceOn(firstDayAfter(this.month), state.slot);
    return {
      logPrice: state.filter.levels[state.slot]! + this.marketAtEnd(state),
      deviation: Math.sqrt(levelVariance + this.noise() ** 2 + MONTHLY_MARKET_VARIANCE),
    };
  }

  /** Of every size that has a price. */
  beliefs(): Map<number, PriceBelief> {
    const beliefs = new Map<number, PriceBelief>();
    for (const size of this.sizes.keys()) {
      const belief = this.belief(size);
      if (belief) beliefs.set(size, belief);
    }
    return beliefs;
  }

  estimate(size: number): PriceEstimate | null {
    const belief = this.belief(size);
    return belief && toEstimate(belief, this.model.errors);
  }

  /** Advances from the start, and gives the deals whose weighted geometric mean is the size's price. */
  explain(size: number, month: number): WeightedDeal[] {
    const state = this.sizes.get(size);
    if (!state) return [];
    const { filter, slot } = state;
    const steps: { deal: LiveDeal; level: number; gain: number }[] = [];
    this.advanceTo(month, (deal, miss) => {
      if (this.sizes.get(deal.size)!.filter !== filter) return;
      const level = filter.levels[slot]!;
      const gain = filter.gains[slot]!;
      steps.push(
        steps.length === 0 ? { deal, level, gain: 1 } : { deal, level: level + (1 - gain) * miss, gain },
      );
    });

    const belief = this.belief(size);
    if (!belief) return [];
    const toNow = this.marketAtEnd(state) + this.model.errors.middle * belief.deviation;
    let remaining = 1;
    return steps.reverse().map(({ deal, level, gain }) => {
      const weight = remaining * gain;
      remaining -= weight;
      return { deal, adjustedPrice: roundEstimate(Math.exp(level + toNow)), weight };
    });
  }

  /** Advances to a month, and gives the miss of each deal on the way. */
  missesUpTo(lastMonth: number): Miss[] {
    return this.deals.slice(this.passed).flatMap((deal) => {
      if (deal.month > lastMonth) return [];
      const belief = this.advanceTo(deal.month - 1).belief(deal.size);
      return belief ? { logError: Math.log(deal.price) - belief.logPrice, deviation: belief.deviation } : [];
    });
  }

  /** The index, tilted for homes like this size. */
  private marketLevel({ loadings }: SizeState, month: number): number {
    let level = valueAt(this.index, month);
    for (let trait = 0; trait < loadings.length; trait++)
      level += loadings[trait]! * valueAt(this.model.tilts[trait]!, month);
    return level;
  }

  /** An index speaks for the middle of its month, so its recent slope is followed to the end. */
  private marketAtEnd(state: SizeState): number {
    const level = this.marketLevel(state, this.month);
    return (
      level + (MONTHS_TO_END * (level - this.marketLevel(state, this.month - SLOPE_MONTHS))) / SLOPE_MONTHS
    );
  }

  private floorEffect(deal: LiveDeal): number {
    return this.model.floorEffects[this.bandOf(deal)]!;
  }

  /** Where deals are rare, buyers have little to go by and prices scatter more. */
  private noise(): number {
    const thinness = Math.max(0, Math.log(this.daysBetweenDeals / BUSY_DAYS_BETWEEN_DEALS));
    return this.model.noise * (1 + NOISE_PER_THINNESS * thinness);
  }
}
