import { Duplex } from 'node:stream';
import type { Remote } from 'comlink';
import pg from 'pg';
import { spawnWorker } from '../workers/worker';
import type { EmbeddedEngine } from './embeddedEngine';
import { lockFolder } from './folderLock';

/** Stands where a socket would, so that one driver serves both the embedded database and a server. */
class EngineSocket extends Duplex {
  constructor(private readonly engine: Remote<EmbeddedEngine>) {
    super();
  }

  setNoDelay(): void {}
  ref(): void {}

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  override _read(): void {}

  override _writev(messages: { chunk: Buffer }[], done: (error?: Error) => void): void {
    // A Buffer may be a view of a shared slab, all of which would be copied to the thread.
    const request = new Uint8Array(Buffer.concat(messages.map(({ chunk }) => chunk)));
    this.engine.exchange(request).then((replies) => {
      done();
      for (const reply of replies) this.push(reply);
    }, done);
  }

  override _final(done: () => void): void {
    this.push(null);
    done();
  }
}

export async function openEmbeddedPool(folder: string): Promise<{ pool: pg.Pool; close(): Promise<void> }> {
  const unlock = lockFolder(folder);
  const worker = spawnWorker<EmbeddedEngine>(new URL('./embeddedEngine.ts', import.meta.url));
  await worker.api.open(folder);
  const pool = new pg.Pool({
    max: 1,
    idleTimeoutMillis: 0,
    user: 'postgres',
    database: 'postgres',
    ssl: false,
    stream: () => new EngineSocket(worker.api),
  });
  return {
    pool,
    async close() {
      await pool.end();
      await worker.api.close();
      await worker.stop();
      unlock();
    },
  };
}
