import { listStats, listSubRegionStats } from '@apt/contract/api/statistics';
import { regionStats, subRegionStats } from '../../../usecase/statistics/regionStats';
import { route } from '../route';

export const statisticsRoutes = [
  route(listStats, ({ services, query }) => regionStats(services, query)),
  route(listSubRegionStats, ({ services, query }) => subRegionStats(services, query)),
];
