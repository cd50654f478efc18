import type { PropertyDetail, SizeDetail } from '@apt/contract/api/properties';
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
