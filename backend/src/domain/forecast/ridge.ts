import { CholeskyDecomposition, Matrix } from 'ml-matrix';

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let total = 0;
  for (let at = 0; at < a.length; at++) total += a[at]! * b[at]!;
  return total;
}

/** All that least squares needs of some examples, so that any set of years can be fitted without rereading them. */
export class ExampleSums {
  count = 0;
  /** The lower triangle of XᵀX, and Xᵀy. */
  readonly products: Float64Array[];
  readonly withTarget: Float64Array;

  constructor(width: number) {
    this.products = Array.from({ length: width }, (_, row) => new Float64Array(row + 1));
    this.withTarget = new Float64Array(width);
  }

  add(inputs: ArrayLike<number>, target: number): void {
    this.count++;
    for (let row = 0; row < inputs.length; row++) {
      const input = inputs[row]!;
      const products = this.products[row]!;
      this.withTarget[row]! += input * target;
      for (let column = 0; column <= row; column++) products[column]! += input * inputs[column]!;
    }
  }
}

/** Least squares with every coefficient pulled toward zero as by `penalty` examples. */
export function fitRidge(width: number, parts: ExampleSums[], penalty: number): number[] {
  const normal = Matrix.eye(width, width, penalty);
  const pulls = Matrix.zeros(width, 1);
  for (const { products, withTarget } of parts) {
    pulls.add(Matrix.columnVector([...withTarget]));
    products.forEach((ofRow, row) =>
      ofRow.forEach((product, column) => {
        const total = normal.get(row, column) + product;
        normal.set(row, column, total).set(column, row, total);
      }),
    );
  }
  return new CholeskyDecomposition(normal).solve(pulls).to1DArray();
}
