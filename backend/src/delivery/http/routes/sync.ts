import type { Route } from '../route';

export const syncRoutes: Route[] = [];
