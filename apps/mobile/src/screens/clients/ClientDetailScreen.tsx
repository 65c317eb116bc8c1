import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../types/routes';
import { ClientPane } from './ClientPane';

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>): ReactElement {
  const { goBack } = useAppNavigation();
  return <ClientPane clientId={route.params.clientId} onDeleted={goBack} />;
}
