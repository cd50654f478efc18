import { DISTRICT_LEVELS } from '@apt/contract/api/schools';
import { index } from 'd3-array';
import { touches, type Change } from '../../domain/changes';
import { districtFinder } from '../../domain/schools/assignment';
import { buildDistricts } from '../../domain/schools/districts';
import { readPlacedProperties, replaceAssignments } from '../../repository/schools/assignments';
import {
  readDistricts,
  readMembers,
  readOutlines,
  readResults,
  replaceDistricts,
} from '../../repository/schools/districts';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';

async function rebuildDistricts(services: Services): Promise<void> {
  const { db } = services;
  const districts = buildDistricts({
    members: await readMembers(db),
    results: await readResults(db),
    names: new Map((await readOutlines(db)).map(({ districtId, name }) => [districtId, name])),
    directory: await loadRegionDirectory(services),
  });
  await replaceDistricts(db, districts);
}

async function assignProperties({ db }: Services, area?: string[]): Promise<void> {
  const districts = index(await readDistricts(db), ({ id }) => id);
  const outlines = (await readOutlines(db)).map(({ districtId, geometry }) => ({
    code: districtId,
    geometry,
  }));
  const schools = (await readMembers(db)).flatMap(({ id, districtId, lat, lng }) =>
    lat && lng
      ? [{ id, districtId, lat, lng, regionCode: districts.get(districtId)?.regionCode ?? null }]
      : [],
  );
  const properties = districts.size > 0 ? await readPlacedProperties(db, area) : [];

  const assignments = DISTRICT_LEVELS.flatMap((level) => {
    const isOfLevel = (id: string) => districts.get(id)?.level === level;
    const districtOf = districtFinder(
      schools.filter(({ districtId }) => isOfLevel(districtId)),
      outlines.filter(({ code }) => isOfLevel(code)),
    );
    return properties.flatMap((property) => {
      const district = districtOf(property);
      return district ? [{ propertyId: property.id, level, ...district }] : [];
    });
  });
  await replaceAssignments(db, area, assignments);
}

export async function refreshSchools(services: Services, changes: Change[]): Promise<void> {
  if (touches(changes, 'schools', 'regions')) await rebuildDistricts(services);
  const touched = changes
    .filter((change) =>
      touches([change], 'schools', 'regions', 'complexes', 'deals', 'development', 'registers', 'auctions'),
    )
    .map(({ districtCode }) => districtCode);
  if (touched.length === 0) return;
  const isBounded = touched.every((code) => typeof code === 'string');
  await assignProperties(services, isBounded ? [...new Set(touched)] : undefined);
}
