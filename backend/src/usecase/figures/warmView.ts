import { DATA_TOPICS } from '@apt/contract/vocabulary';
import { Mutex } from 'async-mutex';
import { hasPendingChanges, readDataVersions } from '../../repository/system';
import type { Services } from '../services';
import { fixedVersions, RECHECK_MS } from './dataVersions';

/** Amid a run of imports, a server waits this many times as long as the last warming took. */
const REST_PER_WARMING = 10;

/** What readers are served from. It moves on to new data only once that is in memory, so no reader waits for a load. */
export class WarmView {
  services: Services;
  private shown?: string;
  private restsUntil = 0;
  private readonly turn = new Mutex();
  private readonly timer = setInterval(() => this.lookForChanges(), RECHECK_MS);

  constructor(
    private readonly live: Services,
    private readonly warm: (services: Services) => Promise<void>,
  ) {
    this.services = live;
  }

  /** Ends when readers see everything that was written before the call. */
  catchUp(): Promise<void> {
    return this.turn.runExclusive(() => this.advance(true));
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.turn.waitForUnlock();
  }

  private lookForChanges(): void {
    if (this.turn.isLocked()) return;
    this.turn
      .runExclusive(() => this.advance(false))
      .catch((err: unknown) => this.live.log.debug({ err }, 'Could not look for new data'));
  }

  private async advance(isAwaited: boolean): Promise<void> {
    const { db, log } = this.live;
    const versions = fixedVersions(await readDataVersions(db));
    const latest = await versions.of(DATA_TOPICS);
    const began = performance.now();
    if (latest === this.shown) return;
    if (!isAwaited && began < this.restsUntil && (await hasPendingChanges(db))) return;

    const next = { ...this.live, versions };
    await this.warm(next);
    this.services = next;
    this.shown = latest;
    const ms = Math.round(performance.now() - began);
    this.restsUntil = performance.now() + ms * REST_PER_WARMING;
    log.debug({ ms }, 'Readers see the new data');
  }
}
