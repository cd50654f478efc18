import { flatGroup } from 'd3-array';
import { touches, type Change } from '../../domain/changes';
import { PRICED_KINDS } from '../../domain/market/deals';
import { computeDistrictFigures } from '../../domain/market/districtFigures';
import { chainProvinceIndex } from '../../domain/market/priceIndex';
import type { Db } from '../../infrastructure/database/database';
import { deleteFiguresOfLostProperties, replaceDistrictFigures } from '../../repository/market/figures';
import { readDistrictIndexes, replaceIndex } from '../../repository/market/indexes';
import { readDistrictDeals } from '../../repository/market/liveDeals';
import { readCoveredMonths, readMarketScopes, type MarketScope } from '../../repository/market/scopes';
import type { Services } from '../services';
import { inSlices } from './inSlices';
import { inTurns } from './inTurns';

const reaches = ({ districtCode, propertyType }: Change, scope: MarketScope): boolean =>
  (!districtCode || districtCode === scope.districtCode) && (!propertyType || propertyType === scope.type);

async function refreshDistrict(db: Db, scope: MarketScope): Promise<void> {
  const traded = await readDistrictDeals(db, scope.districtCode, scope.type);
  const covered = await readCoveredMonths(db, scope);
  const { markets, figures } = await inSlices(computeDistrictFigures(scope.type, traded, covered));
  await replaceDistrictFigures(db, scope, markets, figures);
}

/** Remakes the index and the sizes' figures of each district and type that changed, from all of its deals. */
export async function refreshMarket({ db }: Services, allChanges: Change[]): Promise<void> {
  const changes = allChanges.filter((change) => touches([change], 'deals'));
  if (changes.length === 0) return;
  const scopes = (await readMarketScopes(db)).filter((scope) =>
    changes.some((change) => reaches(change, scope)),
  );

  await inTurns(scopes, (scope) => refreshDistrict(db, scope));

  const provinces = flatGroup(
    scopes,
    ({ districtCode }) => districtCode.slice(0, 2),
    ({ type }) => type,
  );
  for (const [regionCode, type] of provinces) {
    for (const kind of PRICED_KINDS) {
      const key = { regionCode, type, kind };
      await replaceIndex(db, key, chainProvinceIndex(await readDistrictIndexes(db, key)));
    }
  }
  await deleteFiguresOfLostProperties(db);
}
