import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatQuantity } from '@suindara/shared/formats/quantity';
import type { HeldWork } from '@suindara/shared/schemas/held-work';

import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useLocale } from '../../hooks/useLocale';
import { DetailItem } from '../common/DetailItem';

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function HeldWorkDetails({ heldWork }: { heldWork: HeldWork }): ReactElement {
  const { t } = useTranslation(['orders', 'common', 'execution']);
  const locale = useLocale();
  const formatInstant = useFormatInstant();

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
