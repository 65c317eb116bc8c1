import type { RouteDefinition } from './route-definition';

export const OFFICE_ROUTES: RouteDefinition[] = [];
