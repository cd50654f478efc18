import { getRegion, listRegions } from '@apt/contract/api/regions';
import { describeRegion, findRegions } from '../../../usecase/statistics/regionSummaries';
import { route } from '../route';

export const regionRoutes = [
  route(listRegions, ({ services, query }) => findRegions(services, query)),
  route(getRegion, ({ services, params }) => describeRegion(services, params.code)),
];
