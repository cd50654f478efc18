/** How far a size's log price wanders from the index in a year, as standard deviations. */
const YEARLY_DRIFT = { wholeComplex: 0.055, similarSizes: 0.045, oneSize: 0.01 };
/** How far a size's log price may lie from what its siblings' prices and its area suggest. */
const FIRST_GUESS = { wholeComplex: 1, similarSizes: 0.14, oneSize: 0.03 };
/** Sizes whose log areas differ by this much share 37% of their movement. */
const SIMILAR_AREA = 0.5;
const PRICE_PER_AREA_ELASTICITY = 0.7;
/** Degrees of freedom of a deal's noise. Unmarked transfers within families make low outliers the commoner. */
const TAIL = { below: 1.5, above: 10 };
const SURPRISE_DEVIATIONS = 3;
const SURPRISES_THAT_CONVINCE = 4;

function covariances(logAreas: number[], parts: typeof YEARLY_DRIFT): Float64Array {
  const table = new Float64Array(logAreas.length ** 2);
  logAreas.forEach((area, row) =>
    logAreas.forEach((other, column) => {
      table[row * logAreas.length + column] =
        parts.wholeComplex ** 2 +
        parts.similarSizes ** 2 * Math.exp(-Math.abs(area - other) / SIMILAR_AREA) +
        (row === column ? parts.oneSize ** 2 : 0);
    }),
  );
  return table;
}

/**
 * A Kalman filter over the log price levels of sibling sizes, net of the index. A deal moves its own
 * size most and its siblings as far as they tend to move with it. Sizes are named by their position.
 */
export class LevelFilter {
  readonly levels: number[];
  /** The share of each level that the latest deal replaced. */
  readonly gains: number[];
  private readonly logAreas: number[];
  private readonly covariance: Float64Array;
  private readonly yearlyDrift: Float64Array;
  private readonly surprises: { run: number; day: number }[];
  private day: number | undefined;

  constructor(sizes: number[], noise: number) {
    this.logAreas = sizes.map((size) => Math.log(size + 0.5));
    this.levels = sizes.map(() => NaN);
    this.gains = sizes.map(() => NaN);
    this.covariance = covariances(this.logAreas, {
      ...FIRST_GUESS,
      oneSize: Math.max(FIRST_GUESS.oneSize, noise),
    });
    this.yearlyDrift = covariances(this.logAreas, YEARLY_DRIFT);
    this.surprises = sizes.map(() => ({ run: 0, day: 0 }));
  }

  varianceOn(day: number, slot: number): number {
    const diagonal = slot * this.levels.length + slot;
    return this.covariance[diagonal]! + this.yearlyDrift[diagonal]! * this.yearsUntil(day);
  }

  observe(day: number, slot: number, level: number, noiseVariance: number): void {
    const { levels, gains, covariance, yearlyDrift } = this;
    const count = levels.length;
    if (this.day === undefined) {
      this.logAreas.forEach((area, other) => {
        levels[other] = level + PRICE_PER_AREA_ELASTICITY * (area - this.logAreas[slot]!);
      });
    }
    const years = this.yearsUntil(day);
    if (years > 0)
      for (let cell = 0; cell < count * count; cell++) covariance[cell]! += yearlyDrift[cell]! * years;
    this.day = day;

    const diagonal = slot * count + slot;
    const miss = level - levels[slot]!;
    if (this.isConvincedBy(day, slot, miss, noiseVariance)) covariance[diagonal]! += miss ** 2;
    const surprise = miss ** 2 / (covariance[diagonal]! + noiseVariance);
    const total =
      covariance[diagonal]! + noiseVariance * (1 + surprise / (miss < 0 ? TAIL.below : TAIL.above));

    for (let row = 0; row < count; row++) gains[row] = covariance[row * count + slot]! / total;
    for (let row = 0; row < count; row++) {
      levels[row]! += gains[row]! * miss;
      const explained = gains[row]! * total;
      for (let column = 0; column < count; column++)
        covariance[row * count + column]! -= explained * gains[column]!;
    }
  }

  private yearsUntil(day: number): number {
    return (day - (this.day ?? day)) / 365;
  }

  /** Outliers on one side, day after day, are no outliers: it is the level that is wrong. */
  private isConvincedBy(day: number, slot: number, miss: number, noiseVariance: number): boolean {
    const latest = this.surprises[slot]!;
    if (miss ** 2 < SURPRISE_DEVIATIONS ** 2 * (this.varianceOn(day, slot) + noiseVariance)) latest.run = 0;
    else if (latest.run * miss <= 0) latest.run = Math.sign(miss);
    else if (day > latest.day) latest.run += Math.sign(miss);
    latest.day = day;
    return Math.abs(latest.run) >= SURPRISES_THAT_CONVINCE;
  }
}
