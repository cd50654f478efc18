import { getOffering, listOfferings, listQuarters } from '@apt/contract/api/lottery';
import { describeOffering, findOfferings, findQuarters } from '../../../usecase/lottery/offerings';
import { route } from '../route';

export const lotteryRoutes = [
  route(listOfferings, ({ services, query }) => findOfferings(services, query)),
  route(listQuarters, ({ services }) => findQuarters(services)),
  route(getOffering, ({ services, params }) => describeOffering(services, params.id)),
];
