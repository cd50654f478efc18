import { sum } from 'd3-array';
import { scoreForecasts, type HorizonAccuracy } from '../../domain/forecast/backtest';
import { toDealRecords } from '../../domain/forecast/dealRecord';
import { observeDistrict, type DistrictMoment } from '../../domain/forecast/observe';
import { pastOrigins, replayMoments, SALES_OBSERVED } from '../../domain/forecast/outlook';
import type { PricedKind } from '../../domain/market/deals';
import { historiesOf } from '../../domain/market/districtFigures';
import { fitMarketIndex, historiesUpTo } from '../../domain/market/districtMarket';
import { readMacro } from '../../repository/forecast/inputs';
import { readDistrictDeals } from '../../repository/market/liveDeals';
import { readCoveredMonths } from '../../repository/market/scopes';
import { apartmentMarkets, type Progress } from '../market/backtestPrices';
import { inSlices } from '../market/inSlices';
import { inTurns } from '../market/inTurns';
import type { Services } from '../services';
import { loadSites } from './training';

/** Unlike training, this fits the indexes again at each origin, since later deals revise an index's past. */
export async function backtestForecasts(
  services: Services,
  monthOfYear?: number,
  onProgress?: Progress,
): Promise<HorizonAccuracy[]> {
  const { db } = services;
  const markets = await apartmentMarkets(services);
  const sites = await loadSites(db, 'apartment');
  const sample = SALES_OBSERVED.backtest / sum(markets, ({ dealCount }) => dealCount);

  let done = 0;
  const moments = await inTurns(markets, async (market) => {
    const { districtCode, type, asOf } = market;
    const traded = await readDistrictDeals(db, districtCode, type);
    const covered = await readCoveredMonths(db, market);
    const records = await inSlices(toDealRecords(traded));

    function indexKnownIn(month: number, kind: PricedKind) {
      const months = covered[kind].filter((earlier) => earlier <= month);
      if (months.length === 0) return undefined;
      return inSlices(fitMarketIndex(type, historiesUpTo(historiesOf(traded, kind), months.at(-1)!), months));
    }

    const ofDistrict: DistrictMoment[] = [];
    for (const origin of pastOrigins(covered.sale[0] ?? asOf, asOf, sample, monthOfYear)) {
      const sale = await indexKnownIn(origin.month, 'sale');
      const leaseIndex = (await indexKnownIn(origin.month, 'lease'))?.districtIndex ?? [];
      if (!sale) continue;
      ofDistrict.push(
        ...(await inSlices(
          observeDistrict({ districtCode, records, sites, sale, leaseIndex, asOf }, [origin]),
        )),
      );
    }
    onProgress?.(++done, markets.length);
    return ofDistrict;
  });
  const { trials } = await inSlices(replayMoments(moments.flat(), await readMacro(db)));
  return inSlices(scoreForecasts(trials));
}
