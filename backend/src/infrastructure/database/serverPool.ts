import pg from 'pg';
import { Refusal } from '../../domain/refusal';
import type { Logger } from '../logger';
import { ServerLocks, type WithLock } from './locks';
import type { Connections } from './preparingPool';

const SESSION_SETTINGS = [
  // Compiling a plan takes longer than any of our queries runs.
  'jit=off',
  // The locks of a machine that has vanished are freed in about a minute, not in two hours.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
];

class GuardedConnections implements Connections {
  constructor(
    private readonly pool: pg.Pool,
    private readonly locks: ServerLocks,
  ) {}

  async connect(): Promise<pg.PoolClient> {
    const client = await this.pool.connect();
    let giveBack: typeof client.release | undefined = client.release;
    const release = () => {
      client.off('end', release);
      giveBack?.();
      giveBack = undefined;
    };
    // Drizzle never gives back a connection on which `begin` failed, so each outage would shrink the pool.
    Object.assign(client, { release }).on('end', release);
    try {
      await this.locks.confirmHeld();
    } catch (error) {
      release();
      throw error;
    }
    return client;
  }

  async query(statement: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> {
    const client = await this.connect();
    return client.query(statement, values).finally(client.release);
  }
}

export async function openServerPool(
  connectionString: string,
  log: Logger,
): Promise<{ pool: Connections; withLock: WithLock; close(): Promise<void> }> {
  const onLost = (err: Error) => log.warn({ err }, 'A database connection was lost');
  const config = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
  // A new connection answers slowly at first, so a few stay open through quiet hours.
  const pool = new pg.Pool({ ...config, min: 3 });
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', onLost));
  try {
    await pool.query('select');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Refusal('unavailable', `Cannot use the database at DATABASE_URL: ${message || code}`);
  }
  const locks = new ServerLocks(() => new pg.Client(config).on('error', onLost));
  return {
    pool: new GuardedConnections(pool, locks),
    withLock: locks.withLock,
    close: () => pool.end(),
  };
}
