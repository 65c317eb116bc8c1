import { type ReactElement, use, useCallback } from 'react';

import type { SubscriptionStatus } from '@suindara/shared/schemas/company';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { PrimaryAction } from '../../components/common/PrimaryAction';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SubscriptionCard } from '../../components/subscription/SubscriptionCard';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useServerData } from '../../hooks/useServerData';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubscription } from '../../hooks/useSubscription';
import { useTranslation } from '../../hooks/useTranslation';
import { translateError } from '../../i18n/translate-error';
import type { BillingService } from '../../platform/billing';
import { AppSlotsContext } from '../../providers/app-slots';
import { syncNow } from '../../store/sync-thunks';

const BENEFITS = [
  { name: 'team', icon: 'account-group-outline' },
  { name: 'documents', icon: 'file-certificate-outline' },
  { name: 'devices', icon: 'monitor-cellphone' },
] as const;

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const slots = use(AppSlotsContext);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const offlineReason = useOfflineReason();
  const { billing } = useServices();
  const { status } = useSubscription();

  // The app reads the status from the synced company row, so each billing call ends with a pull.
  const callBilling = useCallback(
    async (method: keyof BillingService): Promise<SubscriptionStatus> => {
      const nextStatus = await billing[method]();
      await dispatch(syncNow());
      return nextStatus;
    },
    [billing, dispatch],
  );
  const statusCheck = useServerData(useCallback(() => callBilling('getStatus'), [callBilling]));

  async function activateSubscription(method: 'purchase' | 'restore'): Promise<void> {
    const nextStatus = await callBilling(method);
    showSnackbar(t(nextStatus === 'active' ? 'activated' : `notActivated.${method}`));
  }

  return (
    <Screen
      title={t('title')}
      footer={
        status !== 'active' && (
          <PrimaryAction
            label={t('subscribe')}
            disabledReason={offlineReason}
            onPress={() => activateSubscription('purchase')}
          />
        )
      }
    >
      <SubscriptionCard />
      {!!statusCheck.error && (
        <Banner
          tone="neutral"
          title={t('checkFailed')}
          message={translateError(statusCheck.error)}
          action={{ label: t('common:actions.retry'), onPress: statusCheck.reload }}
        />
      )}
      <Section title={t('benefitsTitle')}>
        <RowGroup>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`benefits.${name}.title`)}
              description={t(`benefits.${name}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Button
        variant="text"
        icon="restore"
        label={t('restore')}
        onPress={() => activateSubscription('restore')}
      />
      {slots?.subscriptionFooter}
    </Screen>
  );
}
