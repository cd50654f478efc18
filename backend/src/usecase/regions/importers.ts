import { outline } from '@apt/contract/geometry';
import { groupDigits } from '@apt/contract/money';
import { z } from 'zod';
import { textCell } from '../../domain/cells';
import { refusedFile } from '../../domain/refusal';
import { regionsOfCodeTable } from '../../domain/regions/codeTable';
import { centreOf } from '../../domain/regions/outlines';
import { REFORMED_NAMES } from '../../domain/regions/reforms';
import { toRegionCode } from '../../domain/regions/region';
import { upsertRecords } from '../../repository/imports/keyedRecords';
import { regionOutlines, regions } from '../../repository/schema/regions';
import { featureLayout } from '../imports/featureLayout';
import type { Importer } from '../imports/importer';
import { tableLayout } from '../imports/tableLayout';
import { keepFiledRegions, refileProperties } from './refileProperties';
import { loadRegionDirectory } from './regionDirectory';

const codeTable = tableLayout(
  z.object({
    법정동코드: textCell.regex(/^\d{10}$/, 'must have 10 digits'),
    법정동명: textCell,
    폐지여부: z.enum(['존재', '폐지'], 'must be 존재 or 폐지'),
  }),
);

export const regionCodesImporter: Importer = {
  kind: 'region-codes',
  topic: 'regions',
  fit: codeTable.fit,
  async load(source, run) {
    const listed = await codeTable.read(source, run, (row) => ({
      code: row.법정동코드,
      fullName: row.법정동명,
      abolished: row.폐지여부 === '폐지',
    }));
    const rows = regionsOfCodeTable(listed);
    const villages = listed.length - rows.length;
    if (villages > 0)
      run.tally.notes.push(`${groupDigits(villages)} villages (리) count as part of their 읍 or 면.`);
    run.tally.unchanged += villages;
    const refile = await refileProperties(run.services, rows);
    return async (tx) => [
      ...(await run.save(tx, { table: regions, key: ['code'], rows })),
      ...(await refile(tx)),
    ];
  },
  undo: ({ db }) => keepFiledRegions(db),
};

const outlineFeatures = featureLayout(
  z.object({
    code: textCell.regex(/^(\d{2}|\d{5}|\d{8}|\d{10})$/, 'must have 2, 5, 8 or 10 digits'),
    name: textCell.optional(),
    geometry: outline,
  }),
);

export const regionOutlinesImporter: Importer = {
  kind: 'region-outlines',
  topic: 'regions',
  fit: outlineFeatures.fit,
  async load(source, run) {
    const directory = await loadRegionDirectory(run.services);
    const features = await outlineFeatures.read(source, run, ({ code, geometry }) => {
      const [region, ...others] = directory.successors(code);
      if (!region) throw refusedFile(`code: ${code} is not a known region. Import the code table first`);
      const redrawn =
        region.code !== toRegionCode(code) && (others.length > 0 || region.code in REFORMED_NAMES);
      return { region, geometry, redrawn };
    });
    const current = features.filter(({ redrawn }) => !redrawn);
    const outdated = features.length - current.length;
    if (outdated > 0)
      run.tally.notes.push(`${outdated} outlines of regions since merged or split were left out.`);
    run.tally.unchanged += outdated;

    const centred = current.map(({ region, geometry }) => ({ ...region, ...centreOf(geometry) }));
    const rows = current.map(({ region, geometry }) => ({ code: region.code, geometry }));
    return async (tx) => {
      await upsertRecords(tx, run.id, { table: regions, key: ['code'], rows: centred });
      return run.save(tx, { table: regionOutlines, key: ['code'], rows });
    };
  },
};
