export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));

/** The median of one or more numbers. It is called a million times a refresh, mostly for one or two. */
export function middleOf(values: number[]): number {
  const sorted = values.length > 2 ? new Float64Array(values).sort() : values;
  return (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;
}

/** A price per m² can be below 10,000 won, so small amounts keep two decimals. */
export const roundPrice = (price: number): number =>
  price < 100 ? Math.round(price * 100) / 100 : Math.round(price);

/** An estimate does not claim more digits than it knows. */
export function roundEstimate(price: number): number {
  if (price < 1000) return roundPrice(price);
  const step = price < 10_000 ? 10 : 100;
  return Math.round(price / step) * step;
}
