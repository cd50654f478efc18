import { parse } from 'node:querystring';
import { API_PREFIX } from '@apt/contract/endpoint';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Services } from '../../usecase/services';
import { answerErrors } from './errors';

/** `?q=&type=` means that neither was given. */
const parseQuery = (query: string | null): object =>
  Object.fromEntries(Object.entries(parse(query ?? '')).filter(([, value]) => value !== ''));

export function createApp({ log }: Services, api: RequestHandler, site?: RequestHandler): Express {
  const app = express().set('query parser', parseQuery);
  // A phone on the same network reaches the server over plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(compression());
  // Callers prove themselves with bearer tokens and never with cookies, so any origin may call.
  app.use(API_PREFIX, cors({ maxAge: 86_400 }), api);
  if (site) app.use(site);
  return app.use(answerErrors(log));
}
