import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, regionCode, typedText } from '../fields';
import { offsetPaging, pageOf } from '../paging';
import { propertySort, propertySummary } from './properties';

/** Elementary schools appear on the map, but have no ranked districts. */
export const DISTRICT_LEVELS = ['middle', 'high'] as const;
export const districtLevel = z.enum(DISTRICT_LEVELS);
export type DistrictLevel = z.infer<typeof districtLevel>;
export type SchoolLevel = 'elementary' | DistrictLevel;

const schoolDistrict = z.object({
  /** The official 학구ID. */
  id: z.string(),
  level: districtLevel,
  name: z.string(),
  /** The 시군구 with most of its schools. */
  regionCode: z.string().nullable(),
  province: z.string().nullable(),
  /** Among the `rankedCount` districts of its level and province. Null without results. */
  rank: z.number().int().nullable(),
  rankedCount: z.number().int(),
  /** The percentage of its schools' graduates who advanced in `year`. */
  metricScore: z.number().nullable(),
  /** What the percentage counts, where the results name it. */
  measure: z.string().nullable(),
  year: z.number().int().nullable(),
  /** Best first. */
  schools: z.array(z.object({ id: z.string(), name: z.string(), metricScore: z.number().nullable() })),
});
export type SchoolDistrict = z.infer<typeof schoolDistrict>;

const assignedDistrict = schoolDistrict.extend({
  basis: z.enum(['outline', 'nearestSchool']),
  nearestSchool: z.object({ name: z.string(), distanceM: z.number().int() }).nullable(),
});
export type AssignedDistrict = z.infer<typeof assignedDistrict>;

const districtParams = z.object({ id: typedText(100) });

export const listSchoolDistricts = endpoint({
  method: 'get',
  path: '/school-districts',
  summary: 'School districts by rank, and then those without results',
  access: 'public',
  query: z.object({
    level: districtLevel.default('middle'),
    regionCode: regionCode.optional(),
    ...offsetPaging,
  }),
  response: pageOf(schoolDistrict),
});

export const getSchoolDistrict = endpoint({
  method: 'get',
  path: '/school-districts/:id',
  summary: 'One school district',
  access: 'public',
  params: districtParams,
  response: schoolDistrict,
});

export const listDistrictApartments = endpoint({
  method: 'get',
  path: '/school-districts/:id/apartments',
  summary: "A district's apartments, by the price of their latest sale",
  access: 'public',
  params: districtParams,
  query: z.object({ sort: propertySort.default('highPrice'), ...offsetPaging }),
  response: pageOf(propertySummary),
});

export const getPropertySchools = endpoint({
  method: 'get',
  path: '/properties/:id/schools',
  summary: "A property's middle and high school districts",
  access: 'public',
  params: idParams,
  response: z.object({
    middle: assignedDistrict.nullable(),
    high: assignedDistrict.nullable(),
    /** False for a property with no coordinates, whose district cannot be told. */
    located: z.boolean(),
  }),
});
