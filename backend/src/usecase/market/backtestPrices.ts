import { max, range } from 'd3-array';
import { scorePrices, tryMonth, type PriceAccuracy } from '../../domain/market/backtest';
import { historiesOf, knownMonths } from '../../domain/market/districtFigures';
import { Refusal } from '../../domain/refusal';
import { readDistrictDeals } from '../../repository/market/liveDeals';
import { readCoveredMonths, readSaleMarkets, type SaleMarket } from '../../repository/market/scopes';
import type { Services } from '../services';
import { inSlices } from './inSlices';
import { inTurns } from './inTurns';

export type Progress = (done: number, total: number) => void;

export async function apartmentMarkets({ db }: Services): Promise<SaleMarket[]> {
  const markets = (await readSaleMarkets(db)).filter(({ type }) => type === 'apartment');
  if (markets.length === 0) {
    throw new Refusal(
      'conflict',
      'The real database has no apartment sales. Load some with: npm run import -- PATH',
    );
  }
  return markets;
}

/** Months are numbers. Left out, they are the last twelve that are covered. */
export async function backtestPrices(
  services: Services,
  window: { from?: number; to?: number },
  onProgress?: Progress,
): Promise<PriceAccuracy & { from: number; to: number }> {
  const markets = await apartmentMarkets(services);
  const to = Math.min(
    window.to ?? Infinity,
    max(markets, ({ asOf }) => asOf)!,
  );
  const from = window.from ?? to - 11;
  if (from > to) throw new Refusal('invalid', '--from is later than --to or than the last covered month');

  let done = 0;
  const trials = await inTurns(markets, async (market) => {
    const sales = historiesOf(await readDistrictDeals(services.db, market.districtCode, market.type), 'sale');
    const covered = knownMonths((await readCoveredMonths(services.db, market)).sale, sales);
    const ofDistrict = [];
    for (const month of range(from, to + 1).filter((month) => covered.includes(month))) {
      ofDistrict.push(await inSlices(tryMonth(market.type, sales, covered, month)));
    }
    onProgress?.(++done, markets.length);
    return ofDistrict;
  });
  return { ...scorePrices(trials.flat()), from, to };
}
