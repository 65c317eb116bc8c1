import { hasPermission } from '@suindara/shared/rules/permissions';
import type { Role } from '@suindara/shared/schemas/member';

import { isTabRoute, TAB_ROUTE_NAMES } from '../../types/routes';
import { ACCOUNT_ROUTES } from './account-routes';
import { ADMIN_ROUTES } from './admin-routes';
import { CLIENTS_ROUTES } from './clients-routes';
import { DOCUMENTS_ROUTES } from './documents-routes';
import { FIELD_ROUTES } from './field-routes';
import { OFFICE_ROUTES } from './office-routes';

const ROUTES = [
  ...OFFICE_ROUTES,
  ...FIELD_ROUTES,
  ...DOCUMENTS_ROUTES,
  ...CLIENTS_ROUTES,
  ...ADMIN_ROUTES,
  ...ACCOUNT_ROUTES,
];

/** In the order of the tab bar. */
export const TAB_ROUTES = TAB_ROUTE_NAMES.flatMap((tabName) =>
  ROUTES.filter(({ name }) => name === tabName),
);

export const STACK_ROUTES = ROUTES.filter(({ name }) => !isTabRoute(name));

export function canOpenRoute(role: Role, routeName: string): boolean {
  const permission = ROUTES.find(({ name }) => name === routeName)?.permission;
  return !permission || hasPermission(role, permission);
}
