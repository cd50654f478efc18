import type { Route } from '../route';

export const auctionRoutes: Route[] = [];
