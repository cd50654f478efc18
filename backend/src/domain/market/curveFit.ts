import { range } from 'd3-array';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import type { Curve } from './curve';

/** Month numbers, both included and different. */
interface MonthSpan {
  first: number;
  last: number;
}

export interface Smoothing {
  monthsPerKnot: number;
  /** Prior standard deviations: of the change from knot to knot, and of the change in that change. */
  usualStep: number;
  usualBend: number;
}

/** An observation this many standard deviations from what was expected counts half. */
const OUTLIER_DEVIATIONS = 3;

export const robustWeight = (miss: number, variance: number): number =>
  1 / (variance + (miss / OUTLIER_DEVIATIONS) ** 2);

// Reused for each of the millions of observations.
const TERM_KNOTS = [0, 0, 0, 0];
const TERM_FACTORS = [NaN, NaN, NaN, NaN];

/** Finds the curve that best explains observed changes between pairs of months, by penalised least squares. */
export class CurveFit {
  private readonly knots: number;
  /** Where each month lies among the knots. They count back from the last month, which so always has one. */
  private readonly positions: number[];
  /** The normal equations. Entries on either side of the diagonal are added together when solving. */
  private readonly products: Float64Array;
  private readonly pulls: Float64Array;

  constructor(
    private readonly span: MonthSpan,
    private readonly smoothing: Smoothing,
  ) {
    const { monthsPerKnot } = smoothing;
    this.knots = Math.ceil((span.last - span.first) / monthsPerKnot) + 1;
    this.positions = range(span.first, span.last + 1).map(
      (month) => this.knots - 1 - (span.last - month) / monthsPerKnot,
    );
    this.products = new Float64Array(this.knots ** 2);
    this.pulls = new Float64Array(this.knots);
  }

  observe(fromMonth: number, toMonth: number, change: number, weight: number): void {
    this.place(0, fromMonth, -1);
    this.place(2, toMonth, 1);
    this.addEquation(TERM_KNOTS, TERM_FACTORS, change, weight);
  }

  solve(): Curve {
    const { knots, products, smoothing } = this;
    this.addEquation([0], [1], 0, 1);
    for (let knot = 1; knot < knots; knot++) {
      this.addEquation([knot - 1, knot], [-1, 1], 0, smoothing.usualStep ** -2);
      if (knot > 1) this.addEquation([knot - 2, knot - 1, knot], [1, -2, 1], 0, smoothing.usualBend ** -2);
    }
    const normal = new Matrix(knots, knots);
    for (let a = 0; a < knots; a++) {
      for (let b = 0; b < knots; b++) normal.set(a, b, products[a * knots + b]! + products[b * knots + a]!);
    }
    const atKnots = new CholeskyDecomposition(normal).solve(Matrix.columnVector([...this.pulls])).to1DArray();
    const values = this.positions.map((position) => {
      const past = position % 1;
      return (1 - past) * atKnots[Math.floor(position)]! + past * atKnots[Math.ceil(position)]!;
    });
    return { first: this.span.first, values };
  }

  /** Writes a month as shares of the two knots around it. */
  private place(term: number, month: number, sign: number): void {
    const position = this.positions[month - this.span.first]!;
    const knot = Math.min(this.knots - 2, Math.floor(position));
    TERM_KNOTS[term] = knot;
    TERM_KNOTS[term + 1] = knot + 1;
    TERM_FACTORS[term] = sign * (knot + 1 - position);
    TERM_FACTORS[term + 1] = sign * (position - knot);
  }

  private addEquation(knots: number[], factors: number[], value: number, weight: number): void {
    for (let a = 0; a < knots.length; a++) {
      const weighted = weight * factors[a]!;
      const row = knots[a]! * this.knots;
      this.pulls[knots[a]!]! += weighted * value;
      this.products[row + knots[a]!]! += (weighted * factors[a]!) / 2;
      for (let b = 0; b < a; b++) this.products[row + knots[b]!]! += weighted * factors[b]!;
    }
  }
}
