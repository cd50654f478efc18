import { roundPrice } from '@apt/contract/money';

export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));

const SHORT_LIST = 48;

/** Most lists here have a few numbers, for which a library's sort spends longer starting than sorting. */
function sortShort(values: number[]): number[] {
  for (let next = 1; next < values.length; next++) {
    const value = values[next]!;
    let at = next;
    for (; at > 0 && values[at - 1]! > value; at--) values[at] = values[at - 1]!;
    values[at] = value;
  }
  return values;
}

/** The median of one or more numbers, which it may reorder. It is called a million times a refresh. */
export function middleOf(values: number[]): number {
  const sorted = values.length > SHORT_LIST ? new Float64Array(values).sort() : sortShort(values);
  return (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;
}

/** An estimate does not claim more digits than it knows. */
export function roundEstimate(price: number): number {
  if (price < 1000) return roundPrice(price);
  const step = price < 10_000 ? 10 : 100;
  return Math.round(price / step) * step;
}
