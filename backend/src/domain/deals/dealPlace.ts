import { readLot, readRoadAddress } from '../complexes/addresses';
import { UNDESCRIBED, type Description } from '../complexes/sighting';
import { refusedFile } from '../refusal';
import type { RegionDirectory } from '../regions/directory';
import type { Market } from './book';
import type { CellReaders } from './dealCells';
import { commercialTypeOf, type DealField } from './layouts';

/** The fields that `describePlace` reads. */
export const PLACE_FIELDS = [
  'address',
  'districtCode',
  'dongName',
  'jibun',
  'bonbun',
  'bubun',
  'roadNm',
  'roadNmBonbun',
  'roadNmBubun',
  'aptNm',
  'offiNm',
  'mhouseNm',
  'aptSeq',
  'buildYear',
  'buildingType',
  'buildingUse',
  'jimok',
] as const satisfies DealField[];

type PlaceReaders = Pick<CellReaders, (typeof PLACE_FIELDS)[number]>;

/** The property that a row of deals names. */
export function describePlace(
  cells: string[],
  read: PlaceReaders,
  market: Market,
  directory: RegionDirectory,
): Description {
  const districtCode = read.districtCode(cells);
  const { region, village } = districtCode
    ? directory.dongOrRefuse(read.dongName(cells) ?? '', districtCode)
    : directory.dongOrRefuse(`${read.address(cells) ?? ''} ${read.dongName(cells) ?? ''}`);
  const use = read.buildingUse(cells) ?? read.jimok(cells);
  const type = market === 'commercial' ? commercialTypeOf(read.buildingType(cells), use) : market;
  const place: Description = { origin: 'deals', type, regionCode: region.code, ...UNDESCRIBED };

  const name = read.aptNm(cells) ?? read.offiNm(cells) ?? read.mhouseNm(cells) ?? '';
  const numbered = (main: string | null, branch: string | null) => main && `${main}-${branch ?? 0}`;
  const written = readLot(read.jibun(cells)) ?? readLot(numbered(read.bonbun(cells), read.bubun(cells)));
  const lot = written?.includes('*') ? null : written;
  if (!name && !lot) {
    if (market !== 'land' && market !== 'commercial') throw refusedFile('has neither a name nor a lot');
    return { ...place, name: use ?? '', masked: true };
  }

  const road = `${read.roadNm(cells)} ${numbered(read.roadNmBonbun(cells), read.roadNmBubun(cells))}`;
  return {
    ...place,
    name,
    village,
    lot,
    yearBuilt: read.buildYear(cells),
    roadAddress: readRoadAddress(road),
    aptSeq: read.aptSeq(cells),
  };
}
