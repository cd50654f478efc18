import type { Route } from '../route';

export const forecastRoutes: Route[] = [];
