import type { ErrorReply } from '@apt/contract/endpoint';
import type { ErrorRequestHandler } from 'express';
import { Refusal, TooManyAttempts, type RefusalKind } from '../../domain/refusal';
import type { Logger } from '../../infrastructure/logger';

const STATUS: Record<RefusalKind, number> = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  too_many: 429,
  unavailable: 503,
};

// Network errors, and PostgreSQL's codes for a broken connection, for shutting down and for being full.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08|57P|53300)/;
const OUTAGE_MESSAGE = /connection (terminated|error)|timeout exceeded when trying to connect/i;

function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  return cause ? isDatabaseOutage(cause) : OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

function asRefusal(error: Error & { status?: number }): Refusal | undefined {
  if (error instanceof Refusal) return error;
  // Express and its body parser mark the client's mistakes with a status.
  if (error.status === 413) return new Refusal('too_large', 'The request is too large');
  if (error.status === 404) return new Refusal('not_found', 'No such page');
  if (error.status && error.status < 500)
    return new Refusal('invalid', `The request cannot be read: ${error.message}`);
  return isDatabaseOutage(error)
    ? new Refusal('unavailable', 'The database is not available; try again')
    : undefined;
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (err: Error, request, response, _next) => {
    const refusal = asRefusal(err);
    if (!refusal) log.error({ err, method: request.method, path: request.path }, 'A request failed');
    if (response.headersSent) return void response.destroy();
    if (refusal instanceof TooManyAttempts) response.set('Retry-After', String(refusal.waitSeconds));
    const { code, message } = refusal ?? { code: 'internal', message: 'Something went wrong on the server' };
    response
      .status(refusal ? STATUS[refusal.kind] : 500)
      .json({ error: { code, message } } satisfies ErrorReply);
  };
