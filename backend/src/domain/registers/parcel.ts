import type { Register } from '@apt/contract/api/registers';
import type { PropertyType } from '@apt/contract/vocabulary';
import { readLot } from '../complexes/addresses';
import { refusedFile } from '../refusal';
import type { RegionDirectory } from '../regions/directory';

/** A parcel number (PNU): the dong's ten digits, 1 or for a hill lot 2, and four digits for each part of the lot. */
export const PARCEL_ID = /^(\d{10})([12])(\d{4})(\d{4})$/;

export interface ParcelCells {
  parcelId: string | null;
  region: string | null;
  dong: string | null;
  lot: string | null;
}

/** A parcel is named by its number or its address. One in a village needs both, as villages are not regions. */
export function readParcel(cells: ParcelCells, directory: RegionDirectory) {
  const [, code, ground, ...parts] = PARCEL_ID.exec(cells.parcelId ?? '') ?? [];
  const written = [cells.region, cells.dong].filter(Boolean).join(' ');
  const address = directory.dongOrRefuse(written || (code ? (directory.byCode(code)?.fullName ?? code) : ''));
  const { region, village, rest } = address;
  if (/[읍면]$/.test(region.name) && !(village && code))
    throw refusedFile('is in an 읍 or 면, so it needs both a parcelId and an address with its 리');

  const lotText = code ? `${ground === '2' ? '산' : ''}${parts.join('-')}` : (cells.lot ?? rest);
  const [lot, hill, main = '', branch = ''] =
    /^(산)?(\d{1,4})(?:-(\d{1,4}))?$/.exec(readLot(lotText) ?? '') ?? [];
  if (!lot) throw refusedFile(`lot: "${lotText}" is not a whole lot number such as 316-2`);
  const parcelId =
    cells.parcelId ?? region.code + (hill ? 2 : 1) + main.padStart(4, '0') + branch.padStart(4, '0');
  return { address, parcel: { parcelId, regionCode: region.code, village, lot } };
}

const TALLEST_VILLA = 7;

/** The type under which a building's deals are reported. A house has no type of its own, and counts as a villa. */
export function typeOfBuilding({
  name = '',
  mainUse = '',
  registerKind = '',
  floorsAbove,
}: Register['fields']): PropertyType {
  const isDivided = /표제부|집합/.test(registerKind);
  const hasHomes = /주택|다세대|다가구|연립/.test(mainUse);
  const hasBusiness = /근린|근생|업무|판매|점포/.test(mainUse);
  if (mainUse.includes('오피스텔')) return 'officetel';
  if (mainUse.includes('아파트')) return 'apartment';
  if (hasHomes && isDivided && (name.includes('아파트') || Number(floorsAbove) > TALLEST_VILLA))
    return 'apartment';
  if (hasHomes && (isDivided || !hasBusiness)) return 'villa';
  if (!isDivided || registerKind.includes('총괄')) return 'commercial';
  return mainUse.includes('업무') ? 'office' : 'shop';
}
