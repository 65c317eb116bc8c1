import { OrderDetailScreen } from '../../screens/orders/detail/OrderDetailScreen';
import type { RouteDefinition } from './route-definition';

export const FIELD_ROUTES: RouteDefinition[] = [
  { name: 'OrderDetail', screen: OrderDetailScreen, path: 'orders/:orderId' },
];
