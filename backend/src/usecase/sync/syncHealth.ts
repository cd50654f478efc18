import type { SyncHealth } from '@apt/contract/api/sync';
import { FIRST_DEAL_MONTH, koreanDate, monthOf } from '@apt/contract/dates';
import { DEAL_DATA_SETS, LOTTERY_DATA_SET } from '../../domain/sync/dataSets';
import { countWaitingMonths } from '../../repository/sync/months';
import { readSourceStates } from '../../repository/sync/sources';
import type { Services } from '../services';
import { chosenDistricts } from './chosenDistricts';

export async function readSyncHealth(services: Services): Promise<SyncHealth> {
  const { db, settings } = services;
  const districts = await chosenDistricts(services);
  const states = await readSourceStates(db);
  const to = monthOf(koreanDate(services.now()));
  const waiting = await countWaitingMonths(db, { districts, from: FIRST_DEAL_MONTH, to });
  return {
    hasKey: settings.MOLIT_SERVICE_KEY !== undefined,
    districtCount: districts.length,
    sources: [...DEAL_DATA_SETS, LOTTERY_DATA_SET].flatMap(({ id, title }) => {
      const state = states.get(id);
      if (!state) return [];
      return {
        title,
        status: state.status,
        problem: state.problem,
        waiting: waiting.get(id) ?? 0,
        lastRunAt: state.lastRunAt.toISOString(),
        lastSuccessAt: state.lastSuccessAt?.toISOString() ?? null,
      };
    }),
  };
}
