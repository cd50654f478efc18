import type { DevelopmentArea } from '@apt/contract/api/development';
import { koreanDate } from '@apt/contract/dates';
import { toPage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { checkCriteria } from '../../domain/development/criteria';
import { found } from '../../domain/refusal';
import { countAreas, readAreas, type AreaFilter, type AreaRow } from '../../repository/development/areas';
import type { Services } from '../services';

function toArea({ area, regionCode, propertyId, complex }: AreaRow, now: Date): DevelopmentArea {
  const yearBuilt = complex?.yearBuilt ?? area.yearBuilt;
  return {
    id: String(area.id),
    kind: area.kind,
    name: area.name,
    address: area.address,
    regionCode,
    stage: area.stage,
    polygon: area.polygon,
    lat: area.lat,
    lng: area.lng,
    designatedOn: area.designatedOn,
    existingHouseholds: area.existingHouseholds,
    plannedHouseholds: area.plannedHouseholds,
    criteria: checkCriteria(area.kind, {
      area: area.areaM2,
      oldBuildings: area.oldBuildingPct,
      smallLots: area.smallLotPct,
      roadAccess: area.roadAccessPct,
      density: area.buildingsPerHectare,
      age: yearBuilt && Number(koreanDate(now).slice(0, 4)) - yearBuilt,
      households: complex?.households ?? area.existingHouseholds,
      assessment: area.assessmentScore,
      ownerConsent: area.ownerConsentPct,
      landConsent: area.landConsentPct,
    }),
    propertyId: propertyId?.toString() ?? null,
    complex: complex && { id: String(complex.id), name: complex.name },
  };
}

export async function findAreas(
  services: Services,
  query: AreaFilter & OffsetPaging,
): Promise<Page<DevelopmentArea>> {
  const [rows, total] = await Promise.all([
    readAreas(services.db, query, query),
    countAreas(services.db, query),
  ]);
  const areas = rows.map((row) => toArea(row, services.now()));
  return toPage(areas, total, query);
}

export async function describeArea(services: Services, id: number): Promise<DevelopmentArea> {
  const [row] = await readAreas(services.db, { id }, { limit: 1, cursor: 0 });
  return toArea(found(row, 'development area'), services.now());
}
