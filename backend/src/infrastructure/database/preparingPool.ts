import { LRUCache } from 'lru-cache';
import type pg from 'pg';

/** The two calls that Drizzle makes of a pool. */
export interface Connections {
  connect(): Promise<pg.PoolClient>;
  query(statement: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult>;
}

const USES_BEFORE_PREPARING = 5;
/** Each is kept by every connection until it closes. */
const MOST_PREPARED = 300;
const LONGEST = { list: 10, text: 300 };

/** A kept plan assumes a list of about ten, so a longer one is planned for itself. */
const isBulky = (value: unknown): boolean =>
  Array.isArray(value)
    ? value.length > LONGEST.list
    : typeof value === 'string' && value.length > LONGEST.text;

/**
 * Prepares the small statements that recur, since planning one takes longer than running it.
 * Drizzle tells a pool from a single connection by the "Pool" in its class name.
 */
export class PreparingPool implements Connections {
  private readonly uses = new LRUCache<string, number>({ max: 1000 });
  private readonly names = new Map<string, string>();

  constructor(private readonly connections: Connections) {}

  connect(): Promise<pg.PoolClient> {
    return this.connections.connect();
  }

  query(statement: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> {
    const isSmall = values.length > 0 && !values.some(isBulky);
    const name = statement.name ?? (isSmall ? this.nameOf(statement.text) : undefined);
    return this.connections.query({ ...statement, name }, values);
  }

  private nameOf(text: string): string | undefined {
    const name = this.names.get(text);
    if (name || this.names.size >= MOST_PREPARED) return name;
    const uses = (this.uses.get(text) ?? 0) + 1;
    this.uses.set(text, uses);
    if (uses >= USES_BEFORE_PREPARING) this.names.set(text, `recurring_${this.names.size}`);
    return undefined;
  }
}
