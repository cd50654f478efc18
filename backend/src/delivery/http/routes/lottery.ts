import type { Route } from '../route';

export const lotteryRoutes: Route[] = [];
