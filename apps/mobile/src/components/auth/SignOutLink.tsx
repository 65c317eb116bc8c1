import type { ReactElement } from 'react';

import { useSignOut } from '../../hooks/useSignOut';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';

export function SignOutLink(): ReactElement {
  const { t } = useTranslation('account');
  return <Button variant="text" icon="logout" label={t('signOut')} onPress={useSignOut()} />;
}
