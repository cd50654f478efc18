import type { LotteryOffering, PricedUnitType } from '@apt/contract/api/lottery';
import { sizeOf } from '@apt/contract/sizes';
import { greatest, groups, sum } from 'd3-array';

export const quarterOf = (date: string): string =>
  `${date.slice(0, 4)}-Q${Math.ceil(Number(date.slice(5, 7)) / 3)}`;

export function statusOn(
  today: string,
  { applyStart, applyEnd }: Pick<LotteryOffering, 'applyStart' | 'applyEnd'>,
): LotteryOffering['status'] {
  if (today < applyStart) return 'upcoming';
  return today <= applyEnd ? 'open' : 'closed';
}

export const gapPctOf = (supplyPrice: number | null, marketEstimate: number | null): number | null =>
  supplyPrice && marketEstimate ? ((marketEstimate - supplyPrice) * 100) / marketEstimate : null;

/** The commonest type of the commonest size speaks for an offering, and never the one with the best gap. */
export function headlineOf<Type extends PricedUnitType>(unitTypes: Type[]): Type | undefined {
  const withGap = unitTypes.filter(({ gapPct }) => gapPct !== null);
  const candidates = withGap.length > 0 ? withGap : unitTypes.filter(({ supplyPrice }) => supplyPrice);
  const unitsOf = ({ units }: Type) => units ?? 0;
  const bySize = groups(candidates, ({ areaM2 }) => sizeOf(areaM2));
  const [, ofSize = []] = greatest(bySize, ([, types]) => sum(types, unitsOf)) ?? [];
  return greatest(ofSize, unitsOf);
}
