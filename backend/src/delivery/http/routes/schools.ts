import type { Route } from '../route';

export const schoolRoutes: Route[] = [];
