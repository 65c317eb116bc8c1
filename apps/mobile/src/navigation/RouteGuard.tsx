import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessDeniedState } from '../components/common/AccessDeniedState';
import { AgendaButton } from '../components/common/AgendaButton';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { Screen } from '../components/common/Screen';
import { useMember } from '../hooks/useMember';
import { canOpenRoute } from './routes/routes';

interface RouteGuardProps {
  route: { name: string };
  children: ReactNode;
}

/** Enforces the route's permission, and confines a rendering error to its screen. */
function RouteGuard({ route, children }: RouteGuardProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useMember();

  if (!canOpenRoute(role, route.name)) {
    return (
      <Screen title={t('appName')}>
        <AccessDeniedState />
      </Screen>
    );
  }
  return (
    <ErrorBoundary exitAction={route.name !== 'Agenda' && <AgendaButton />}>
      {children}
    </ErrorBoundary>
  );
}

/** For a navigator's `screenLayout`, which is called as a function and so cannot use hooks. */
export function renderGuardedScreen({ route, children }: RouteGuardProps): ReactElement {
  return <RouteGuard route={route}>{children}</RouteGuard>;
}
