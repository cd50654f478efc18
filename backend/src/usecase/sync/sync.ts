import type { ImportSummary } from '@apt/contract/api/imports';
import type { SyncReport, SyncRequest } from '@apt/contract/api/sync';
import { FIRST_DEAL_MONTH, koreanDate, monthOf } from '@apt/contract/dates';
import { Refusal } from '../../domain/refusal';
import { DEAL_DATA_SETS, LOTTERY_DATA_SET } from '../../domain/sync/dataSets';
import { PortalClient } from '../../infrastructure/portal/portalClient';
import { portalOf } from '../../infrastructure/portal/portalSettings';
import { countWaitingMonths } from '../../repository/sync/months';
import { readSourceStates } from '../../repository/sync/sources';
import type { Services } from '../services';
import { chosenDistricts } from './chosenDistricts';
import type { SyncPlan } from './planMonths';
import { stateOf } from './sourceOutcome';
import { syncDeals } from './syncDeals';
import { syncOfferings } from './syncOfferings';

const SYNC_LOCK = 'sync';
const SEOUL = '11';

const refuse = (message: string): never => {
  throw new Refusal('invalid', message);
};

async function planOf(services: Services, request: SyncRequest, isAsked: boolean): Promise<SyncPlan> {
  const thisMonth = monthOf(koreanDate(services.now()));
  const { from = FIRST_DEAL_MONTH, to = thisMonth, types, regions } = request;
  if (request.to && !request.from) refuse('A range needs its first month: give --from as well as --to.');
  if (from < FIRST_DEAL_MONTH || from > to || to > thisMonth)
    refuse(`A range must run forwards, within ${FIRST_DEAL_MONTH} to ${thisMonth}.`);
  return {
    districts: await chosenDistricts(services, regions),
    dataSets: DEAL_DATA_SETS.filter(({ market }) => !types || types.some((type) => type === market)),
    from,
    to,
    isBackfill: request.from !== undefined,
    isAsked,
  };
}

/** The sync that an operator asks for. */
export async function syncNow(
  services: Services,
  request: SyncRequest,
  stopping: AbortSignal,
  onImported?: (summary: ImportSummary) => void,
): Promise<SyncReport> {
  const portal =
    request.credentials ??
    portalOf(services.settings) ??
    refuse('Set MOLIT_SERVICE_KEY to your data.go.kr key. See docs/sync.md.');
  const plan = await planOf(services, request, true);
  const notes: string[] = [];
  if (plan.districts.length === 0 && plan.dataSets.length > 0) {
    plan.districts = await chosenDistricts(services, [SEOUL]);
    notes.push('No region is chosen and none has deals, so Seoul was read. Choose with SYNC_REGIONS.');
  }
  const wantsOfferings = request.types?.includes('lottery') ?? !plan.isBackfill;
  if (wantsOfferings && !portal.lotteryUrl)
    notes.push("청약홈 was left out: with a MOLIT_BASE_URL of one's own, set APPLYHOME_BASE_URL too.");

  return services.withLock(SYNC_LOCK, async () => {
    const client = new PortalClient(portal, stopping);
    const outcomes = await syncDeals(services, client, plan, onImported);
    if (wantsOfferings && portal.lotteryUrl)
      outcomes.push(await syncOfferings(services, client, portal.lotteryUrl));
    const waiting = await countWaitingMonths(services.db, plan);
    const sources = outcomes.map((outcome) => ({
      title: outcome.dataSet.title,
      ...stateOf(outcome),
      waiting: waiting.get(outcome.dataSet.id) ?? 0,
      imports: outcome.imports,
    }));
    return { notes, sources };
  });
}

/** Reads only what is due. It waits for a region, so that a key alone does not replace the demo with a few months of deals. */
export async function syncWhatIsDue(services: Services, stopping: AbortSignal): Promise<void> {
  const portal = portalOf(services.settings);
  if (!portal) return;
  const plan = await planOf(services, {}, false);
  if (plan.districts.length === 0)
    return services.log.warn('The sync has no region. Set SYNC_REGIONS, import deals, or run `npm run sync`');

  await services.withLock(SYNC_LOCK, async () => {
    const client = new PortalClient(portal, stopping);
    const outcomes = await syncDeals(services, client, plan);
    const last = (await readSourceStates(services.db)).get(LOTTERY_DATA_SET.id);
    const isDoneToday = last?.status === 'ok' && koreanDate(last.lastRunAt) === koreanDate(services.now());
    if (portal.lotteryUrl && !isDoneToday)
      outcomes.push(await syncOfferings(services, client, portal.lotteryUrl));
    for (const { dataSet, fault } of outcomes)
      if (fault) services.log.warn({ dataSet: dataSet.title }, `Sync: ${fault.message}`);
  });
}
