import type { ImportSummary } from '@apt/contract/api/imports';
import { koreanDate, toMonthNumber } from '@apt/contract/dates';
import { Semaphore } from 'async-mutex';
import { extent, sum } from 'd3-array';
import type { ReplyItem } from '../../domain/deals/ministryReply';
import { Refusal } from '../../domain/refusal';
import type { DealDataSet } from '../../domain/sync/dataSets';
import { SyncFault } from '../../domain/sync/faults';
import type { Ministry } from '../../infrastructure/portal/ministry';
import { readStatements } from '../../repository/deals/statements';
import { dequeueMonths, type DistrictMonth } from '../../repository/sync/months';
import { importAnswers, type MinistryAnswer } from '../deals/importAnswers';
import type { Services } from '../services';
import type { SourceOutcome } from './sourceOutcome';

const CALLS_AT_ONCE = 6;
const FAILED_MONTHS_BEFORE_GIVING_UP = 50;

/** They bound memory, and what has to be fetched again after a crash. */
const PER_IMPORT = { rows: 30_000, months: 1000 };

const isOfAnotherMonth = ({ dealYear, dealMonth }: ReplyItem, month: string): boolean =>
  Math.abs(Number(dealYear || NaN) * 12 + Number(dealMonth || NaN) - 1 - toMonthNumber(month)) > 0;

/** Reads one data set in one run. A month that fails stays in the queue, and harms no other. */
export class DealReader implements SourceOutcome {
  readonly imports: ImportSummary[] = [];
  private readonly slots = new Semaphore(1);
  private service = 0;
  private hasSucceeded = false;
  private failedInARow = 0;
  private answers: MinistryAnswer[] = [];
  private stoppedBy?: SyncFault;
  private failure?: SyncFault;
  private doubt?: SyncFault;

  constructor(
    private readonly services: Services,
    private readonly ministry: Ministry,
    readonly dataSet: DealDataSet,
    private readonly onImported?: (summary: ImportSummary) => void,
  ) {}

  get fault(): SyncFault | undefined {
    return this.stoppedBy ?? this.failure ?? this.doubt;
  }

  /** Each group holds months of one district. */
  async read(groups: DistrictMonth[][]): Promise<void> {
    for (let at = 0; at < groups.length && !this.stoppedBy; at += CALLS_AT_ONCE) {
      const fetching = groups.slice(at, at + CALLS_AT_ONCE).map((months) => this.fetchAll(months));
      for (const answers of await Promise.all(fetching)) await this.keep(answers);
      const rows = sum(this.answers, ({ items }) => items.length);
      if (rows >= PER_IMPORT.rows || this.answers.length >= PER_IMPORT.months) await this.importKept();
    }
    await this.importKept();
  }

  private async fetchAll(months: DistrictMonth[]): Promise<MinistryAnswer[]> {
    const answers = months.map((month) => this.slots.runExclusive(() => this.fetch(month)));
    return (await Promise.all(answers)).flat();
  }

  private async fetch(question: DistrictMonth): Promise<MinistryAnswer[]> {
    if (this.stoppedBy) return [];
    const { market, trade, services } = this.dataSet;
    const { districtCode, month } = question;
    try {
      const items = await this.ministry.fetchDeals(services[this.service]!, districtCode, month);
      // A cache that ignores the query would otherwise enter one month's deals many times.
      if (items.length > 0 && items.every((item) => isOfAnotherMonth(item, month)))
        throw new SyncFault('passing', 'The answer holds the deals of another month');
      // Calls go singly until one succeeds, so a data set that is refused costs just one.
      if (!this.hasSucceeded) this.slots.release(CALLS_AT_ONCE - 1);
      this.hasSucceeded = true;
      this.failedInARow = 0;
      return [{ ...question, market, trade, items }];
    } catch (fault) {
      if (!(fault instanceof SyncFault)) throw fault;
      if (!fault.mayPass && !this.hasSucceeded && fault.kind !== 'paused' && services[this.service + 1]) {
        this.service++;
        return this.fetch(question);
      }
      if (!fault.mayPass || ++this.failedInARow >= FAILED_MONTHS_BEFORE_GIVING_UP) this.stoppedBy ??= fault;
      this.failure ??= new SyncFault('failing', `${districtCode}, ${month}: ${fault.message}`);
      return [];
    }
  }

  /** A retired code is answered with success and no rows. Believed, its new months would show as having no deals. */
  private async keep(answers: MinistryAnswer[]): Promise<void> {
    const { db } = this.services;
    const [first] = answers;
    const isAllEmpty = first && answers.every(({ items }) => items.length === 0);
    const hadRows = (isAllEmpty ? await readStatements(db, first) : []).some(
      ({ trade, month, digest }) =>
        digest && answers.some((one) => one.trade === trade && one.month === month),
    );
    if (!hadRows) return void this.answers.push(...answers);
    this.doubt ??= new SyncFault(
      'doubted',
      `${first!.districtCode}: months that have deals came back empty, so nothing was changed. Its code may have been retired`,
    );
    await dequeueMonths(db, this.dataSet.id, answers, null);
  }

  private async importKept(): Promise<void> {
    const { services, dataSet } = this;
    const answers = this.answers.splice(0);
    if (answers.length === 0) return;
    const months = [...new Set(extent(answers, ({ month }) => month))].join(' to ');
    try {
      const summary = await importAnswers(services, `Sync of ${dataSet.title}, ${months}`, answers);
      await dequeueMonths(services.db, dataSet.id, answers, koreanDate(services.now()));
      this.imports.push(summary);
      this.onImported?.(summary);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.stoppedBy = new SyncFault('failing', error.message);
    }
  }
}
