import type { IconName } from '../types/icon';
import type { StaticRouteName } from '../types/routes';

/** The routes that the tab bar, the desktop header and the More screen offer. */
export const DESTINATION_ICONS = {
  Agenda: 'calendar-today-outline',
  Orders: 'clipboard-text-outline',
  Clients: 'storefront-outline',
  More: 'menu',
  WeekBoard: 'view-week-outline',
  FollowUp: 'bell-ring-outline',
  ServiceCatalog: 'spray',
  PestCatalog: 'bug-outline',
  ProductCatalog: 'flask-outline',
  EquipmentCatalog: 'toolbox-outline',
  CompanySettings: 'domain',
  Team: 'account-group-outline',
  Subscription: 'credit-card-outline',
  Export: 'tray-arrow-down',
  SyncStatus: 'cloud-sync-outline',
  Account: 'account-circle-outline',
  Privacy: 'shield-lock-outline',
} as const satisfies Partial<Record<StaticRouteName, IconName>>;

export type DestinationName = keyof typeof DESTINATION_ICONS;
