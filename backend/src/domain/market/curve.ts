/** A value for each month from `first` on. */
export interface Curve {
  first: number;
  values: number[];
}

export interface IndexPoint {
  month: number;
  logLevel: number;
}

/** Outside its months a curve stays level. */
export const valueAt = ({ first, values }: Curve, month: number): number =>
  values[Math.max(0, Math.min(values.length - 1, month - first))] ?? 0;

/** Joins points, oldest first, with straight lines. */
export function curveThrough(points: IndexPoint[]): Curve {
  const values: number[] = [];
  points.forEach(({ month, logLevel }, position) => {
    const next = points[position + 1] ?? { month: month + 1, logLevel };
    const gap = next.month - month;
    for (let step = 0; step < gap; step++) values.push(logLevel + ((next.logLevel - logLevel) * step) / gap);
  });
  return { first: points[0]?.month ?? 0, values };
}

/** The log change over some months, the last of which is `month`. NaN when the index lacks either end. */
export function changeTo(points: IndexPoint[], month: number, months: number): number {
  const levelIn = (wanted: number) => points.find((point) => point.month === wanted)?.logLevel ?? NaN;
  return levelIn(month) - levelIn(month - months);
}
