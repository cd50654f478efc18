import { getTrend } from '@apt/contract/api/trends';
import { propertyTrend } from '../../../usecase/trends/propertyTrend';
import { route } from '../route';

export const trendRoutes = [
  route(getTrend, ({ services, params, query }) => propertyTrend(services, params.id, query)),
];
