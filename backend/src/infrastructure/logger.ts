import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type Logger } from 'pino';
import type { Settings } from './settings';

export type { Logger };

/** Libraries hang requests and query parameters on their errors, and those can hold keys and tokens. */
function withoutSecrets(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...withoutSecrets(error.cause), query: error.query.slice(0, 2000) };
  return error instanceof Error ? { message: error.message, stack: error.stack } : { message: String(error) };
}

export const createLogger = ({ LOG_LEVEL }: Settings): Logger =>
  pino({ level: LOG_LEVEL, serializers: { err: withoutSecrets } }, process.stderr);
