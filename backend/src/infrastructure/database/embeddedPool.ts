import { Duplex } from 'node:stream';
import { Semaphore } from 'async-mutex';
import type { Remote } from 'comlink';
import pg from 'pg';
import { spawnWorker } from '../workers/worker';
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

/** Single statements share the connection, and a transaction has it alone. */
function sharing(client: pg.Client): Connections {
  const turns = new Semaphore(STATEMENTS_IN_FLIGHT);
  return {
    query: (statement, values) => turns.runExclusive(() => client.query(statement, values)),
    async connect() {
      const [, release] = await turns.acquire(STATEMENTS_IN_FLIGHT);
      return Object.assign(client, { release });
    },
  };
}

export async function openEmbeddedPool(
  folder: string,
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
  return {
    pool,
    async close() {
      const { release } = await pool.connect();
      await client.end().finally(release);
      await worker.api.close();
      await worker.stop();
      unlock();
    },
  };
}
