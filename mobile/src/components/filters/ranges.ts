import { FILTER_RANGES, type FilterRange, type PropertyFilters } from '@apt/contract/api/properties';
import { EOK } from '@apt/contract/money';
import { range } from 'd3-array';
import { useFilterText } from '@/i18n/filters';
import type { Format } from '@/i18n/format';
import { readAmount, readArea, readCount, type RangeEnd } from './typedValues';

interface RangeScale {
  /** Where a slider rests, between its two ends of "no limit". */
  stops: number[];
  read(text: string, end: RangeEnd): number | null;
  /** For a field: `read` gives the value back. */
  write(value: number, format: Format): string;
  describe(value: number, format: Format): string;
}

const plainly: RangeScale['write'] = (value, format) => format.count(value);
const asMoney: RangeScale['write'] = (value, format) => format.money(value);

export const RANGE_SCALES: Record<FilterRange, RangeScale> = {
  price: {
    stops: [0.1, 0.3, ...range(0.5, 6, 0.5), ...range(6, 20), ...range(20, 55, 5), 70, 100].map(
      (eok) => eok * EOK,
    ),
    read: readAmount,
    write: asMoney,
    describe: asMoney,
  },
  area: {
    stops: [20, 30, 40, 50, 59, 66, 74, 84, 101, 114, 135, 165, 200],
    read: readArea,
    write: plainly,
    describe: (value, format) => format.area(value),
  },
  households: {
    stops: [50, 100, 200, 300, 500, 700, 1000, 1500, 2000, 3000, 5000],
    read: readCount,
    write: plainly,
    describe: (value, format) => useFilterText.now('householdCount', { value: format.count(value) }),
  },
  age: {
    stops: [1, 2, 3, 5, 7, 10, 15, 20, 25, 30, 35, 40],
    read: readCount,
    write: plainly,
    describe: (value) => useFilterText.now('years', { value }),
  },
};

export const RANGE_NAMES = Object.keys(FILTER_RANGES) as FilterRange[];

/** `5억~12억`, or undefined for a range that is not set. */
export function describeRange(
  name: FilterRange,
  filters: PropertyFilters,
  format: Format,
): string | undefined {
  const t = useFilterText.now;
  const [min, max] = FILTER_RANGES[name].map((field) => {
    const value = filters[field];
    return value === undefined ? undefined : RANGE_SCALES[name].describe(value, format);
  });
  if (min && max) return min === max ? min : t('between', { min, max });
  return min ? t('atLeast', { value: min }) : max && t('atMost', { value: max });
}
