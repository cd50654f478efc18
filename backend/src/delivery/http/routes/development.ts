import type { Route } from '../route';

export const developmentRoutes: Route[] = [];
