import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/useSignOut';
import { Button } from '../common/Button';

export function SignOutLink(): ReactElement {
  const { t } = useTranslation('account');
  return <Button variant="text" icon="logout" label={t('signOut')} onPress={useSignOut()} />;
}
