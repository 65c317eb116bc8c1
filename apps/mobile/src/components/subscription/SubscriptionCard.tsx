import type { ReactElement } from 'react';

import { TRIAL_DAYS } from '@suindara/shared/schemas/limits';

import { useCompany } from '../../hooks/useCompany';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useSubscription } from '../../hooks/useSubscription';
import { useTranslation } from '../../hooks/useTranslation';
import { ProgressBar } from '../common/ProgressBar';
import { StatusCard } from '../common/StatusCard';
import { Text } from '../common/Text';

export const SUBSCRIPTION_APPEARANCE = {
  trial: { tone: 'primary', icon: 'timer-sand' },
  active: { tone: 'success', icon: 'check-decagram-outline' },
  expired: { tone: 'warning', icon: 'lock-outline' },
} as const;

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation('subscription');
  const formatInstant = useFormatInstant();
  const { trialEndsAt, subscriptionExpiresAt } = useCompany();
  const { status, trialDaysLeft } = useSubscription();
  const endsAt = status === 'trial' ? trialEndsAt : (subscriptionExpiresAt ?? trialEndsAt);
  const title = t(`statuses.${status}`, { count: trialDaysLeft });

  return (
    <StatusCard
      {...SUBSCRIPTION_APPEARANCE[status]}
      title={title}
      description={t(`dates.${status}`, { date: formatInstant(endsAt, 'date') })}
    >
      {status === 'trial' && <ProgressBar label={title} progress={trialDaysLeft / TRIAL_DAYS} />}
      <Text variant="small" color="secondary">
        {t(`hints.${status}`)}
      </Text>
    </StatusCard>
  );
}
