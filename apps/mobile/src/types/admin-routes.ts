export type AdminRouteParams = {
  ServiceCatalog: undefined;
  PestCatalog: undefined;
  ProductCatalog: undefined;
  EquipmentCatalog: undefined;
  CompanySettings: undefined;
  Export: undefined;
};
