import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../../infrastructure/database/database';
import { selectSessionsWithPushes } from '../../repository/alerts/pushes';

const CHECK_EVERY_MS = 500;

interface Wait {
  sessionId: number;
  /** On the clock of `performance.now`. */
  until: number;
  hungUp: AbortSignal;
}

/**
 * The devices that are waiting on this process. One query looks for all of them, so an alert that any
 * server or import command wrote is seen, at a cost that hardly grows with their number.
 */
export class WaitingRoom {
  private readonly waits = new Map<Wait, (hasPushes: boolean) => void>();
  private checking = false;

  constructor(private readonly db: Db) {}

  /** False if the time ran out or the device hung up. */
  waitForPushes(wait: Wait): Promise<boolean> {
    return new Promise((resolve) => {
      this.waits.set(wait, resolve);
      if (!this.checking) void this.checkUntilEmpty();
    });
  }

  private async checkUntilEmpty(): Promise<void> {
    this.checking = true;
    while (this.waits.size > 0) {
      await sleep(CHECK_EVERY_MS);
      this.release(({ until, hungUp }) => hungUp.aborted || until <= performance.now(), false);
      const sessionIds = Array.from(this.waits.keys(), ({ sessionId }) => sessionId);
      // If the check fails each request reads for itself, and so reports the failure to its own caller.
      const due = await selectSessionsWithPushes(this.db, sessionIds).catch(() => new Set(sessionIds));
      this.release(({ sessionId }) => due.has(sessionId), true);
    }
    this.checking = false;
  }

  private release(isOver: (wait: Wait) => boolean, hasPushes: boolean): void {
    for (const [wait, resolve] of this.waits) {
      if (!isOver(wait)) continue;
      this.waits.delete(wait);
      resolve(hasPushes);
    }
  }
}
