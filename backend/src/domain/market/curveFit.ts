import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import type { Curve } from './curve';

/** Month numbers, both included. */
export interface MonthSpan {
  first: number;
  last: number;
}

export interface Smoothing {
  monthsPerKnot: number;
  /** Prior standard deviations: of the change from knot to knot, and of the change in that change. */
  usualStep: number;
  usualBend: number;
}

/** Finds the curve that best explains observed changes between pairs of months, by penalised least squares. */
export class CurveFit {
  private readonly months: number;
  /** The normal equations by month; of the matrix, only the weights between different months are kept. */
  private readonly pairWeights: Float64Array;
  private readonly pulls: Float64Array;

  constructor(private readonly span: MonthSpan) {
    this.months = span.last - span.first + 1;
    this.pairWeights = new Float64Array(this.months ** 2);
    this.pulls = new Float64Array(this.months);
  }

  observe(fromMonth: number, toMonth: number, change: number, weight: number): void {
    const from = fromMonth - this.span.first;
    const to = toMonth - this.span.first;
    this.pairWeights[from * this.months + to]! += weight;
    this.pulls[to]! += weight * change;
    this.pulls[from]! -= weight * change;
  }

  solve({ monthsPerKnot, usualStep, usualBend }: Smoothing): Curve {
    const knots = Math.ceil((this.months - 1) / monthsPerKnot) + 1;
    if (knots < 2) return { first: this.span.first, values: [0] };
    // Knots count back from the last month, which so always has one.
    const between = Array.from({ length: this.months }, (_, month) => {
      const position = knots - 1 - (this.months - 1 - month) / monthsPerKnot;
      const knot = Math.min(knots - 2, Math.floor(position));
      return { knot, past: position - knot };
    });

    const normal = new Float64Array(knots ** 2);
    const addTerm = (at: number[], factors: number[], weight: number) => {
      for (let a = 0; a < at.length; a++) {
        for (let b = 0; b < at.length; b++) {
          normal[at[a]! * knots + at[b]!]! += weight * (factors[a]! * factors[b]!);
        }
      }
    };
    const pulls = new Array<number>(knots).fill(0);
    between.forEach((from, month) => {
      pulls[from.knot]! += (1 - from.past) * this.pulls[month]!;
      pulls[from.knot + 1]! += from.past * this.pulls[month]!;
      for (let later = month + 1; later < this.months; later++) {
        const weight = this.pairWeights[month * this.months + later]!;
        if (weight === 0) continue;
        const to = between[later]!;
        addTerm(
          [from.knot, from.knot + 1, to.knot, to.knot + 1],
          [from.past - 1, -from.past, 1 - to.past, to.past],
          weight,
        );
      }
    });
    addTerm([0], [1], 1);
    for (let knot = 1; knot < knots; knot++) {
      addTerm([knot - 1, knot], [-1, 1], usualStep ** -2);
      if (knot > 1) addTerm([knot - 2, knot - 1, knot], [1, -2, 1], usualBend ** -2);
    }

    const matrix = new Matrix(knots, knots);
    for (let a = 0; a < knots; a++) {
      for (let b = 0; b <= a; b++) matrix.set(a, b, normal[a * knots + b]!).set(b, a, normal[a * knots + b]!);
    }
    const atKnots = new CholeskyDecomposition(matrix).solve(Matrix.columnVector(pulls)).to1DArray();
    const values = between.map(({ knot, past }) => (1 - past) * atKnots[knot]! + past * atKnots[knot + 1]!);
    return { first: this.span.first, values };
  }
}
