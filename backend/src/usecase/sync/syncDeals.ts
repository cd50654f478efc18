import type { ImportSummary } from '@apt/contract/api/imports';
import { koreanDate, toMonthNumber } from '@apt/contract/dates';
import { flatGroup, sort } from 'd3-array';
import { Ministry } from '../../infrastructure/portal/ministry';
import type { PortalClient } from '../../infrastructure/portal/portalClient';
import { readWaitingMonths, type DistrictMonth } from '../../repository/sync/months';
import { refreshFigures } from '../figures/refreshFigures';
import type { Services } from '../services';
import { DealReader } from './dealReader';
import { MONTHS_READ_MONTHLY, planMonths, type SyncPlan } from './planMonths';
import { recordOutcome, type SourceOutcome } from './sourceOutcome';

/** The last year of every data set comes first, so that a backfill never spends the allowance that today's deals need. */
export async function syncDeals(
  services: Services,
  client: PortalClient,
  plan: SyncPlan,
  onImported?: (summary: ImportSummary) => void,
): Promise<SourceOutcome[]> {
  await planMonths(services, plan);
  const thisMonth = toMonthNumber(koreanDate(services.now()));
  const yearsBack = ({ month }: DistrictMonth) =>
    Math.floor((thisMonth - toMonthNumber(month)) / MONTHS_READ_MONTHLY);

  const ministry = new Ministry(client);
  const work = [];
  for (const dataSet of plan.dataSets) {
    const waiting = sort(await readWaitingMonths(services.db, dataSet.id, plan), yearsBack);
    const groups = flatGroup(waiting, yearsBack, ({ districtCode }) => districtCode);
    if (groups.length > 0)
      work.push({ reader: new DealReader(services, ministry, dataSet, onImported), groups });
  }

  try {
    for (const isLastYear of [true, false]) {
      for (const { reader, groups } of work) {
        const due = groups.filter(([years]) => (years === 0) === isLastYear);
        if (due.length === 0) continue;
        await reader.read(due.map(([, , months]) => months));
        await recordOutcome(services, reader);
      }
      await refreshFigures(services);
    }
  } finally {
    await ministry.close();
  }
  return work.map(({ reader }) => reader);
}
