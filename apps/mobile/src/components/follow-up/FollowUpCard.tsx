import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import type { FollowUp } from '@suindara/shared/rules/follow-up';
import { isOpenOrder } from '@suindara/shared/rules/order-status';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useLocale } from '../../hooks/useLocale';
import { useOrder } from '../../hooks/useOrder';
import type { OrderSummary } from '../../storage/order-summary';
import { createStyles } from '../../theme/create-styles';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { IconLine } from '../orders/IconLine';
import { ORDER_FLAG_APPEARANCE } from '../orders/order-flag-appearance';
import { useOrderLabels } from '../orders/useOrderLabels';
import { useFollowUpActions } from './useFollowUpActions';

const DESKTOP_ACTIONS_WIDTH = 340;

const APPEARANCE_BY_KIND = {
  ...ORDER_FLAG_APPEARANCE,
  warrantyEnding: { tone: 'primary', icon: 'shield-alert-outline' },
  cleaningDue: { tone: 'primary', icon: 'water-outline' },
} as const;

export function FollowUpCard({ followUp }: { followUp: FollowUp<OrderSummary> }): ReactElement {
  const { t } = useTranslation(['followUp', 'execution']);
  const styles = useStyles();
  const locale = useLocale();
  const isDesktop = useIsDesktop();
  const { navigate } = useAppNavigation();
  const { kind, order, dueDate, serviceTypeIds } = followUp;
  const { numberLabel, clientName, serviceNames } = useOrderLabels({ ...order, serviceTypeIds });
  const attempt = useOrder(kind === 'notPerformed' ? order.id : null).order?.visitAttempts.at(-1);
  const { scheduleVisit, openWhatsApp } = useFollowUpActions(followUp, serviceNames);

  return (
    <Card
      role="group"
      aria-label={clientName}
      style={[styles.card, isDesktop && styles.desktopCard]}
    >
      <Touchable
        onPress={() => navigate('OrderDetail', { orderId: order.id })}
        style={styles.details}
      >
        <Tag
          {...APPEARANCE_BY_KIND[kind]}
          label={t(`dueDates.${kind}`, { date: formatDate(dueDate, locale) })}
        />
        <Text variant="heading">{clientName}</Text>
        <IconLine icon="map-marker-outline" text={order.address} />
        <IconLine icon="clipboard-text-outline" text={`${numberLabel} · ${serviceNames}`} />
        {attempt && (
          <IconLine
            icon="message-alert-outline"
            text={[t(`execution:attempt.reasons.${attempt.reason}`), attempt.notes]
              .filter(Boolean)
              .join(' · ')}
          />
        )}
      </Touchable>
      <View style={isDesktop ? styles.desktopActions : styles.actions}>
        <ButtonRow>
          <Button icon="whatsapp" label={t('whatsApp')} onPress={openWhatsApp} />
          <Button
            variant="tonal"
            label={t(isOpenOrder(order) ? 'reschedule' : 'schedule')}
            onPress={scheduleVisit}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  card: { gap: 0, padding: 0 },
  desktopCard: { flexDirection: 'row', alignItems: 'center' },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    padding: spacing.card,
    borderRadius: radii.card,
  },
  actions: { padding: spacing.card, paddingTop: 0 },
  desktopActions: { width: DESKTOP_ACTIONS_WIDTH, padding: spacing.card },
}));
