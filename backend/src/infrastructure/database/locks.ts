import { Mutex } from 'async-mutex';
import pg from 'pg';

export type WithLock = <T>(name: string, work: () => Promise<T>) => Promise<T>;

export function createProcessLocks(): WithLock {
  const mutexes = new Map<string, Mutex>();
  return (name, work) => {
    const mutex = mutexes.get(name) ?? new Mutex();
    mutexes.set(name, mutex);
    return mutex.runExclusive(work);
  };
}

/** Each lock has a connection of its own, so that holders cannot use up the pool that their work needs. */
export function createServerLocks(connectionString: string, onLost: (error: Error) => void): WithLock {
  const inProcess = createProcessLocks();
  return (name, work) =>
    inProcess(name, async () => {
      const holder = new pg.Client({ connectionString }).on('error', onLost);
      await holder.connect();
      try {
        await holder.query('select pg_advisory_lock(hashtext($1))', [name]);
        return await work();
      } finally {
        await holder.end();
      }
    });
}
