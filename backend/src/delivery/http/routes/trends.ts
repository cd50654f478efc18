import type { Route } from '../route';

export const trendRoutes: Route[] = [];
