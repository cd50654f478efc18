import { getAuction, listAuctions } from '@apt/contract/api/auctions';
import { describeAuction, findAuctions } from '../../../usecase/auctions/cases';
import { route } from '../route';

export const auctionRoutes = [
  route(listAuctions, ({ services, query }) => findAuctions(services, query)),
  route(getAuction, ({ services, params }) => describeAuction(services, params.id)),
];
