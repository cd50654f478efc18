import type { Outline } from '@apt/contract/geometry';
import { group, least } from 'd3-array';
import { indexOutlines } from '../regions/outlines';
import { provinceCodeOf } from '../regions/region';
import { indexSurroundings, metresBetween, type Position } from '../surroundings';

interface PlacedSchool extends Position {
  id: string;
  districtId: string;
  regionCode: string | null;
}

/** Most homes have a school within the first, which is far cheaper to search. None counts beyond the last. */
const SEARCH_RADII_M = [1000, 5000];

/** Gives the district of a property, among those of one level: by outline, or else by its nearest school. */
export function districtFinder(schools: PlacedSchool[], outlines: { code: string; geometry: Outline }[]) {
  const outlineAt = outlines.length > 0 ? indexOutlines(outlines) : undefined;
  const outlined = new Set(outlines.map(({ code }) => code));
  const schoolsOf = group(schools, ({ districtId }) => districtId);
  // A district with an outline holds nothing outside it.
  const around = indexSurroundings(schools.filter(({ districtId }) => !outlined.has(districtId)));

  return (property: Position & { regionCode: string }) => {
    const districtId = outlineAt?.(property.lat, property.lng);
    if (districtId) {
      const school = least(schoolsOf.get(districtId) ?? [], (each) => metresBetween(property, each));
      const distanceM = school ? metresBetween(property, school) : null;
      return { districtId, basis: 'outline' as const, schoolId: school?.id ?? null, distanceM };
    }
    for (const radiusM of SEARCH_RADII_M) {
      const inProvince = around(property, radiusM).filter(({ place }) =>
        place.regionCode?.startsWith(provinceCodeOf(property.regionCode)),
      );
      const { place, distanceM = null } = least(inProvince, (each) => each.distanceM) ?? {};
      if (place)
        return {
          districtId: place.districtId,
          basis: 'nearestSchool' as const,
          schoolId: place.id,
          distanceM,
        };
    }
    return undefined;
  };
}
