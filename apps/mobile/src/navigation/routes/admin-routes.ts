import { EquipmentCatalogScreen } from '../../screens/catalogs/EquipmentCatalogScreen';
import { PestCatalogScreen } from '../../screens/catalogs/PestCatalogScreen';
import { ProductCatalogScreen } from '../../screens/catalogs/ProductCatalogScreen';
import { ServiceCatalogScreen } from '../../screens/catalogs/ServiceCatalogScreen';
import { CompanySettingsScreen } from '../../screens/company/CompanySettingsScreen';
import { ExportScreen } from '../../screens/export/ExportScreen';
import type { RouteDefinition } from './route-definition';

export const ADMIN_ROUTES: RouteDefinition[] = [
  {
    name: 'ServiceCatalog',
    screen: ServiceCatalogScreen,
    path: 'catalogs/services',
    permission: 'manageCatalogs',
  },
  {
    name: 'PestCatalog',
    screen: PestCatalogScreen,
    path: 'catalogs/pests',
    permission: 'manageCatalogs',
  },
  {
    name: 'ProductCatalog',
    screen: ProductCatalogScreen,
    path: 'catalogs/products',
    permission: 'manageCatalogs',
  },
  {
    name: 'EquipmentCatalog',
    screen: EquipmentCatalogScreen,
    path: 'catalogs/equipment',
    permission: 'manageCatalogs',
  },
  {
    name: 'CompanySettings',
    screen: CompanySettingsScreen,
    path: 'company',
    permission: 'manageCompany',
  },
  { name: 'Export', screen: ExportScreen, path: 'export', permission: 'exportData' },
];
