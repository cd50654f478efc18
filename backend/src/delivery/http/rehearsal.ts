import { setImmediate } from 'node:timers/promises';
import { LEVEL_FROM_ZOOM, MAP_LAYERS } from '@apt/contract/api/map';
import type { Request } from 'express';
import { Refusal } from '../../domain/refusal';
import { WarmView } from '../../usecase/figures/warmView';
import type { Services } from '../../usecase/services';
import { featureRoutes } from './routes/all';

const KOREA = { west: 124, south: 33, east: 132, north: 39, zoom: 7 };
const SEOUL = { regionCode: '11' };

/** Every other public read is rehearsed once, with no query. */
const INPUTS: Record<string, object[]> = {
  '/map': Object.values(LEVEL_FROM_ZOOM).map((zoom) => ({ ...KOREA, zoom })),
  '/map/layers/:layer': MAP_LAYERS.map((layer) => ({ ...KOREA, layer })),
  '/map/properties': [KOREA],
  '/properties': [{}, { q: '현대' }],
  '/stats': [SEOUL],
  '/stats/regions': [SEOUL],
  '/news/related': [{ propertyId: '1' }],
};

/** Answers calls that nobody made, for what that loads into memory. */
async function rehearseReads(services: Services): Promise<void> {
  // The map needs every index at once. Coming last, it finds most of them built in shorter steps.
  for (const { endpoint, rehearse } of featureRoutes.toReversed()) {
    if (endpoint.method !== 'get' || endpoint.access !== 'public' || !endpoint.response) continue;
    for (const input of INPUTS[endpoint.path] ?? [{}]) {
      const request = { params: { id: '1', ...input }, query: input as Request['query'] };
      await rehearse(services, request).catch((err: unknown) => {
        if (!(err instanceof Refusal)) services.log.warn({ err, path: endpoint.path }, 'A rehearsal failed');
      });
      await setImmediate();
    }
  }
}

/** Loads what readers need, now and after every change, until the services are closed. */
export async function keptWarm(live: Services): Promise<Services> {
  const readers = new WarmView(live, rehearseReads);
  await readers.catchUp();
  return { ...live, readers, close: () => readers.stop().then(live.close) };
}
