import type { DevelopmentKind } from '@apt/contract/api/development';
import type { Outline } from '@apt/contract/geometry';
import { date, doublePrecision, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { serialId } from './columns';

export const developmentAreas = pgTable(
  'development_areas',
  {
    id: serialId(),
    name: text().notNull(),
    address: text().notNull(),
    kind: text().$type<DevelopmentKind>().notNull(),
    stage: text().notNull(),
    /** Null for a zone known only as a point. */
    polygon: jsonb().$type<Outline>(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    designatedOn: date(),
    existingHouseholds: integer(),
    plannedHouseholds: integer(),

    areaM2: doublePrecision(),
    oldBuildingPct: doublePrecision(),
    smallLotPct: doublePrecision(),
    roadAccessPct: doublePrecision(),
    buildingsPerHectare: doublePrecision(),
    yearBuilt: integer(),
    assessmentScore: doublePrecision(),
    ownerConsentPct: doublePrecision(),
    landConsentPct: doublePrecision(),
  },
  (table) => [unique().on(table.name, table.address)],
);

/** Worked out at each refresh. */
export const developmentLinks = pgTable('development_links', {
  areaId: integer().primaryKey(),
  regionCode: text(),
  /** The zone itself, as Search finds it. */
  propertyId: integer(),
  /** The complex on a reconstruction zone's lot. */
  complexId: integer(),
});
