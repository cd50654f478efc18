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

/** The property that a row of deals names. */
export function describePlace(
  cells: string[],
  read: CellReaders,
  market: Market,
  directory: RegionDirectory,
): Description {
  const text = (field: (typeof PLACE_FIELDS)[number]) => read.text(cells, field);
  const districtCode = text('districtCode');
  const { region, village } = districtCode
    ? directory.dongOrRefuse(text('dongName') ?? '', districtCode)
    : directory.dongOrRefuse(`${text('address') ?? ''} ${text('dongName') ?? ''}`);
  const use = text('buildingUse') ?? text('jimok');
  const type = market === 'commercial' ? commercialTypeOf(text('buildingType'), use) : market;
  const place: Description = { origin: 'deals', type, regionCode: region.code, ...UNDESCRIBED };

  const name = text('aptNm') ?? text('offiNm') ?? text('mhouseNm') ?? '';
  const numbered = (main: string | null, branch: string | null) => main && `${main}-${branch ?? 0}`;
  const written = readLot(text('jibun')) ?? readLot(numbered(text('bonbun'), text('bubun')));
  const lot = written?.includes('*') ? null : written;
  if (!name && !lot) {
    if (market !== 'land' && market !== 'commercial') throw refusedFile('has neither a name nor a lot');
    return { ...place, name: use ?? '', masked: true };
  }

  const road = `${text('roadNm')} ${numbered(text('roadNmBonbun'), text('roadNmBubun'))}`;
  return {
    ...place,
    name,
    village,
    lot,
    yearBuilt: read.buildYear(cells),
    roadAddress: readRoadAddress(road),
    aptSeq: text('aptSeq'),
  };
}
