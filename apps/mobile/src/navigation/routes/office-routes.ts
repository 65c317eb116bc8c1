import { AgendaScreen } from '../../screens/agenda/AgendaScreen';
import { WeekBoardScreen } from '../../screens/board/WeekBoardScreen';
import { FollowUpScreen } from '../../screens/follow-up/FollowUpScreen';
import { OrderEditScreen } from '../../screens/orders/OrderEditScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import type { RouteDefinition } from './route-definition';

export const OFFICE_ROUTES: RouteDefinition[] = [
  { name: 'Agenda', screen: AgendaScreen, path: '' },
  { name: 'Orders', screen: OrdersScreen, path: 'orders' },
  { name: 'OrderEdit', screen: OrderEditScreen, path: 'orders/edit', permission: 'scheduleOrders' },
  { name: 'WeekBoard', screen: WeekBoardScreen, path: 'board', permission: 'scheduleOrders' },
  { name: 'FollowUp', screen: FollowUpScreen, path: 'follow-up', permission: 'scheduleOrders' },
];
