import type { Route } from '../route';

export const regionRoutes: Route[] = [];
