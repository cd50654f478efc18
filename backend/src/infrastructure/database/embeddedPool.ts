import { Duplex } from 'node:stream';
import { Mutex, Semaphore } from 'async-mutex';
import type { Remote } from 'comlink';
import pg from 'pg';
import type { Logger } from '../logger';
import { spawnWorker } from '../workers/worker';
import { startCheckpoints } from './checkpoints';
import type { EmbeddedEngine } from './embeddedEngine';
import { lockFolder } from './folderLock';
import type { Connections } from './preparingPool';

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
    this.engine.exchange(request).then(
      (replies) => replies.forEach((reply) => this.push(reply)),
      (error: Error) => this.destroy(error),
    );
    done();
  }

  override _final(done: () => void): void {
    this.push(null);
    done();
  }
}

/** The engine has its next statements at hand, and need not wait for this thread between them. */
const STATEMENTS_IN_FLIGHT = 16;

/**
 * Prepared statements, which are the quick and common ones, share the connection. Any other statement and any
 * transaction waits in a lane of one, so that a reader is behind one long piece of work at most.
 */
function sharing(client: pg.Client): Connections {
  const places = new Semaphore(STATEMENTS_IN_FLIGHT);
  const slowLane = new Mutex();
  return {
    query(statement, values) {
      const send = () => places.runExclusive(() => client.query(statement, values));
      return statement.name ? send() : slowLane.runExclusive(send);
    },
    async connect() {
      const leaveLane = await slowLane.acquire();
      const [, freePlaces] = await places.acquire(STATEMENTS_IN_FLIGHT);
      return Object.assign(client, { release: () => [freePlaces, leaveLane].forEach((free) => free()) });
    },
  };
}

export async function openEmbeddedPool(
  folder: string,
  log: Logger,
): Promise<{ pool: Connections; close(): Promise<void> }> {
  const unlock = lockFolder(folder);
  const worker = spawnWorker<EmbeddedEngine>(new URL('./embeddedEngine.ts', import.meta.url));
  await worker.api.open(folder);
  const client = new pg.Client({
    pipeline: true,
    user: 'postgres',
    database: 'postgres',
    ssl: false,
    stream: () => new EngineSocket(worker.api),
  });
  await client.connect();
  const pool = sharing(client);
  const stopCheckpoints = startCheckpoints(pool, log);
  return {
    pool,
    async close() {
      await stopCheckpoints();
      const { release } = await pool.connect();
      await client.end().finally(release);
      await worker.api.close();
      await worker.stop();
      unlock();
    },
  };
}
