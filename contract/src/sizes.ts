import type { PropertyType } from './vocabulary';

const M2_PER_PYEONG = 400 / 121;
const SUPPLY_PER_EXCLUSIVE_AREA = 1.33;

/** A size is the whole part of the exclusive area: 84.43 and 84.97 are both 84. */
export const sizeOf = (areaM2: number): number => Math.floor(areaM2);

/** The 평 that people call a flat by, which counts shared space too. Right to about one 평. */
export const approximateSupplyPyeong = (size: number): number =>
  Math.round(((size + 0.5) * SUPPLY_PER_EXCLUSIVE_AREA) / M2_PER_PYEONG);

/** No two plots or whole buildings are alike, so they are compared by the m² and get no forecast. */
export const isPricedByArea = (type: PropertyType): boolean => type === 'land' || type === 'commercial';

/** The middle of a size stands for its areas. The prices of size 0 are by the m² already. */
export const pricePerM2 = (price: number, size: number): number =>
  size === 0 ? price : price / (size + 0.5);
