export const roundToTenth = (value: number): number => Math.round(value * 10) / 10 + 0;

// Scaling before dividing keeps exact halves, such as 50.05, from rounding down.
const percent = (part: number, whole: number): number => Math.round((part * 1000) / whole) / 10 + 0;

/** Lease price ÷ sale price × 100, to one decimal place. */
export const leaseRatio = (leasePrice: number | null, salePrice: number | null): number | null =>
  leasePrice && salePrice ? percent(leasePrice, salePrice) : null;

/** Change from one value to another in percent, to one decimal place. */
export const changePct = (from: number | null, to: number | null): number | null =>
  from && to !== null ? percent(to - from, from) : null;
