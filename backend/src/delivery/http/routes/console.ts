import type { Route } from '../route';

export const consoleRoutes: Route[] = [];
