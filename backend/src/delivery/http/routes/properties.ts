import type { Route } from '../route';

export const propertyRoutes: Route[] = [];
