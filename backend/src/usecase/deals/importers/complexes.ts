import { max } from 'd3-array';
import { z } from 'zod';
import {
  dateCell,
  integerCell,
  latitudeCell,
  longitudeCell,
  nameCell,
  optional,
  propertyTypeCell,
  textCell,
} from '../../../domain/cells';
import { readRoadAddress } from '../../../domain/complexes/addresses';
import type { Description } from '../../../domain/complexes/sighting';
import type { Importer, Publish } from '../../imports/importer';
import type { ImportRun } from '../../imports/importRun';
import { tableLayout } from '../../imports/tableLayout';
import { loadRegionDirectory } from '../../regions/regionDirectory';
import { enterComplexes } from '../ledger/enterComplexes';
import { toDescription } from '../propertyFinder';

async function enterAndCount(run: ImportRun, descriptions: Description[]): Promise<Publish> {
  const { entered, publish } = await enterComplexes(run, descriptions);
  for (const { outcome } of entered.values()) run.tally[outcome]++;
  const repeats = entered.size - new Set([...entered.values()].map(({ propertyId }) => propertyId)).size;
  if (repeats > 0) run.tally.notes.push(`Rows that name the same complex as another row: ${repeats}`);
  return publish;
}

const householdsCell = optional(integerCell(0, 100_000)).transform((count) => count || null);

const ownLayout = tableLayout(
  z.object({
    type: propertyTypeCell.default('apartment'),
    region: textCell,
    lot: optional(nameCell),
    name: optional(nameCell),
    roadAddress: optional(textCell),
    aptSeq: optional(textCell),
    yearBuilt: optional(integerCell(1800, 2100)),
    households: householdsCell,
    lat: optional(latitudeCell),
    lng: optional(longitudeCell),
  }),
  { lat: ['latitude'], lng: ['longitude', 'lon'] },
);

export const complexesImporter: Importer = {
  kind: 'complexes',
  topic: 'complexes',
  fit: ownLayout.fit,
  async load(source, run) {
    const directory = await loadRegionDirectory(run.services);
    const descriptions = await ownLayout.read(source, run, (row) =>
      toDescription('list', row, directory.dongOrRefuse(row.region)),
    );
    return enterAndCount(run, descriptions);
  },
};

const seoulLayout = tableLayout(
  z.object({
    'k-아파트명': textCell,
    'k-단지분류(아파트,주상복합등등)': optional(textCell),
    '주소(시군구)': textCell,
    '주소(읍면동)': textCell,
    나머지주소: optional(textCell),
    kapt도로명주소: optional(textCell),
    'k-전체세대수': householdsCell,
    'k-사용검사일-사용승인일': optional(dateCell),
    'k-수정일자': optional(dateCell),
    // A complex is worth having without a pin.
    좌표X: optional(longitudeCell).catch(null),
    좌표Y: optional(latitudeCell).catch(null),
  }),
);

/** The rest of the address is free text, in which most offices wrote the lot. */
const lotIn = (text: string | null): string | undefined =>
  /(?:^|[동가]\s*)(\d+(?:-\d+)?)(?:번지|\s|$)/.exec(text ?? '')?.[1];

/** 서울시 공동주택 아파트 정보, of Seoul's open data portal. */
export const seoulComplexesImporter: Importer = {
  kind: 'seoul-complexes',
  topic: 'complexes',
  fit: seoulLayout.fit,
  async load(source, run) {
    const directory = await loadRegionDirectory(run.services);
    const rows = await seoulLayout.read(source, run, (row) => {
      const written = `서울특별시 ${row['주소(시군구)']} ${row['주소(읍면동)']}`;
      // A few offices wrote their administrative dong, such as 개봉3동.
      const region =
        directory.fromAddress(written)?.level === 'dong' ? written : written.replace(/\d+동$/, '동');
      const complex = {
        type: row['k-단지분류(아파트,주상복합등등)']?.includes('연립')
          ? ('villa' as const)
          : ('apartment' as const),
        region,
        name: row['k-아파트명'],
        lot: lotIn(row.나머지주소),
        roadAddress: readRoadAddress(row.kapt도로명주소),
        yearBuilt: Number(row['k-사용검사일-사용승인일']?.slice(0, 4)) || null,
        households: row['k-전체세대수'],
        ...(row.좌표X && row.좌표Y && { lat: row.좌표Y, lng: row.좌표X }),
      };
      return {
        editedOn: row['k-수정일자'],
        description: toDescription('directory', complex, directory.dongOrRefuse(region)),
      };
    });
    run.asOf ??= max(rows, ({ editedOn }) => editedOn ?? undefined) ?? null;
    return enterAndCount(
      run,
      rows.map(({ description }) => description),
    );
  },
};
