import type { RegionLevel } from '@apt/contract/vocabulary';

export interface Region {
  /** 2, 5 or 10 digits. */
  code: string;
  level: RegionLevel;
  name: string;
  fullName: string;
  nameEn: string | null;
  lat: number | null;
  lng: number | null;
  /** Nothing is filed under it: it was abolished or renumbered, or is a city that its wards stand for. */
  retired: boolean;
}

export type RegionNames = Pick<Region, 'name' | 'fullName'>;

export const provinceCodeOf = (code: string): string => code.slice(0, 2);
export const districtCodeOf = (code: string): string => code.slice(0, 5);

export function levelOf(code: string): RegionLevel {
  if (code.length === 2) return 'province';
  return code.length === 5 ? 'district' : 'dong';
}

/** Empty for a province. */
export const parentCodeOf = (code: string): string =>
  code.slice(0, { province: 0, district: 2, dong: 5 }[levelOf(code)]);

/** Official codes are padded with zeros, and a village (리) has digits of its own after those of its 읍 or 면. */
export function toRegionCode(official: string): string {
  const digits = official.padEnd(10, '0');
  if (digits.endsWith('00000000')) return provinceCodeOf(digits);
  return digits.endsWith('00000') ? districtCodeOf(digits) : `${digits.slice(0, 8)}00`;
}
