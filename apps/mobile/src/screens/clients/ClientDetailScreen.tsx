import type { ReactElement } from 'react';

import { ClientPane } from '../../components/clients/ClientPane';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../types/routes';

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>): ReactElement {
  const { goBack } = useAppNavigation();
  return <ClientPane clientId={route.params.clientId} onDeleted={goBack} />;
}
