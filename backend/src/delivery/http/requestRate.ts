import type { Request, RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { Refusal } from '../../domain/refusal';
import { sharedRate } from '../../usecase/accounts/sharedRate';
import type { Services } from '../../usecase/services';
import { addressOf } from './access';

/** Room for the thousands of phones that a carrier puts behind one address. */
const DEFAULT_PER_SECOND = 1000;
const WINDOW_SECONDS = 10;

const LOOPBACK = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1']);
const isFromThisMachine = (request: Request): boolean => LOOPBACK.has(request.ip ?? '');

/** A process's own count comes first: it holds while the database is away, and keeps a flood from reaching it. */
export function limitRequestRate(services: Services): RequestHandler[] {
  const { REQUESTS_PER_SECOND } = services.settings;
  const perSecond = REQUESTS_PER_SECOND ?? DEFAULT_PER_SECOND;
  const rate = { limit: perSecond * WINDOW_SECONDS, windowMs: WINDOW_SECONDS * 1000 };
  const isWithinSharedRate = sharedRate(services, rate);
  const isExempt = (request: Request) => REQUESTS_PER_SECOND === undefined && isFromThisMachine(request);

  const refusal = new Refusal(
    'too_many',
    `Over ${perSecond} requests a second came from this address; slow down`,
  );
  const refuse: RequestHandler = (_request, response, next) => {
    response.set('Retry-After', String(WINDOW_SECONDS));
    next(refusal);
  };
  return [
    rateLimit({
      ...rate,
      keyGenerator: addressOf,
      skip: isExempt,
      handler: refuse,
      legacyHeaders: false,
      validate: false,
    }),
    (request, response, next) =>
      isExempt(request) || isWithinSharedRate(addressOf(request)) ? next() : refuse(request, response, next),
  ];
}
