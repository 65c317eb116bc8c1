import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { OrderCorrectionScreen } from '../../screens/documents/OrderCorrectionScreen';
import type { RouteDefinition } from './route-definition';

export const DOCUMENTS_ROUTES: RouteDefinition[] = [
  { name: 'Documents', screen: DocumentsScreen, path: 'orders/:orderId/documents' },
  {
    name: 'OrderCorrection',
    screen: OrderCorrectionScreen,
    path: 'orders/:orderId/correction',
    permission: 'correctOrders',
  },
];
