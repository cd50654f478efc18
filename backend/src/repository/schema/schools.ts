import type { DistrictLevel, SchoolLevel } from '@apt/contract/api/schools';
import type { Outline } from '@apt/contract/geometry';
import { doublePrecision, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const schools = pgTable('schools', {
  /** The official 학교ID. */
  id: text().primaryKey(),
  name: text().notNull(),
  level: text().$type<SchoolLevel>().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

export const schoolMemberships = pgTable(
  'school_memberships',
  {
    /** The official 학구ID. */
    districtId: text().notNull(),
    schoolId: text().notNull(),
    schoolName: text().notNull(),
    level: text().$type<SchoolLevel>().notNull(),
    office: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.districtId, table.schoolId] })],
);

export const schoolResults = pgTable(
  'school_results',
  {
    region: text().notNull(),
    school: text().notNull(),
    level: text().$type<SchoolLevel>().notNull(),
    year: integer().notNull(),
    graduates: integer().notNull(),
    advancementRate: doublePrecision().notNull(),
    /** What the rate counts. Null is the usual measure of the level. */
    measure: text(),
  },
  (table) => [primaryKey({ columns: [table.region, table.school, table.level, table.year] })],
);

export const schoolDistrictOutlines = pgTable('school_district_outlines', {
  districtId: text().primaryKey(),
  name: text(),
  geometry: jsonb().$type<Outline>().notNull(),
});

/** Worked out from the tables above at each refresh. */
export const schoolDistricts = pgTable('school_districts', {
  id: text().primaryKey(),
  level: text().$type<DistrictLevel>().notNull(),
  name: text().notNull(),
  /** The 시군구 with most of its schools. */
  regionCode: text(),
  /** Every 시군구 with one of its schools. */
  regionCodes: jsonb().$type<string[]>().notNull(),
  province: text(),
  /** Among the `rankedCount` districts of its level and province. Null without results. */
  rank: integer(),
  rankedCount: integer().notNull(),
  metricScore: doublePrecision(),
  measure: text(),
  year: integer(),
  /** The centre of its schools. */
  lat: doublePrecision(),
  lng: doublePrecision(),
  schools: jsonb().$type<{ id: string; name: string; metricScore: number | null }[]>().notNull(),
});

/** Worked out at each refresh, for properties with coordinates. */
export const propertySchoolDistricts = pgTable(
  'property_school_districts',
  {
    propertyId: integer().notNull(),
    level: text().$type<DistrictLevel>().notNull(),
    districtId: text().notNull(),
    basis: text({ enum: ['outline', 'nearestSchool'] }).notNull(),
    /** The district's nearest school. */
    schoolId: text(),
    distanceM: integer(),
  },
  (table) => [primaryKey({ columns: [table.propertyId, table.level] }), index().on(table.districtId)],
);
