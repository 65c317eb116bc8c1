import type { ReactElement } from 'react';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { getLocalTime } from '@suindara/shared/formats/time-zone';
import { buildCompletionSnapshot } from '@suindara/shared/rules/completion-snapshot';

import { useCompany } from '../../../hooks/useCompany';
import { useFormatInstant } from '../../../hooks/useFormatInstant';
import { useLocale } from '../../../hooks/useLocale';
import { useRowReader } from '../../../hooks/useRowReader';
import { useTranslation } from '../../../hooks/useTranslation';
import type { IconName } from '../../../types/icon';
import { DetailItem } from '../../common/DetailItem';
import { useExecution } from '../execution-context';
import { useVisitContact } from '../useVisitContact';

type Fact = [icon: IconName, label: string, value: string | null];

/** The schedule, team, notes and history of the order. Facts without a value are left out. */
export function OrderFacts(): ReactElement[] {
  const { t } = useTranslation(['execution', 'common']);
  const locale = useLocale();
  const { timeZone } = useCompany();
  const rows = useRowReader();
  const formatInstant = useFormatInstant();
  const { order } = useExecution();
  const { phone, accessNotes } = useVisitContact(order);
  const { startedAt, finishedAt } = order;
  const { serviceNames, teamNames } =
    order.completionSnapshot ?? buildCompletionSnapshot(order, rows);

  const timing: Fact =
    startedAt && finishedAt
      ? [
          'calendar-check-outline',
          t('details.execution'),
          t('details.executionPeriod', {
            date: formatInstant(finishedAt, 'date'),
            startTime: getLocalTime(startedAt, timeZone),
            endTime: getLocalTime(finishedAt, timeZone),
          }),
        ]
      : [
          'calendar-clock-outline',
          t('details.schedule'),
          t('common:dateTime', {
            date: formatDate(order.scheduledDate, locale),
            time: order.scheduledTime,
          }),
        ];

  const facts: Fact[] = [
    timing,
    [
      'clipboard-list-outline',
      t(order.parentOrderId ? 'details.warrantyReturn' : 'details.services'),
      serviceNames.join(', '),
    ],
    ['key-outline', t('details.accessNotes'), finishedAt ? null : accessNotes],
    ['note-text-outline', t('details.officeNotes'), order.notes],
    ['account-hard-hat-outline', t('details.team'), teamNames.join(', ')],
    ['phone-outline', t('details.phone'), phone],
    ['note-edit-outline', t('finish.technicianNotes'), order.technicianNotes],
    ...order.visitAttempts.map(({ attemptedAt, memberName, reason, notes }): Fact => [
      'calendar-remove-outline',
      t('details.attempt', { date: formatInstant(attemptedAt), name: memberName }),
      [t(`attempt.reasons.${reason}`), notes].filter(Boolean).join(' · '),
    ]),
    ...order.orderCorrections.map(({ updatedAt, memberName, reason }): Fact => [
      'file-edit-outline',
      t('details.correction', { date: formatInstant(updatedAt, 'date'), name: memberName }),
      reason,
    ]),
  ];
  return facts.flatMap(([icon, label, value], index) =>
    value ? <DetailItem key={index} icon={icon} label={label} value={value} /> : [],
  );
}
