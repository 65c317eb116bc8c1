import type { RouteProp } from '@react-navigation/native';

import type { AccountRouteParams } from './account-routes';
import type { AdminRouteParams } from './admin-routes';
import type { ClientsRouteParams } from './clients-routes';
import type { DocumentsRouteParams } from './documents-routes';
import type { FieldRouteParams } from './field-routes';
import type { OfficeRouteParams } from './office-routes';

/** Parameters by route name, for every screen of a signed-in member. Values are URL strings. */
export type RouteParams = AccountRouteParams &
  AdminRouteParams &
  ClientsRouteParams &
  DocumentsRouteParams &
  FieldRouteParams &
  OfficeRouteParams;

export type RouteName = keyof RouteParams;

/** Routes that open without parameters. */
export type StaticRouteName = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<RouteParams, Name>;
}

/** The root stack's route that holds the tab navigator. */
export const TABS_ROUTE_NAME = 'Tabs';

export const TAB_ROUTE_NAMES = ['Agenda', 'Orders', 'Clients', 'More'] as const;

export function isTabRoute(name: string): boolean {
  return TAB_ROUTE_NAMES.some((tabName) => tabName === name);
}

/** The destinations in the desktop header. */
export const HEADER_ROUTE_NAMES = [
  'Agenda',
  'WeekBoard',
  'Orders',
  'Clients',
  'FollowUp',
  'More',
] as const;

export function isHeaderRoute(name: string): boolean {
  return HEADER_ROUTE_NAMES.some((headerName) => headerName === name);
}
