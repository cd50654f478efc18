import { regionCode } from '@apt/contract/fields';
import { Refusal } from '../refusal';
import type { RegionDirectory } from '../regions/directory';
import { districtCodeOf, levelOf, provinceCodeOf, toRegionCode, type Region } from '../regions/region';

function districtsOf(directory: RegionDirectory, region: string): Region[] {
  if (!regionCode.safeParse(region).success) {
    const [province, ...district] = region.normalize('NFC').split(/\s+/);
    return province ? directory.districtsWithin(province, district.join('')) : [];
  }
  const code = districtCodeOf(toRegionCode(region));
  if (levelOf(code) === 'province') return districtsOf(directory, directory.namesOf(code).name);
  const successors = directory.successors(code);
  if (successors.length > 0 || !code.endsWith('0')) return successors;
  // A city answers only under its wards, which share its first four digits and carry its name.
  return directory
    .children(provinceCodeOf(code))
    .filter((ward) => ward.code.startsWith(code.slice(0, 4)) && ward.name.includes(' '));
}

/** Today's district codes for regions of any year. The ministry answers any other code with success and no rows. */
export function namedDistricts(directory: RegionDirectory, regions: string[]): string[] {
  const codes = regions.flatMap((region) => {
    const districts = districtsOf(directory, region);
    if (districts.length > 0) return districts.map(({ code }) => code);
    throw new Refusal(
      'invalid',
      `"${region}" is not a known region. Name one as 11, 11680, 서울 or "서울 강남구".`,
    );
  });
  return [...new Set(codes)].sort();
}
