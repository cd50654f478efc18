import type { PropertyFilters } from '@apt/contract/api/properties';
import { create } from 'zustand';

/** The filters that the map and Search share. The state is the query of their calls as it stands. */
export const useFilters = create<PropertyFilters>(() => ({}));

export const setFilters = (filters: PropertyFilters): void => useFilters.setState(filters, true);

export const hasFilters = (filters: PropertyFilters): boolean =>
  Object.values(filters).some((value) => value !== undefined);
