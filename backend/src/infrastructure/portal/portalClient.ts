import { unescape } from 'node:querystring';
import { setTimeout as pause } from 'node:timers/promises';
import type { Portal } from '@apt/contract/api/sync';
import { Refusal } from '../../domain/refusal';
import { SyncFault } from '../../domain/sync/faults';
import { download } from '../http/download';

/** The portal allows 30 calls a second. */
const CALL_GAP_MS = 35;
const SLOWEST_GAP_MS = 250;
const RETRY_AFTER_MS = [500, 1500, 4000];
const UNANSWERED_BEFORE_GIVING_UP = 12;
const MAX_ROWS = 200_000;
const LIMITS = { maxBytes: 32 * 2 ** 20, timeoutMs: 30_000, maxRedirects: 0 };

export interface PortalReply {
  status: number;
  text: string;
}

interface PagedQuestion<Row> {
  address: string;
  queryFor(page: number): Record<string, string>;
  /** Throws a `SyncFault` for an answer that is a failure. */
  read(reply: PortalReply): Promise<{ rows: Row[]; total: number }>;
}

/** One run's calls to data.go.kr: paced, retried and paged. */
export class PortalClient {
  private nextCallAt = 0;
  private gapMs = CALL_GAP_MS;
  private unanswered: SyncFault[] = [];
  /** False from a call that used up its retries until one succeeds, so that an outage is not waited out again and again. */
  private isPatient = true;

  constructor(
    readonly portal: Portal,
    private readonly signal: AbortSignal,
  ) {}

  /** Every row, or a `SyncFault`. A deal reported between two pages shifts the rest, so that reading starts over. */
  async readAll<Row>(question: PagedQuestion<Row>, mayStartOver = true): Promise<Row[]> {
    const first = await this.readPage(question, 1);
    let { rows } = first;
    if (first.total > MAX_ROWS) throw new SyncFault('passing', `The answer counts over ${MAX_ROWS} rows`);
    for (let page = 2, latest = first; rows.length < first.total && latest.rows.length > 0; page++) {
      latest = await this.readPage(question, page);
      if (latest.total !== first.total && mayStartOver) return this.readAll(question, false);
      if (latest.total !== first.total) break;
      rows = rows.concat(latest.rows);
    }
    if (rows.length === first.total) return rows;
    throw new SyncFault('passing', `The pages held ${rows.length} of ${first.total} rows`);
  }

  private async readPage<Row>({ address, queryFor, read }: PagedQuestion<Row>, page: number) {
    for (let attempt = 0; ; attempt++) {
      try {
        const answer = await read(await this.call(address, queryFor(page)));
        this.isPatient = true;
        return answer;
      } catch (fault) {
        if (!(fault instanceof SyncFault) || !fault.mayPass) throw fault;
        this.isPatient &&= attempt < RETRY_AFTER_MS.length;
        if (!this.isPatient) throw fault;
        if (fault.kind === 'hurried') this.slowDown();
        await pause(RETRY_AFTER_MS[attempt], null, { signal: this.signal });
      }
    }
  }

  private slowDown(): void {
    this.gapMs = Math.min(this.gapMs * 1.25, SLOWEST_GAP_MS);
    this.nextCallAt = performance.now() + 1000;
  }

  private async call(address: string, query: Record<string, string>): Promise<PortalReply> {
    const { signal } = this;
    if (this.unanswered.length >= UNANSWERED_BEFORE_GIVING_UP) throw this.unanswered[0];
    const wait = Math.max(0, this.nextCallAt - performance.now());
    this.nextCallAt = performance.now() + wait + this.gapMs;
    await pause(wait, null, { signal });

    // Keys are issued both plain and percent-encoded, and must be sent encoded exactly once.
    const search = new URLSearchParams({ serviceKey: unescape(this.portal.serviceKey.trim()), ...query });
    try {
      const { status, body } = await download(`${address}?${search}`, { ...LIMITS, signal });
      this.unanswered = [];
      return { status, text: body.toString() };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const fault = new SyncFault('passing', error.message);
      this.unanswered.push(fault);
      throw fault;
    }
  }
}
