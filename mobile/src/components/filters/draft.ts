import {
  FILTER_RANGES,
  propertyFilters,
  type FilterRange,
  type PropertyFilters,
} from '@apt/contract/api/properties';
import type { Format } from '@/i18n/format';
import { RANGE_NAMES, RANGE_SCALES } from './ranges';
import type { RangeEnd } from './typedValues';

export type TypedRange = Record<RangeEnd, string>;

/** The filters while they are being edited, with each range as it was typed. */
export type FilterDraft = Pick<PropertyFilters, 'type' | 'kind'> & Record<FilterRange, TypedRange>;

/** Undefined for a blank field, and null for one that cannot be read. */
export const readEnd = (name: FilterRange, typed: TypedRange, end: RangeEnd): number | null | undefined =>
  typed[end].trim() === '' ? undefined : RANGE_SCALES[name].read(typed[end], end);

export function toDraft(filters: PropertyFilters, format: Format): FilterDraft {
  const ranges = RANGE_NAMES.map((name) => {
    const [min, max] = FILTER_RANGES[name].map((field) => {
      const value = filters[field];
      return value === undefined ? '' : RANGE_SCALES[name].write(value, format);
    });
    return [name, { min, max }];
  });
  return { type: filters.type, kind: filters.kind, ...Object.fromEntries(ranges) };
}

/** Undefined while a field cannot be read or a minimum is above its maximum. */
export function fromDraft(draft: FilterDraft): PropertyFilters | undefined {
  const ends = RANGE_NAMES.flatMap((name) => {
    const [min, max] = FILTER_RANGES[name];
    return [
      [min, readEnd(name, draft[name], 'min')],
      [max, readEnd(name, draft[name], 'max')],
    ];
  });
  if (ends.some(([, value]) => value === null)) return undefined;
  return propertyFilters.safeParse({ type: draft.type, kind: draft.kind, ...Object.fromEntries(ends) }).data;
}
