import { addDays, addMonths, koreanDate, monthOf } from '@apt/contract/dates';
import { groups, max } from 'd3-array';
import { kindsOf } from '../../domain/deals/book';
import type { DealDataSet } from '../../domain/sync/dataSets';
import {
  countWaitingMonths,
  queueMonths,
  readLastCoveredMonths,
  type MonthScope,
} from '../../repository/sync/months';
import { readSourceStates } from '../../repository/sync/sources';
import type { Services } from '../services';

/** Most late reports and cancellations come within three months, and nearly all within twelve. */
const MONTHS_READ_DAILY = 3;
export const MONTHS_READ_MONTHLY = 12;
const DAYS_FRESH_MONTHLY = 30;

export interface SyncPlan extends MonthScope {
  dataSets: DealDataSet[];
  /** The months were named, and are not just the recent ones. */
  isBackfill: boolean;
  /** Asked for by hand, so even what was read today is read again. */
  isAsked: boolean;
}

/** What waits on a data set that is out of order does not count, or one that was never applied for would count for ever. */
async function wasCutShort({ db }: Services, plan: SyncPlan): Promise<boolean> {
  const states = await readSourceStates(db);
  const waiting = await countWaitingMonths(db, plan);
  const working = plan.dataSets.filter(({ id }) => !/denied|failing/.test(states.get(id)?.status ?? ''));
  return (working.length > 0 ? working : plan.dataSets).some(({ id }) => waiting.has(id));
}

/** Queues what is due. A run that follows one that was cut short does not repeat what that one read. */
export async function planMonths(services: Services, plan: SyncPlan): Promise<void> {
  const { db } = services;
  const today = koreanDate(services.now());
  const aMonthAgo = addDays(today, 1 - DAYS_FRESH_MONTHLY);
  const firstOfLast = (months: number, last = monthOf(today)) => addMonths(last, 1 - months);
  const startsAfresh = plan.isAsked && !(await wasCutShort(services, plan));
  const unlessAfresh = (freshSince: string) => (startsAfresh ? 'infinity' : freshSince);
  const lastCovered = plan.isBackfill ? [] : await readLastCoveredMonths(db, plan.districts);

  for (const { id, market, trade, firstMonth } of plan.dataSets) {
    const queueFrom = (from: string, freshSince: string, districts = plan.districts) =>
      queueMonths(db, id, { districts, from: max([from, firstMonth])!, to: plan.to }, freshSince);
    if (plan.isBackfill) {
      await queueFrom(plan.from, unlessAfresh('-infinity'));
      continue;
    }
    await queueFrom(firstOfLast(MONTHS_READ_DAILY), unlessAfresh(today));
    await queueFrom(firstOfLast(MONTHS_READ_MONTHLY), aMonthAgo);

    // Deals that end before that would be followed by a hole.
    const behind = lastCovered.filter(
      ({ type, kind, month }) =>
        type === market && kind === kindsOf(trade)[0] && month < firstOfLast(MONTHS_READ_DAILY),
    );
    for (const [month, rows] of groups(behind, (row) => row.month)) {
      const districts = rows.map(({ districtCode }) => districtCode);
      await queueFrom(firstOfLast(MONTHS_READ_DAILY, month), aMonthAgo, districts);
    }
  }
}
