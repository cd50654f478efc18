import express, { Router } from 'express';
import { Refusal } from '../../domain/refusal';
import type { Services } from '../../usecase/services';
import { openApiDocument } from './openApi';
import type { Route } from './route';
import { featureRoutes } from './routes/all';
import { importRoutes } from './routes/imports';

const readJsonBody = express.json({ limit: '64kb' });

/** `served` answers readers and may be the demo; uploads go to `real`. */
export function createApi(served: Services, real: Services): Router {
  const api = Router();
  function mount(routes: Route[], services: Services): void {
    for (const { endpoint, handlerFor } of routes) {
      api[endpoint.method](endpoint.path, ...(endpoint.body ? [readJsonBody] : []), handlerFor(services));
    }
  }
  mount(featureRoutes, served);
  mount(importRoutes, real);

  let document: object | undefined;
  api.get('/openapi.json', (_request, response) => {
    document ??= openApiDocument([...featureRoutes, ...importRoutes].map(({ endpoint }) => endpoint));
    response.json(document);
  });
  return api.use(() => {
    throw new Refusal('not_found', 'No such call');
  });
}
