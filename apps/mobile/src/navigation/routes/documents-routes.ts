import type { RouteDefinition } from './route-definition';

export const DOCUMENTS_ROUTES: RouteDefinition[] = [];
