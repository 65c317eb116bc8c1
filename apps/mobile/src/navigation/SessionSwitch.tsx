import { type ReactElement, useState } from 'react';

import { LoadingState } from '../components/common/LoadingState';
import { useSession } from '../hooks/useSession';
import { CompanySetupScreen } from '../screens/auth/CompanySetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import { StorageErrorScreen } from '../screens/system/StorageErrorScreen';
import { RootNavigator } from './RootNavigator';

/** The screens before `ready` leave the URL alone, so a link opens its screen after sign-in. */
export function SessionSwitch(): ReactElement {
  const { status, user } = useSession();
  const [isInitialUrlConsumed, setIsInitialUrlConsumed] = useState(false);

  switch (status) {
    case 'loading':
      return <LoadingState />;
    case 'signedOut':
      return <SignInScreen />;
    case 'noCompany':
      return <CompanySetupScreen />;
    case 'firstSync':
      return <FirstSyncScreen />;
    case 'storageError':
      return <StorageErrorScreen />;
    case 'ready':
      return (
        <RootNavigator
          key={user?.id}
          ignoresInitialUrl={isInitialUrlConsumed}
          onReady={() => setIsInitialUrlConsumed(true)}
        />
      );
  }
}
