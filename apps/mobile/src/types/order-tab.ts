export const ORDER_TABS = ['pests', 'products', 'equipment', 'photos', 'signatures'] as const;
export type OrderTab = (typeof ORDER_TABS)[number];
