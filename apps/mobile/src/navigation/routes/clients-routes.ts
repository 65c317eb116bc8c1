import type { RouteDefinition } from './route-definition';

export const CLIENTS_ROUTES: RouteDefinition[] = [];
