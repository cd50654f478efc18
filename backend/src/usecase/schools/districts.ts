import type { PropertySort, PropertySummary } from '@apt/contract/api/properties';
import type { AssignedDistrict, DistrictLevel, SchoolDistrict } from '@apt/contract/api/schools';
import { slicePage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { toSummary } from '../../domain/properties/entry';
import { sortMatches } from '../../domain/properties/sort';
import { found } from '../../domain/refusal';
import { districtCodeOf } from '../../domain/regions/region';
import { readAssignments, readPropertyIdsIn } from '../../repository/schools/assignments';
import { readDistricts } from '../../repository/schools/districts';
import { cachedUntilChanged } from '../figures/cached';
import { loadCatalogue } from '../properties/catalogue';
import type { Services } from '../services';

const loadDistricts = cachedUntilChanged(['schools', 'regions'], async ({ db }) => {
  const rows = await readDistricts(db);
  return new Map(
    rows.map(({ regionCodes, lat: _lat, lng: _lng, ...district }) => [
      district.id,
      { district, regionCodes },
    ]),
  );
});

export async function findDistricts(
  services: Services,
  { level, regionCode, ...paging }: OffsetPaging & { level: DistrictLevel; regionCode?: string },
): Promise<Page<SchoolDistrict>> {
  const reaches = (codes: string[]) =>
    !regionCode || codes.some((code) => code.startsWith(districtCodeOf(regionCode)));
  const matches = [...(await loadDistricts(services)).values()]
    .filter(({ district, regionCodes }) => district.level === level && reaches(regionCodes))
    .map(({ district }) => district);
  return slicePage(matches, paging);
}

export const describeDistrict = async (services: Services, id: string): Promise<SchoolDistrict> =>
  found((await loadDistricts(services)).get(id), 'school district').district;

export async function findDistrictApartments(
  services: Services,
  id: string,
  { sort, ...paging }: OffsetPaging & { sort: PropertySort },
): Promise<Page<PropertySummary>> {
  await describeDistrict(services, id);
  const catalogue = await loadCatalogue(services);
  const apartments = (await readPropertyIdsIn(services.db, id))
    .flatMap((propertyId) => catalogue.get(propertyId) ?? [])
    .filter(({ type }) => type === 'apartment')
    .map((property) => ({ property, headline: property.headlines.sale[0] ?? null }));
  const page = slicePage(sortMatches(apartments, sort), paging);
  return { ...page, items: page.items.map(({ property }) => toSummary(property)) };
}

export async function findPropertyDistricts(services: Services, propertyId: number) {
  const { lat } = found((await loadCatalogue(services)).get(propertyId), 'property');
  const districts = await loadDistricts(services);
  const assignments = await readAssignments(services.db, propertyId);

  function ofLevel(level: DistrictLevel): AssignedDistrict | null {
    const assignment = assignments.find((each) => each.level === level);
    const district = assignment && districts.get(assignment.districtId)?.district;
    if (!district) return null;
    const { basis, schoolId, distanceM } = assignment;
    const school = district.schools.find(({ id }) => id === schoolId);
    const nearestSchool = school && distanceM !== null ? { name: school.name, distanceM } : null;
    return { ...district, basis, nearestSchool };
  }
  return { middle: ofLevel('middle'), high: ofLevel('high'), located: lat !== null };
}
