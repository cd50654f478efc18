import { z } from 'zod';

export const API_PREFIX = '/api/v1';

export type Access = 'public' | 'user' | 'operator';

/** One API call. The server's routes, the app's client and the OpenAPI document are all built from these. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a file, read by the handler as a stream. */
  upload?: true;
  /** Left out, the answer is 204, or whatever the handler sends as `produces`. */
  response?: z.ZodType;
  produces?: string;
  status?: number;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

export type RequestPart = 'params' | 'query' | 'body';
export type RequestOf<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.input<E[Part]> };
export type ParsedRequestOf<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.output<E[Part]> };
export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorReply = z.infer<typeof errorReply>;

export interface HttpCall {
  method: Endpoint['method'];
  url: string;
  params: unknown;
  data: unknown;
}

/** The call as axios takes it, relative to `API_PREFIX`. */
export function toHttpCall<E extends Endpoint>({ method, path }: E, request: RequestOf<E>): HttpCall {
  const { params, query, body } = request as {
    params?: Record<string, string>;
    query?: unknown;
    body?: unknown;
  };
  const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));
  return { method, url, params: query, data: body };
}
