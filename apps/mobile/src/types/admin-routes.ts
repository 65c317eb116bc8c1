import type { CompanyFields } from '@suindara/shared/schemas/company';

export type AdminRouteParams = {
  ServiceCatalog: undefined;
  PestCatalog: undefined;
  ProductCatalog: undefined;
  EquipmentCatalog: undefined;
  /** Opens at the section that holds `field`. */
  CompanySettings: { field?: keyof CompanyFields } | undefined;
  Export: undefined;
};
