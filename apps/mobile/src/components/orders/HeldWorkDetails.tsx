import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { formatQuantity } from '@suindara/shared/formats/quantity';
import { getLocalDate, getLocalTime } from '@suindara/shared/formats/time-zone';
import type { HeldWork } from '@suindara/shared/schemas/held-work';

import { useCompany } from '../../hooks/useCompany';
import { useLocale } from '../../hooks/useLocale';
import { DetailItem } from '../common/DetailItem';

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function HeldWorkDetails({ heldWork }: { heldWork: HeldWork }): ReactElement {
  const { t } = useTranslation(['orders', 'common', 'execution']);
  const locale = useLocale();
  const { timeZone } = useCompany();

  function formatInstant(instant: string): string {
    const date = formatDate(getLocalDate(instant, timeZone), locale);
    return t('common:dateTime', { date, time: getLocalTime(instant, timeZone) });
  }

  const linesByLabel = {
    [t('heldWork.finishedAt')]: [heldWork.finishedAt && formatInstant(heldWork.finishedAt)],
    [t('flags.notPerformed')]: heldWork.visitAttempts.map(({ attemptedAt, reason, notes }) =>
      joinParts(formatInstant(attemptedAt), t(`execution:attempt.reasons.${reason}`), notes),
    ),
    [t('heldWork.pests')]: heldWork.orderPests.map(({ pestName }) => pestName),
    [t('heldWork.products')]: heldWork.productApplications.map((row) =>
      joinParts(
        row.productSnapshot.name,
        `${formatQuantity(row.quantity, locale)} ${t(`execution:products.units.${row.unit}`)}`,
        row.dilution,
        t('heldWork.batch', { batch: row.batch, batchExpiry: row.batchExpiry }),
        row.area,
      ),
    ),
    [t('heldWork.equipment')]: heldWork.equipmentInstalls.map((row) =>
      joinParts(`${row.quantity} × ${row.equipmentSnapshot.name}`, row.location, row.value),
    ),
    [t('heldWork.notes')]: [heldWork.technicianNotes],
  };

  return (
    <>
      {Object.entries(linesByLabel)
        .filter(([, lines]) => lines.some(Boolean))
        .map(([label, lines]) => (
          <DetailItem key={label} label={label} value={lines.join('\n')} />
        ))}
    </>
  );
}
