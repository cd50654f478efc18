import type { PropertySort } from '@apt/contract/api/properties';
import {
  getPropertySchools,
  getSchoolDistrict,
  listDistrictApartments,
  listSchoolDistricts,
  type DistrictLevel,
} from '@apt/contract/api/schools';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE, pagedQuery } from './queries';

export const useSchoolDistricts = (query: { level: DistrictLevel; regionCode?: string }) =>
  useInfiniteQuery(pagedQuery(listSchoolDistricts, { query }));

export const useSchoolDistrict = (id: string) =>
  useQuery(endpointQuery(getSchoolDistrict, { params: { id } }));

export const useDistrictApartments = (id: string, sort: PropertySort) =>
  useInfiniteQuery(pagedQuery(listDistrictApartments, { params: { id }, query: { sort, limit: 20 } }));

export const usePropertySchools = (id: string | undefined) =>
  useQuery({
    ...endpointQuery(getPropertySchools, { params: { id: id ?? '' } }),
    ...KEEP_OFFLINE,
    enabled: Boolean(id),
  });
