import type { DistrictLevel, SchoolLevel } from '@apt/contract/api/schools';
import { group, groupSort, mean } from 'd3-array';
import type { RegionDirectory } from '../regions/directory';
import { districtCodeOf, provinceCodeOf } from '../regions/region';
import { rankDistricts, type Result } from './ranking';

/** A school of a district. It has a place once the file of locations has it. */
export interface Member {
  districtId: string;
  level: DistrictLevel;
  office: string;
  id: string;
  name: string;
  address: string | null;
  lat: number | null;
  lng: number | null;
}

interface Sources {
  members: Member[];
  results: (Result & { region: string; school: string; level: SchoolLevel })[];
  /** From the outlines, by district. */
  names: Map<string, string | null>;
  directory: RegionDirectory;
}

const DONGS_IN_A_NAME = 2;

const commonestFirst = (values: string[]): string[] =>
  groupSort(
    values,
    (same) => -same.length,
    (value) => value,
  );

const schoolKey = (level: SchoolLevel, name: string): string => level + name.replace(/[^\p{L}\d]/gu, '');

/** `강남구 대치동·개포동 (강남서초)`: where its schools are, and its education office. */
function nameAfterArea(
  { level, office }: Member,
  schoolRegions: string[],
  directory: RegionDirectory,
): string {
  const namesOf = (codes: string[]) => commonestFirst(codes).map((code) => directory.byCode(code)?.name);
  // A high-school district spans whole 시군구, so its dongs would mislead.
  const dongs = level === 'middle' ? namesOf(schoolRegions.filter((code) => code.length === 10)) : [];
  const shortOffice = office.replace(
    /^.+?(특별시|광역시|특별자치[시도]|[남북]도|경기도|강원도)(?!교육청)|교육지원청$/g,
    '',
  );
  return [
    namesOf(schoolRegions.map(districtCodeOf)).join('·'),
    dongs.slice(0, DONGS_IN_A_NAME).join('·'),
    `(${shortOffice.trim()})`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Districts as the app shows them: named, placed, and ranked within their level and province. */
export function buildDistricts({ members, results, names, directory }: Sources) {
  const codeOf = (address: string | null) => (address ? directory.fromAddress(address)?.code : undefined);
  const resultsByName = group(
    results.map((result) => ({ ...result, regionCode: codeOf(result.region) })),
    ({ level, school }) => schoolKey(level, school),
  );

  const districts = [...group(members, ({ districtId }) => districtId)].map(([id, ofDistrict]) => {
    const { level, office } = ofDistrict[0]!;
    const schoolRegions = ofDistrict.flatMap(({ address }) => codeOf(address) ?? []);
    const regionCodes = commonestFirst(schoolRegions.map(districtCodeOf));
    const [regionCode = null] = regionCodes;

    function resultsOf({ name, address }: Member): Result[] {
      const own = codeOf(address);
      const places = own ? [own] : schoolRegions;
      return (resultsByName.get(schoolKey(level, name)) ?? []).filter(
        ({ regionCode: code }) => code && places.some((place) => place.startsWith(code)),
      );
    }

    return {
      id,
      level,
      name:
        names.get(id) ??
        (regionCode ? nameAfterArea(ofDistrict[0]!, schoolRegions, directory) : `${office} ${id}`),
      regionCode,
      regionCodes,
      province: (regionCode && directory.byCode(provinceCodeOf(regionCode))?.name) ?? null,
      lat: mean(ofDistrict, ({ lat }) => lat) ?? null,
      lng: mean(ofDistrict, ({ lng }) => lng) ?? null,
      schools: ofDistrict.map((member) => ({ id: member.id, name: member.name, results: resultsOf(member) })),
    };
  });

  return [...group(districts, ({ level, province }) => `${level} ${province}`).values()].flatMap(
    rankDistricts,
  );
}
