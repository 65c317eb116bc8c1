import type { ComponentType } from 'react';

import { hasPermission, type Permission } from '@suindara/shared/rules/permissions';
import type { Role } from '@suindara/shared/schemas/member';

import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { MoreScreen } from '../screens/account/MoreScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { RenewSessionScreen } from '../screens/auth/RenewSessionScreen';
import { WeekBoardScreen } from '../screens/board/WeekBoardScreen';
import { EquipmentCatalogScreen } from '../screens/catalogs/EquipmentCatalogScreen';
import { PestCatalogScreen } from '../screens/catalogs/PestCatalogScreen';
import { ProductCatalogScreen } from '../screens/catalogs/ProductCatalogScreen';
import { ServiceCatalogScreen } from '../screens/catalogs/ServiceCatalogScreen';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientImportScreen } from '../screens/clients/ClientImportScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { CompanySettingsScreen } from '../screens/company/CompanySettingsScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { OrderCorrectionScreen } from '../screens/documents/OrderCorrectionScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FollowUpScreen } from '../screens/follow-up/FollowUpScreen';
import { OrderDetailScreen } from '../screens/orders/detail/OrderDetailScreen';
import { OrderEditScreen } from '../screens/orders/OrderEditScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { SubscriptionScreen } from '../screens/subscription/SubscriptionScreen';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { NotFoundScreen } from '../screens/system/NotFoundScreen';
import { UpdateRequiredScreen } from '../screens/system/UpdateRequiredScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { isTabRoute, type RouteName, type ScreenProps, type TabRouteName } from '../types/routes';

interface RouteDefinition<Name extends RouteName> {
  screen: ComponentType<ScreenProps<Name>>;
  /** The URL pattern. It must differ from every GET route of the API, which shares the origin. */
  path: string;
  /** A member without it sees the access-denied screen. */
  permission?: Permission;
  /** The tab below the screen when a link opens it. Defaults to the Agenda. */
  parentTab?: TabRouteName;
}

export const ROUTES: { [Name in RouteName]: RouteDefinition<Name> } = {
  Agenda: { screen: AgendaScreen, path: '' },
  WeekBoard: { screen: WeekBoardScreen, path: 'board', permission: 'scheduleOrders' },
  Orders: { screen: OrdersScreen, path: 'orders' },
  Clients: { screen: ClientsScreen, path: 'clients', permission: 'manageClients' },
  FollowUp: { screen: FollowUpScreen, path: 'follow-up', permission: 'scheduleOrders' },
  More: { screen: MoreScreen, path: 'more' },

  OrderEdit: { screen: OrderEditScreen, path: 'orders/edit', permission: 'scheduleOrders' },
  OrderDetail: { screen: OrderDetailScreen, path: 'orders/:orderId' },
  Documents: { screen: DocumentsScreen, path: 'orders/:orderId/documents' },
  OrderCorrection: {
    screen: OrderCorrectionScreen,
    path: 'orders/:orderId/correction',
    permission: 'correctOrders',
  },

  ClientDetail: {
    screen: ClientDetailScreen,
    path: 'clients/:clientId',
    permission: 'manageClients',
    parentTab: 'Clients',
  },
  ClientImport: {
    screen: ClientImportScreen,
    path: 'clients/import',
    permission: 'manageClients',
    parentTab: 'Clients',
  },

  ServiceCatalog: {
    screen: ServiceCatalogScreen,
    path: 'catalogs/services',
    permission: 'manageCatalogs',
    parentTab: 'More',
  },
  PestCatalog: {
    screen: PestCatalogScreen,
    path: 'catalogs/pests',
    permission: 'manageCatalogs',
    parentTab: 'More',
  },
  ProductCatalog: {
    screen: ProductCatalogScreen,
    path: 'catalogs/products',
    permission: 'manageCatalogs',
    parentTab: 'More',
  },
  EquipmentCatalog: {
    screen: EquipmentCatalogScreen,
    path: 'catalogs/equipment',
    permission: 'manageCatalogs',
    parentTab: 'More',
  },
  CompanySettings: {
    screen: CompanySettingsScreen,
    path: 'company',
    permission: 'manageCompany',
    parentTab: 'More',
  },
  Team: { screen: TeamScreen, path: 'team', permission: 'manageTeam', parentTab: 'More' },
  Subscription: {
    screen: SubscriptionScreen,
    path: 'subscription',
    permission: 'manageSubscription',
    parentTab: 'More',
  },
  Export: { screen: ExportScreen, path: 'export', permission: 'exportData', parentTab: 'More' },
  Account: { screen: AccountScreen, path: 'account', parentTab: 'More' },
  DeleteAccount: { screen: DeleteAccountScreen, path: 'account/delete', parentTab: 'More' },
  Privacy: { screen: PrivacyScreen, path: 'privacy', parentTab: 'More' },
  SyncStatus: { screen: SyncStatusScreen, path: 'sync-status', parentTab: 'More' },

  SignIn: { screen: RenewSessionScreen, path: 'sign-in' },
  UpdateRequired: { screen: UpdateRequiredScreen, path: 'update' },
  NotFound: { screen: NotFoundScreen, path: '*' },
};

export const STACK_ROUTE_NAMES = Object.keys(ROUTES)
  .filter(isRouteName)
  .filter((name) => !isTabRoute(name));

export function isRouteName(name: string): name is RouteName {
  return name in ROUTES;
}

export function canOpenRoute(role: Role, routeName: string): boolean {
  const permission = isRouteName(routeName) && ROUTES[routeName].permission;
  return !permission || hasPermission(role, permission);
}
