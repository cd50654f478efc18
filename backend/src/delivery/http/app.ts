import { parse } from 'node:querystring';
import { DEMO_HEADER } from '@apt/contract/api/system';
import { API_PREFIX } from '@apt/contract/endpoint';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Services } from '../../usecase/services';
import { answerErrors } from './errors';
import { limitRequestRate } from './requestRate';

/** `?q=&type=` means that neither was given. */
const parseQuery = (query: string | null): object =>
  Object.fromEntries(Object.entries(parse(query ?? '')).filter(([, value]) => value !== ''));

export function createApp(services: Services, api: RequestHandler, site?: RequestHandler): Express {
  const { log, settings } = services;
  const app = express().set('query parser', parseQuery).set('trust proxy', settings.TRUST_PROXY);
  // A phone on the same network reaches the server over plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(compression());
  // Callers prove themselves with bearer tokens and never with cookies, so any origin may call.
  app.use(
    API_PREFIX,
    cors({ maxAge: 86_400, exposedHeaders: [DEMO_HEADER] }),
    limitRequestRate(services),
    api,
  );
  if (site) app.use(site);
  return app.use(answerErrors(log));
}
