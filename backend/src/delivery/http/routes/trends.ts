import { getTrend } from '@apt/contract/api/trends';
import { propertyTrend } from '../../../usecase/trends/propertyTrend';
import { keptRoute } from '../route';

export const trendRoutes = [
  keptRoute(getTrend, ({ services, params, query }) => propertyTrend(services, params.id, query)),
];
