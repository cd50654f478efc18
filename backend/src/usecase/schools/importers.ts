import { outline } from '@apt/contract/geometry';
import { z } from 'zod';
import {
  choiceCell,
  codeCell,
  integerCell,
  latitudeCell,
  longitudeCell,
  nameCell,
  optional,
  percentCell,
  textCell,
} from '../../domain/cells';
import { Refusal } from '../../domain/refusal';
import {
  schoolDistrictOutlines,
  schoolMemberships,
  schoolResults,
  schools,
} from '../../repository/schema/schools';
import type { Importer } from '../imports/importer';
import { featureLayout } from '../imports/featureLayout';
import { keyedImporter } from '../imports/keyedImporter';
import { tableLayout } from '../imports/tableLayout';
import { loadRegionDirectory } from '../regions/regionDirectory';

const level = choiceCell({ elementary: ['초등학교'], middle: ['중학교'], high: ['고등학교'] });

const locations = tableLayout(
  z.object({ id: codeCell, name: textCell, level, address: textCell, lat: latitudeCell, lng: longitudeCell }),
  {
    id: ['학교ID'],
    name: ['학교명'],
    level: ['학교급구분'],
    address: ['소재지지번주소'],
    lat: ['위도'],
    lng: ['경도'],
  },
);

const memberships = tableLayout(
  z.object({ districtId: codeCell, schoolId: codeCell, schoolName: textCell, level, office: textCell }),
  {
    districtId: ['학구ID'],
    schoolId: ['학교ID'],
    schoolName: ['학교명'],
    level: ['학교급구분'],
    office: ['교육지원청명'],
  },
);

const outlines = featureLayout(
  z.object({ districtId: codeCell, name: optional(textCell), geometry: outline }),
);

const results = tableLayout(
  z.object({
    region: nameCell,
    school: nameCell,
    level,
    year: integerCell(1900, 2099),
    graduates: integerCell(),
    advancementRate: percentCell,
    measure: optional(textCell),
  }),
);

const resultsImporter: Importer = {
  kind: 'school-results',
  topic: 'schools',
  fit: results.fit,
  async load(source, run) {
    const directory = await loadRegionDirectory(run.services);
    const rows = await results.read(source, run, (row) => {
      const region = directory.fromAddress(row.region);
      if (!region) throw new Refusal('invalid', `region: "${row.region}" is not a known region`);
      return { ...row, region: region.fullName };
    });
    return (tx) => run.save(tx, { table: schoolResults, key: ['region', 'school', 'level', 'year'], rows });
  },
};

export const schoolImporters: Importer[] = [
  keyedImporter({ kind: 'school-locations', topic: 'schools' }, locations, { table: schools, key: ['id'] }),
  keyedImporter({ kind: 'school-districts', topic: 'schools' }, memberships, {
    table: schoolMemberships,
    key: ['districtId', 'schoolId'],
  }),
  keyedImporter({ kind: 'school-district-outlines', topic: 'schools' }, outlines, {
    table: schoolDistrictOutlines,
    key: ['districtId'],
  }),
  resultsImporter,
];
