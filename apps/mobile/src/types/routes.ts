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

/** The routes of the tab navigator, in the order of the desktop header. */
export const TAB_ROUTE_NAMES = [
  'Agenda',
  'WeekBoard',
  'Orders',
  'Clients',
  'FollowUp',
  'More',
] as const;

export function isTabRoute(name: string): boolean {
  return TAB_ROUTE_NAMES.some((tabName) => tabName === name);
}

/** A tab for which a phone's tab bar has no room, so that it opens from the More screen. */
export function isOverflowTab(name: string): boolean {
  return name === 'WeekBoard' || name === 'FollowUp';
}
