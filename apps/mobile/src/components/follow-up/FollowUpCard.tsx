import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import type { FollowUp } from '@suindara/shared/rules/follow-up';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useLocale } from '../../hooks/useLocale';
import { useOrder } from '../../hooks/useOrder';
import { useTranslation } from '../../hooks/useTranslation';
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
import { useFollowUpMessage } from './useFollowUpMessage';
import { useVisitProposal } from './useVisitProposal';

const DESKTOP_ACTIONS_WIDTH = 360;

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
  const { numberLabel, clientName, technicianName, serviceNames } = useOrderLabels({
    ...order,
    serviceTypeIds,
  });
  const attempt = useOrder(kind === 'notPerformed' ? order.id : null).order?.visitAttempts.at(-1);
  const openWhatsApp = useFollowUpMessage(followUp, serviceNames);
  const { acceptAction, editProposal } = useVisitProposal(followUp);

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
        <IconLine icon="account-outline" text={technicianName} />
        {attempt && (
          <IconLine
            icon="message-alert-outline"
            text={[t(`execution:attempt.reasons.${attempt.reason}`), attempt.notes]
              .filter(Boolean)
              .join(' · ')}
          />
        )}
      </Touchable>
      <View style={[styles.actions, isDesktop && styles.desktopActions]}>
        <ButtonRow>
          <Button icon="whatsapp" label={t('whatsApp')} onPress={openWhatsApp} />
          <Button label={t('pickDate')} onPress={editProposal} />
        </ButtonRow>
        {acceptAction && <Button variant="tonal" {...acceptAction} />}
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
  actions: { gap: spacing.sm, padding: spacing.card, paddingTop: 0 },
  desktopActions: { width: DESKTOP_ACTIONS_WIDTH, paddingTop: spacing.card },
}));
