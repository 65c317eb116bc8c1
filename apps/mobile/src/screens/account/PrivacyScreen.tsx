import type { ReactElement } from 'react';

import { PrivacyNotice } from '../../components/account/PrivacyNotice';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <Screen title={t('titles.Privacy')}>
      <Card>
        <PrivacyNotice />
      </Card>
    </Screen>
  );
}
