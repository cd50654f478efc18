import type { PropertyDetail, SizeDetail } from '@apt/contract/api/properties';
import { max } from 'd3-array';
import type { Slot } from '@/components/property/comparison';

export interface Side {
  slot: Slot;
  property: PropertyDetail;
  /** Of the chosen size. Undefined for a property with no price. */
  figures: SizeDetail | undefined;
}

export type Sides = readonly [Side, Side];

export const SLOT_LOOKS = {
  a: { letter: 'A', color: 'accent', stroke: 'solid' },
  b: { letter: 'B', color: 'blue', stroke: 'dashed' },
} as const;

const SHARE_OF_BUSIEST = 0.1;

/** The sizes worth opening on: the nearest size of all may be an odd unit, or one that is only let. */
export function wellTraded(sizes: SizeDetail[]): SizeDetail[] {
  const busiest = max(sizes, ({ dealCounts }) => dealCounts.sale) ?? 0;
  return sizes.filter(({ dealCounts }) => dealCounts.sale >= busiest * SHARE_OF_BUSIEST);
}
