import { ClientDetailScreen } from '../../screens/clients/ClientDetailScreen';
import { ClientImportScreen } from '../../screens/clients/ClientImportScreen';
import { ClientsScreen } from '../../screens/clients/ClientsScreen';
import type { RouteDefinition } from './route-definition';

const permission = 'manageClients';

export const CLIENTS_ROUTES: RouteDefinition[] = [
  { name: 'Clients', screen: ClientsScreen, path: 'clients', permission },
  { name: 'ClientImport', screen: ClientImportScreen, path: 'clients/import', permission },
  { name: 'ClientDetail', screen: ClientDetailScreen, path: 'clients/:clientId', permission },
];
