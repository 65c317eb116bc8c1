import type { RouteDefinition } from './route-definition';

export const ADMIN_ROUTES: RouteDefinition[] = [];
