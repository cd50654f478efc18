import type { Route } from '../route';

export const mapRoutes: Route[] = [];
