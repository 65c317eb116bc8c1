import type { RouteDefinition } from './route-definition';

export const FIELD_ROUTES: RouteDefinition[] = [];
