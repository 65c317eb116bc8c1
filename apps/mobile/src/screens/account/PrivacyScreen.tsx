import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivacyNotice } from '../../components/account/PrivacyNotice';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';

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
