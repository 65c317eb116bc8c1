import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AgendaButton } from '../../components/common/AgendaButton';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTranslation } from '../../hooks/useTranslation';

const IS_WEB = Platform.OS === 'web';

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation('navigation', { keyPrefix: 'update' });
  const { isAppOutdated } = useSyncStatus();
  return (
    <Screen title={t('screenTitle')}>
      {isAppOutdated ? (
        <EmptyState
          icon="update"
          tone="warning"
          title={t('title')}
          hint={t(IS_WEB ? 'browserHint' : 'storeHint')}
        >
          {IS_WEB && (
            <Button
              variant="filled"
              icon="refresh"
              label={t('reload')}
              onPress={() => window.location.reload()}
            />
          )}
        </EmptyState>
      ) : (
        <EmptyState icon="check-circle-outline" tone="success" title={t('upToDate')}>
          <AgendaButton />
        </EmptyState>
      )}
    </Screen>
  );
}
