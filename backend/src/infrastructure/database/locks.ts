import { AsyncLocalStorage } from 'node:async_hooks';
import { Mutex } from 'async-mutex';
import type pg from 'pg';

export type WithLock = <T>(name: string, work: () => Promise<T>) => Promise<T>;

export function createProcessLocks(): WithLock {
  const mutexes = new Map<string, Mutex>();
  return (name, work) => {
    const mutex = mutexes.get(name) ?? new Mutex();
    mutexes.set(name, mutex);
    return mutex.runExclusive(work);
  };
}

interface Holder {
  connection: pg.Client;
  ping?: Promise<unknown>;
}

/** Each lock has a connection of its own, so that holders cannot use up the pool that their work needs. */
export class ServerLocks {
  private readonly inProcess = createProcessLocks();
  private readonly working = new Set<Holder>();
  private readonly ofCaller = new AsyncLocalStorage<Holder[]>();

  constructor(private readonly newConnection: () => pg.Client) {}

  readonly withLock: WithLock = (name, work) =>
    this.inProcess(name, async () => {
      const connection = this.newConnection();
      const holder: Holder = { connection };
      await connection.connect();
      try {
        await connection.query('select pg_advisory_lock(hashtext($1))', [name]);
        this.working.add(holder);
        return await this.ofCaller.run([...this.heldByCaller(), holder], work);
      } finally {
        this.working.delete(holder);
        // While it is on, every promise of the process costs more.
        if (this.working.size === 0) this.ofCaller.disable();
        await holder.ping?.catch(() => undefined);
        await connection.end();
      }
    });

  /** A lock goes with its connection, as when the database restarts. Work that has lost one must stop. */
  async confirmHeld(): Promise<void> {
    for (const holder of this.heldByCaller()) {
      if (!this.working.has(holder)) continue;
      await (holder.ping ??= holder.connection.query('select').finally(() => (holder.ping = undefined)));
    }
  }

  private heldByCaller(): Holder[] {
    return this.ofCaller.getStore() ?? [];
  }
}
