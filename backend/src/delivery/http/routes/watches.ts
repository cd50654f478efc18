import { addWatch, changeWatch, listWatches, removeWatch } from '@apt/contract/api/watches';
import { slicePage } from '@apt/contract/paging';
import {
  readWatchlist,
  setWatchToggles,
  startWatching,
  stopWatching,
} from '../../../usecase/alerts/watchlist';
import { route } from '../route';

export const watchRoutes = [
  route(listWatches, async ({ services, userId, query }) =>
    slicePage(await readWatchlist(services, userId), query),
  ),
  route(addWatch, ({ services, userId, body }) => startWatching(services, userId, body)),
  route(changeWatch, ({ services, userId, params, body }) =>
    setWatchToggles(services, userId, params.id, body),
  ),
  route(removeWatch, ({ services, userId, params }) => stopWatching(services, userId, params.id)),
];
