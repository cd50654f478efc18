import { z } from 'zod';

/** Elementary schools appear on the map, but have no ranked districts. */
export const DISTRICT_LEVELS = ['middle', 'high'] as const;
export const districtLevel = z.enum(DISTRICT_LEVELS);
export type DistrictLevel = z.infer<typeof districtLevel>;
export type SchoolLevel = 'elementary' | DistrictLevel;
