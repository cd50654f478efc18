import { pointOrOutline } from '@apt/contract/geometry';
import { z } from 'zod';
import {
  choiceCell,
  dateCell,
  integerCell,
  nameCell,
  optional,
  percentCell,
  rangeCell,
} from '../../domain/cells';
import { centreOf } from '../../domain/regions/outlines';
import { developmentAreas } from '../../repository/schema/development';
import { toDescription } from '../deals/propertyFinder';
import { featureLayout } from '../imports/featureLayout';
import type { Importer } from '../imports/importer';
import { saveMentioning } from '../imports/saveMentioning';
import { loadSiteReader } from './sites';

// Seoul's list writes 0 for a count that it does not have.
const householdsCell = optional(integerCell()).transform((count) => count || null);

const zones = featureLayout(
  z.object({
    name: nameCell,
    address: nameCell,
    kind: choiceCell({ redevelopment: ['재개발'], reconstruction: ['재건축'], other: ['기타'] }),
    stage: nameCell,
    geometry: pointOrOutline,
    designatedOn: optional(dateCell),
    existingHouseholds: householdsCell,
    plannedHouseholds: householdsCell,
    areaM2: optional(rangeCell(1, 1e9)),
    oldBuildingPct: optional(percentCell),
    smallLotPct: optional(percentCell),
    roadAccessPct: optional(percentCell),
    buildingsPerHectare: optional(rangeCell(0, 10_000)),
    yearBuilt: optional(integerCell(1900, 2099)),
    assessmentScore: optional(rangeCell(0, 100)),
    ownerConsentPct: optional(percentCell),
    landConsentPct: optional(percentCell),
  }),
);

export const zoneImporter: Importer = {
  kind: 'development zones',
  topic: 'development',
  fit: zones.fit,
  async load(source, run) {
    const rows = await zones.read(source, run, ({ geometry, ...zone }) =>
      geometry.type === 'Point'
        ? { ...zone, polygon: null, lng: geometry.coordinates[0]!, lat: geometry.coordinates[1]! }
        : { ...zone, polygon: geometry, ...centreOf(geometry) },
    );
    const siteOf = await loadSiteReader(run.services);
    const mentions = rows.flatMap((zone) => {
      const { kind: type, name, existingHouseholds: households, lat, lng } = zone;
      const site = siteOf(zone);
      if (!site || type === 'other') return [];
      return toDescription('mention', { ...site, type, name, households, lat, lng }, site.address);
    });
    return saveMentioning(run, mentions, { table: developmentAreas, key: ['name', 'address'], rows });
  },
};
