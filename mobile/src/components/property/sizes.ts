import type { SizeDetail } from '@apt/contract/api/properties';
import { pricePerM2 } from '@apt/contract/sizes';
import type { PropertyType } from '@apt/contract/vocabulary';
import { least } from 'd3-array';
import type { Format } from '@/i18n/format';

/** The size nearest to the one asked for or, when none is, the most traded. */
export const chooseSize = (sizes: SizeDetail[], wanted: number | undefined): SizeDetail | undefined =>
  wanted
    ? least(sizes, ({ size }) => Math.abs(size - wanted))
    : (sizes.find(({ mostTraded }) => mostTraded) ?? sizes[0]);

/** Only flats share enough of a ratio of supply to exclusive area for a 평 to be told. */
export const pyeongText = (type: PropertyType, size: number, format: Format): string | undefined =>
  type === 'apartment' || type === 'presale' ? format.pyeong(size) : undefined;

export const marketPricePerArea = ({ size, marketPrice }: SizeDetail): number | null =>
  marketPrice && pricePerM2(marketPrice, size);

/** Known when the lease ratio is: both need enough sales and leases of the same time. */
export const saleMinusLease = ({ marketPrice, leasePrice, leaseRatio }: SizeDetail): number | null =>
  leaseRatio && marketPrice && leasePrice ? marketPrice - leasePrice : null;
