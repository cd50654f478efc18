import { DEMO_HEADER } from '@apt/contract/api/system';
import type { Endpoint, ParsedRequestOf, ResponseOf } from '@apt/contract/endpoint';
import type { Request, RequestHandler, Response } from 'express';
import { parseOrRefuse, Refusal } from '../../domain/refusal';
import { audited } from '../../usecase/console/auditLog';
import type { Services } from '../../usecase/services';
import { addressOf, identify, type Caller } from './access';
import { encodeJson, keptJson, sendJson } from './jsonAnswers';

export type Call<E extends Endpoint> = ParsedRequestOf<E> &
  Caller[E['access']] & { services: Services; request: Request; response: Response };

export interface Route {
  endpoint: Endpoint;
  handlerFor(services: Services): RequestHandler;
  /** Works out the answer to a public read, and sends it nowhere. */
  rehearse(services: Services, request: Pick<Request, 'params' | 'query'>): Promise<unknown>;
}

function parseRequest(endpoint: Endpoint, request: Partial<Request>): Record<string, unknown> {
  const parsed: Record<string, unknown> = {};
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = endpoint[part];
    if (schema) parsed[part] = parseOrRefuse(schema, request[part] ?? {});
  }
  return parsed;
}

/** A caller may say which dataset it means, since the demo and the real database give out the same ids. */
function refuseOtherDataset({ demo }: Services, request: Request): void {
  const meant = request.headers[DEMO_HEADER];
  if (meant !== undefined && meant !== String(demo))
    throw new Refusal(
      'conflict',
      `Nothing was changed, as the server now shows ${demo ? 'the demo' : 'real data'}`,
      'dataset_changed',
    );
}

/** Serves an endpoint of the contract: checks the caller and the input, and sends what `handle` returns. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => ResponseOf<E> | Promise<ResponseOf<E>>,
  { isKept = false } = {},
): Route {
  const isAudited = endpoint.access === 'operator' && endpoint.method !== 'get';
  const action = `${endpoint.method.toUpperCase()} ${endpoint.path}`;
  return {
    endpoint,
    rehearse: async (services, request) =>
      handle({ ...parseRequest(endpoint, request), services, request } as Call<E>),
    handlerFor: (live) => async (request, response) => {
      const services = endpoint.access === 'operator' ? live : (live.readers?.services ?? live);
      response.setHeader(DEMO_HEADER, String(services.demo));
      if (endpoint.access !== 'public') response.set('Cache-Control', 'no-store');
      const caller = await identify[endpoint.access](services, request);
      refuseOtherDataset(services, request);
      const input = parseRequest(endpoint, request);
      const answer = () => handle({ ...caller, ...input, services, request, response } as Call<E>);
      if (isKept) return sendJson(response, await keptJson({ live, shown: services }, request, answer));
      const reply = await (isAudited
        ? audited(services, { action, input, address: addressOf(request) }, answer)
        : answer());
      if (response.headersSent) return;
      if (endpoint.response) sendJson(response.status(endpoint.status ?? 200), encodeJson(request, reply));
      else response.status(204).end();
    },
  };
}

/** For a public read whose answer depends on imported data alone, and not on the day. */
export const keptRoute = <E extends Endpoint & { method: 'get'; access: 'public' }>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<ResponseOf<E>>,
): Route => route(endpoint, handle, { isKept: true });
