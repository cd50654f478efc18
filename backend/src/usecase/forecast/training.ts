import { groups, sum } from 'd3-array';
import { isPricedByArea } from '@apt/contract/sizes';
import type { DataTopic, PropertyType } from '@apt/contract/vocabulary';
import { observeDistrict } from '../../domain/forecast/observe';
import {
  pastOrigins,
  SALES_OBSERVED,
  trainOutlooks,
  type Outlook,
  type TrainedOutlooks,
} from '../../domain/forecast/outlook';
import { toDealRecords } from '../../domain/forecast/dealRecord';
import { describeSites, type Site } from '../../domain/forecast/sites';
import type { Db } from '../../infrastructure/database/database';
import { readMacro, readSiteFacts, readStations } from '../../repository/forecast/inputs';
import {
  readLastTraining,
  replaceOutlooks,
  saveLastTraining,
  type Training,
} from '../../repository/forecast/outlooks';
import { readIndex, readIndexesWithin } from '../../repository/market/indexes';
import { readDistrictDeals } from '../../repository/market/liveDeals';
import { readSaleMarkets, type SaleMarket } from '../../repository/market/scopes';
import { readPendingChanges } from '../../repository/system';
import type { Job } from '../capability';
import { inSlices } from '../market/inSlices';
import { inTurns } from '../market/inTurns';
import type { Services } from '../services';

const INPUT_TOPICS: DataTopic[] = ['complexes', 'deals', 'macro', 'places', 'schools'];
/** After a training, a server waits this many times as long before it starts another by itself. */
const REST_PER_TRAINING = 5;

export const isCurrent = async ({ versions }: Services, training: Training | undefined): Promise<boolean> =>
  training?.inputs === (await versions.of(INPUT_TOPICS));

export const loadSites = async (db: Db, type: PropertyType): Promise<Map<number, Site>> =>
  inSlices(describeSites(await readSiteFacts(db, type), await readStations(db)));

async function trainType(
  db: Db,
  type: PropertyType,
  markets: SaleMarket[],
  stopping?: AbortSignal,
): Promise<TrainedOutlooks> {
  const sites = await loadSites(db, type);
  const sample = SALES_OBSERVED.training / sum(markets, ({ dealCount }) => dealCount);

  const moments = await inTurns(markets, async (market) => {
    stopping?.throwIfAborted();
    const { districtCode, asOf } = market;
    const sale = {
      ...market,
      ...(await readIndexesWithin(db, { regionCode: districtCode, type, kind: 'sale' })),
    };
    const leaseIndex = await readIndex(db, { regionCode: districtCode, type, kind: 'lease' });
    const records = await inSlices(toDealRecords(await readDistrictDeals(db, districtCode, type)));
    const origins = [{ month: asOf }, ...pastOrigins(sale.districtIndex[0]?.month ?? asOf, asOf, sample)];
    return inSlices(observeDistrict({ districtCode, records, sites, sale, leaseIndex, asOf }, origins));
  });
  const present = moments.map(([first]) => first!);
  const past = moments.flatMap((ofDistrict) => ofDistrict.slice(1));
  return inSlices(trainOutlooks(past, present, await readMacro(db)));
}

/** Retrains every forecast and score, unless none of their data has changed. */
export function trainForecasts(services: Services, stopping?: AbortSignal): Promise<void> {
  const { db, versions, log } = services;
  return services.withLock('forecast', async () => {
    const began = performance.now();
    versions.recheck();
    const inputs = await versions.of(INPUT_TOPICS);
    if ((await readLastTraining(db))?.inputs === inputs) return;

    let outlooks: Outlook[] = [];
    const pastErrors: Training['pastErrors'] = {};
    const markets = (await readSaleMarkets(db)).filter(({ type }) => !isPricedByArea(type));
    for (const [type, ofType] of groups(markets, (market) => market.type)) {
      const trained = await trainType(db, type, ofType, stopping);
      outlooks = outlooks.concat(trained.outlooks);
      pastErrors[type] = trained.pastErrors;
    }
    await replaceOutlooks(db, outlooks);
    const tookMs = Math.round(performance.now() - began);
    await saveLastTraining(db, { inputs, endedAt: services.now(), tookMs, pastErrors });
    log.debug({ ms: tookMs, sizes: outlooks.length }, 'Trained the forecasts');
  });
}

/** Waits out a run of imports, and keeps a stream of small changes from filling the server with training. */
async function trainWhenSettled(services: Services, stopping: AbortSignal): Promise<void> {
  const last = await readLastTraining(services.db);
  const isResting =
    last && Math.abs(services.now().getTime() - last.endedAt.getTime()) < last.tookMs * REST_PER_TRAINING;
  if (isResting || (await readPendingChanges(services.db)).length > 0) return;
  if (!(await isCurrent(services, last))) await trainForecasts(services, stopping);
}

export const trainingJob: Job = {
  name: 'forecast',
  schedule: '*/10 * * * * *',
  atStart: true,
  run: trainWhenSettled,
};
