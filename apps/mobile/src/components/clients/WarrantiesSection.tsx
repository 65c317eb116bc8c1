import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countDaysBetween, formatDate } from '@suindara/shared/formats/calendar-date';
import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import {
  listClientWarranties,
  type OrderWarranties,
} from '@suindara/shared/rules/client-warranties';
import { applyCorrections } from '@suindara/shared/rules/corrections';
import { isCompletedOrder } from '@suindara/shared/rules/order-status';
import { getExecutionDate } from '@suindara/shared/rules/warranty';

import { useLocale } from '../../hooks/useLocale';
import { useOrders } from '../../hooks/useOrders';
import { useRow } from '../../hooks/useRow';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { createStyles } from '../../theme/create-styles';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useOpenOrderForm } from '../orders/useOpenOrderForm';
import { buildRepeatParams } from '../orders/visit-form';

const DAYS_SHOWN_AFTER_END = 60;

export function WarrantiesSection({
  summaries,
}: {
  summaries: readonly OrderSummary[];
}): ReactElement | null {
  const { t } = useTranslation('clients');
  const today = useToday();
  const recentSummaries = summaries.filter(
    ({ finishedAt, warrantyDays }) =>
      finishedAt &&
      countDaysBetween(finishedAt, today) <= Math.max(...warrantyDays) + DAYS_SHOWN_AFTER_END,
  );
  const { orders } = useOrders(recentSummaries.map(({ id }) => id));
  const groups = listClientWarranties(
    orders.map((order) => applyCorrections(order)).filter(isCompletedOrder),
  );
  if (groups.length === 0) return null;
  return (
    <Section title={t('warranties.title')}>
      {groups.map((group) => (
        <WarrantyCard key={group.order.id} {...group} />
      ))}
    </Section>
  );
}

function WarrantyCard({ order, warranties }: OrderWarranties): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const styles = useStyles();
  const locale = useLocale();
  const today = useToday();
  const openOrderForm = useOpenOrderForm();
  const site = useRow('clientSites', order.clientSiteId);
  const origin = [
    t('common:orderNumber', { number: formatOrderNumber(order) }),
    formatDate(getExecutionDate(order), locale),
    site?.name,
  ];

  return (
    <Card>
      <Text variant="small" color="secondary">
        {origin.filter(Boolean).join(' · ')}
      </Text>
      {warranties.map(({ id, pestName, endDate }) => {
        const date = formatDate(endDate, locale);
        return (
          <View key={id} style={styles.warranty}>
            <Text variant="bodyStrong">{pestName}</Text>
            {endDate >= today ? (
              <Tag
                tone="success"
                icon="shield-check-outline"
                label={t('warranties.until', { date })}
              />
            ) : (
              <Tag icon="shield-off-outline" label={t('warranties.ended', { date })} />
            )}
          </View>
        );
      })}
      {warranties.some(({ endDate }) => endDate >= today) && (
        <Button
          variant="tonal"
          icon="shield-refresh-outline"
          label={t('warranties.return')}
          onPress={() => openOrderForm({ ...buildRepeatParams(order), parentOrderId: order.id })}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  warranty: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
