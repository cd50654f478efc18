import { deviation, mean } from 'd3-array';
import { clamp } from '../market/numbers';

const MOST_DEVIATIONS = 2.5;
const LEAST_SPREAD = 1e-6;

/** Expresses variables in standard deviations from those of a reference group. A missing one counts as average. */
export function standardiser<Name extends string>(
  names: readonly Name[],
  reference: Record<Name, number>[],
): (variables: Record<Name, number>) => number[] {
  const scales = names.map((name) => {
    const values = reference.map((variables) => variables[name]);
    return { name, middle: mean(values) ?? 0, spread: deviation(values) ?? 0 };
  });
  return (variables) =>
    scales.map(({ name, middle, spread }) =>
      spread > LEAST_SPREAD
        ? clamp((variables[name] - middle) / spread, -MOST_DEVIATIONS, MOST_DEVIATIONS) || 0
        : 0,
    );
}
