import type { ReactElement } from 'react';

import type { HeldWork } from '@suindara/shared/schemas/held-work';

import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useTranslation } from '../../hooks/useTranslation';
import { DetailItem } from '../common/DetailItem';
import { PhotoGrid } from '../execution/photos/PhotoGrid';
import { useFormatApplication } from '../execution/products/useFormatApplication';
import { SignatureCard } from '../execution/signatures/SignatureCard';

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function HeldWorkDetails({ heldWork }: { heldWork: HeldWork }): ReactElement {
  const { t } = useTranslation(['orders', 'execution']);
  const formatApplication = useFormatApplication();
  const formatInstant = useFormatInstant();

  const linesByLabel = {
    [t('heldWork.finishedAt')]: [heldWork.finishedAt && formatInstant(heldWork.finishedAt)],
    [t('flags.notPerformed')]: heldWork.visitAttempts.map(({ attemptedAt, reason, notes }) =>
      joinParts(formatInstant(attemptedAt), t(`execution:attempt.reasons.${reason}`), notes),
    ),
    [t('execution:tabs.pests')]: heldWork.orderPests.map(({ pestName }) => pestName),
    [t('execution:tabs.products')]: heldWork.productApplications.map((row) =>
      joinParts(
        row.productSnapshot.name,
        formatApplication(row),
        t('execution:products.batchSummary', { batch: row.batch, batchExpiry: row.batchExpiry }),
      ),
    ),
    [t('execution:tabs.equipment')]: heldWork.equipmentInstalls.map((row) =>
      joinParts(`${row.quantity} × ${row.equipmentSnapshot.name}`, row.location, row.value),
    ),
    [t('execution:finish.technicianNotes')]: [heldWork.technicianNotes],
  };

  return (
    <>
      {Object.entries(linesByLabel)
        .filter(([, lines]) => lines.some(Boolean))
        .map(([label, lines]) => (
          <DetailItem key={label} label={label} value={lines.join('\n')} />
        ))}
      {heldWork.photos.length > 0 && <PhotoGrid photos={heldWork.photos} />}
      {heldWork.signatures.map((signature) => (
        <SignatureCard key={signature.id} signature={signature} />
      ))}
    </>
  );
}
