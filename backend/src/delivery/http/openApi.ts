import { API_PREFIX, errorReply, type Endpoint } from '@apt/contract/endpoint';
import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const raw = (mediaType: string) => ({ [mediaType]: { schema: { type: 'string' as const } } });

function describe(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, params, query, body, upload, response, produces, status } = endpoint;
  const sent = body ? json(body) : upload && raw('application/octet-stream');
  const answered = response ? json(response) : produces ? raw(produces) : undefined;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: access === 'public' ? [] : [{ [access]: [] }],
    request: { params, query, body: sent && { content: sent } },
    responses: {
      [answered ? (status ?? 200) : 204]: { description: 'Done', content: answered },
      default: { description: 'Refused or failed', content: json(errorReply) },
    },
  };
}

export function openApiDocument(endpoints: Endpoint[]): object {
  const registry = new OpenAPIRegistry();
  for (const caller of ['user', 'operator']) {
    registry.registerComponent('securitySchemes', caller, { type: 'http', scheme: 'bearer' });
  }
  for (const endpoint of endpoints) registry.registerPath(describe(endpoint));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Apartment Price Tracker',
      version: '1',
      description: 'Money is in 10,000 won. Dates are Korean dates.',
    },
    servers: [{ url: API_PREFIX }],
  });
}
