import type { IconName } from '../../types/icon';
import type { OrderTab } from '../../types/order-tab';

export const TAB_ICONS: Record<OrderTab, IconName> = {
  pests: 'bug-outline',
  products: 'flask-outline',
  equipment: 'toolbox-outline',
  photos: 'camera-outline',
  signatures: 'draw-pen',
};
