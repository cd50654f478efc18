import type { PropertyType } from '@apt/contract/vocabulary';
import { descending } from 'd3-array';
import { districtCodeOf, type RegionNames } from '../regions/region';
import type { Cluster } from './clusters';
import { plainName } from './likeness';
import { compareDescriptions, ORIGINS, type Sighting } from './sighting';

/** A property as it is shown. */
export interface Profile {
  type: PropertyType;
  name: string;
  regionCode: string;
  districtCode: string;
  address: string;
  village: string | null;
  lot: string | null;
  roadAddress: string | null;
  masked: boolean;
  formerNames: string[];
  yearBuilt: number | null;
  households: number | null;
  lat: number | null;
  lng: number | null;
}

const TYPE_WORDS: Partial<Record<PropertyType, string>> = {
  land: '토지',
  commercial: '건물',
  office: '사무실',
  shop: '상가',
};

/** `역삼동 825-24 상가`, or for masked lots `설악면 토지 (답, 지번 비공개)`. */
function nameFromPlace({ type, masked, name, village, lot }: Sighting, dong: string): string {
  const place = [village ?? dong, lot, TYPE_WORDS[type]].filter(Boolean).join(' ');
  return masked ? `${place} (${name && `${name}, `}지번 비공개)` : place;
}

function inOrderOfTrust(cluster: Cluster): Sighting[] {
  const lostInMerge = ({ name, merge }: Sighting) =>
    merge ? !merge.kept : cluster.some((other) => other.merge?.kept === false && other.name === name);
  return cluster.toSorted(
    (a, b) =>
      Number(lostInMerge(a)) - Number(lostInMerge(b)) ||
      ORIGINS.indexOf(a.origin) - ORIGINS.indexOf(b.origin) ||
      descending(a.asOf, b.asOf) ||
      b.turn - a.turn ||
      // A directory lists a complex's rental wing as a smaller complex.
      (b.households ?? 0) - (a.households ?? 0) ||
      compareDescriptions(a, b),
  );
}

/** Today's name first. A list's name gives way once deals that bore it have taken another. */
function namesOf(trusted: Sighting[]): string[] {
  const named = trusted.filter(({ name, masked }) => name && !masked);
  const names = [...new Set(named.map(({ name }) => name))];
  if (names.length < 2) return names;
  const traded = named.filter(({ origin }) => origin === 'deals').map(({ name }) => name);
  const isOutdated = traded.map(plainName).indexOf(plainName(names[0]!)) > 0;
  return isOutdated ? [...new Set([traded[0]!, ...names])] : names;
}

/** Each fact comes from the most trusted sighting that has it. */
export function profileOf(cluster: Cluster, dongOf: (code: string) => RegionNames): Profile {
  const trusted = inOrderOfTrust(cluster);
  const knowing = (field: keyof Sighting) =>
    trusted.find((sighting) => sighting[field] !== null) ?? trusted[0]!;
  const site = knowing('lot');
  const { type, regionCode, village, lot, masked } = site;
  const dong = dongOf(regionCode);
  const [name = nameFromPlace(site, dong.name), ...formerNames] = namesOf(trusted);
  const { lat, lng } = knowing('lat');
  return {
    type,
    name,
    regionCode,
    districtCode: districtCodeOf(regionCode),
    address: [dong.fullName, village, lot].filter(Boolean).join(' '),
    village,
    lot,
    roadAddress: knowing('roadAddress').roadAddress,
    masked,
    formerNames: formerNames.sort(),
    yearBuilt: knowing('yearBuilt').yearBuilt,
    households: knowing('households').households,
    lat,
    lng,
  };
}
