import type { Request, RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { Refusal } from '../../domain/refusal';
import type { Settings } from '../../infrastructure/settings';
import { addressOf } from './access';

/** Room for the thousands of phones that a carrier puts behind one address. */
const DEFAULT_PER_SECOND = 1000;
const WINDOW_SECONDS = 10;

const LOOPBACK = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1']);
const isFromThisMachine = (request: Request): boolean => LOOPBACK.has(request.ip ?? '');

/** Counted in each process's memory: a trip to the database would cost more than most answers do. */
export function limitRequestRate({ REQUESTS_PER_SECOND }: Settings): RequestHandler {
  const perSecond = REQUESTS_PER_SECOND ?? DEFAULT_PER_SECOND;
  const refusal = new Refusal(
    'too_many',
    `Over ${perSecond} requests a second came from this address; slow down`,
  );
  return rateLimit({
    windowMs: WINDOW_SECONDS * 1000,
    limit: perSecond * WINDOW_SECONDS,
    keyGenerator: addressOf,
    skip: (request) => REQUESTS_PER_SECOND === undefined && isFromThisMachine(request),
    legacyHeaders: false,
    validate: false,
    handler(_request, response, next) {
      response.set('Retry-After', String(WINDOW_SECONDS));
      next(refusal);
    },
  });
}
