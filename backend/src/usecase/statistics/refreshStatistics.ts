import { DEAL_KINDS, type PropertyType } from '@apt/contract/vocabulary';
import { flatGroup, sum } from 'd3-array';
import { touches, type Change } from '../../domain/changes';
import { provinceCodeOf } from '../../domain/regions/region';
import { tallyDistrict } from '../../domain/statistics/districtTally';
import { tallyProvince } from '../../domain/statistics/provinceTally';
import type { Tally } from '../../domain/statistics/tally';
import type { Db } from '../../infrastructure/database/database';
import { readDistrictDeals } from '../../repository/market/liveDeals';
import { readCoveredMonths, readPropertyDistricts } from '../../repository/statistics/sources';
import {
  readDistrictTallies,
  readTalliedDistricts,
  replaceTallies,
  type TallyRow,
} from '../../repository/statistics/tallies';
import { inSlices } from '../market/inSlices';
import type { Services } from '../services';

const toRow = (regionCode: string, type: PropertyType, tally: Tally): TallyRow => ({
  regionCode,
  type,
  tally,
  dealCount: sum(DEAL_KINDS, (kind) => sum(tally.sums[`${kind}.volume`])),
});

async function refreshDistrict(db: Db, code: string, type: PropertyType): Promise<void> {
  const tallied = await inSlices(
    tallyDistrict(await readDistrictDeals(db, code, type), await readCoveredMonths(db, code, type)),
  );
  const rows = tallied && [
    toRow(code, type, tallied.district),
    ...[...tallied.dongs].map(([dongCode, tally]) => toRow(dongCode, type, tally)),
  ];
  await replaceTallies(db, code, type, rows ?? []);
}

async function refreshProvince(db: Db, code: string, type: PropertyType): Promise<void> {
  const districts = await readDistrictTallies(db, code, type);
  await replaceTallies(
    db,
    code,
    type,
    districts.length > 0 ? [toRow(code, type, tallyProvince(districts))] : [],
  );
}

/** Sums the touched districts again from their deals, and their provinces from those sums. */
export async function refreshStatistics({ db }: Services, allChanges: Change[]): Promise<void> {
  const changes = allChanges.filter((change) => touches([change], 'deals'));
  if (changes.length === 0) return;
  // A district that has lost its last property still has a tally to clear.
  const touched = [...(await readPropertyDistricts(db)), ...(await readTalliedDistricts(db))].filter(
    ({ districtCode, type }) =>
      changes.some(
        (change) =>
          (change.districtCode ?? districtCode) === districtCode && (change.propertyType ?? type) === type,
      ),
  );
  const provinces = flatGroup(
    touched,
    ({ districtCode }) => provinceCodeOf(districtCode),
    ({ type }) => type,
  );
  for (const [provinceCode, type, members] of provinces) {
    for (const code of new Set(members.map(({ districtCode }) => districtCode)))
      await refreshDistrict(db, code, type);
    await refreshProvince(db, provinceCode, type);
  }
}
