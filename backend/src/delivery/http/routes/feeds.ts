import { listFeedHealth } from '@apt/contract/api/feeds';
import { slicePage } from '@apt/contract/paging';
import { readFeedHealth } from '../../../usecase/feeds/feedHealth';
import { route } from '../route';

export const feedRoutes = [
  route(listFeedHealth, async ({ services, query }) => slicePage(await readFeedHealth(services), query)),
];
