import type { RouteProp } from '@react-navigation/native';

import type { CompanyFields } from '@suindara/shared/schemas/company';
import type { DocumentType } from '@suindara/shared/schemas/document';

import type { OrderTab } from './order-tab';

export interface OrderEditParams {
  /** Absent for a new order, which the other parameters prefill. An edit reads only `date`. */
  orderId?: string;
  clientId?: string;
  clientSiteId?: string;
  date?: string;
  time?: string;
  technicianId?: string;
  /** Comma-separated. */
  serviceTypeIds?: string;
  parentOrderId?: string;
}

/** Parameters by route name, for every screen of a signed-in member. Values are URL strings. */
export type RouteParams = {
  Agenda: { date?: string; orderId?: string } | undefined;
  WeekBoard: { date?: string } | undefined;
  Orders: { orderId?: string } | undefined;
  Clients: { clientId?: string } | undefined;
  FollowUp: undefined;
  More: undefined;

  OrderEdit: OrderEditParams | undefined;
  OrderDetail: { orderId: string; tab?: OrderTab };
  /** Defaults to the certificate at the current revision. */
  Documents: { orderId: string; type?: DocumentType; revision?: string };
  /** `group` starts expanded. */
  OrderCorrection: { orderId: string; group?: 'targetPests' | 'clientInstructions' };

  ClientDetail: { clientId: string };
  ClientImport: undefined;

  ServiceCatalog: undefined;
  PestCatalog: undefined;
  ProductCatalog: undefined;
  EquipmentCatalog: undefined;
  /** Opens at the section that holds `field`. */
  CompanySettings: { field?: keyof CompanyFields } | undefined;
  Team: undefined;
  Subscription: undefined;
  Export: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  SyncStatus: undefined;

  SignIn: undefined;
  UpdateRequired: undefined;
  NotFound: undefined;
};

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

export type TabRouteName = (typeof TAB_ROUTE_NAMES)[number];

export function isTabRoute(name: string): boolean {
  return TAB_ROUTE_NAMES.some((tabName) => tabName === name);
}

/** A tab for which a phone's tab bar has no room, so that it opens from the More screen. */
export function isOverflowTab(name: string): boolean {
  return name === 'WeekBoard' || name === 'FollowUp';
}
