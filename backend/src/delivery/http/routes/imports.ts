import { Readable } from 'node:stream';
import { runRefresh, uploadImport } from '@apt/contract/api/imports';
import { FILE_LIMITS, tooLarge } from '../../../infrastructure/files/limits';
import { refreshFigures } from '../../../usecase/figures/refreshFigures';
import { importStream } from '../../../usecase/imports/importStream';
import { route } from '../route';
import { feedRoutes } from './feeds';
import { syncRoutes } from './sync';

/** These always reach the real database, even while the demo is being served. */
export const importRoutes = [
  route(uploadImport, async ({ services, query, request }) => {
    if (Number(request.get('content-length')) > FILE_LIMITS.upload)
      throw tooLarge('The file', FILE_LIMITS.upload);
    // The connection has to outlive a refused body, or the refusal could not be sent.
    const content = Readable.from(request.iterator({ destroyOnReturn: false }));
    const summary = await importStream(services, content, query);
    if (query.refresh) await refreshFigures(services);
    return summary;
  }),
  route(runRefresh, ({ services }) => refreshFigures(services)),
  ...feedRoutes,
  ...syncRoutes,
];
