import { type ReactElement, use, useEffect } from 'react';

import { SignInForm } from '../../components/auth/SignInForm';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { AppSlotsContext } from '../../providers/app-slots';

/** Signing in again after a 401. The rest of the app stays usable meanwhile. */
export function RenewSessionScreen(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'renewal' });
  const slots = use(AppSlotsContext);
  const { goBack } = useAppNavigation();
  const { user, isExpired } = useSession();

  useEffect(() => {
    if (!isExpired) goBack();
  }, [isExpired, goBack]);

  return (
    <Screen title={t('title')}>
      <Banner icon="shield-check-outline" title={t('noticeTitle')} message={t('notice')} />
      <Card>
        <SignInForm defaultEmail={user?.email} />
      </Card>
      {slots?.signInFooter}
    </Screen>
  );
}
