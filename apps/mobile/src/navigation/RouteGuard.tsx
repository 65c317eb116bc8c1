import type { ReactElement, ReactNode } from 'react';

import { AccessDeniedState } from '../components/common/AccessDeniedState';
import { AgendaButton } from '../components/common/AgendaButton';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { Screen } from '../components/common/Screen';
import { useMember } from '../hooks/useMember';
import { useTranslation } from '../hooks/useTranslation';
import { canOpenRoute } from './routes';

interface RouteGuardProps {
  routeName: string;
  children: ReactNode;
}

/** Enforces the route's permission, and confines a rendering error to its screen. */
export function RouteGuard({ routeName, children }: RouteGuardProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useMember();

  if (!canOpenRoute(role, routeName)) {
    return (
      <Screen title={t('appName')}>
        <AccessDeniedState />
      </Screen>
    );
  }
  return (
    <ErrorBoundary exitAction={routeName !== 'Agenda' && <AgendaButton />}>
      {children}
    </ErrorBoundary>
  );
}
