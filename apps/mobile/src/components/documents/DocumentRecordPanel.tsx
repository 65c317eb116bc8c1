import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePermission } from '../../hooks/usePermission';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { useCompanyDataUpdate } from './correction/useCompanyDataUpdate';
import { MissingItemList } from './MissingItemList';
import { RevisionList } from './RevisionList';
import { useComplianceWarnings } from './useComplianceWarnings';
import type { OrderDocument } from './useOrderDocument';

interface DocumentRecordPanelProps extends OrderDocument {
  /** Called before another screen or revision opens. */
  onNavigate?: () => void;
}

/** What the order's record lacks, its revisions, and the admin's ways to correct it. */
export function DocumentRecordPanel({
  onNavigate,
  ...orderDocument
}: DocumentRecordPanelProps): ReactElement {
  const { storedOrder, revision } = orderDocument;
  const { t } = useTranslation('documents');
  const { navigate, setParams } = useAppNavigation<'Documents'>();
  const canCorrect = usePermission('correctOrders');
  const readOnlyReason = useReadOnlyReason();
  const updateCompanyData = useCompanyDataUpdate(storedOrder);
  const warnings = useComplianceWarnings(orderDocument);

  function selectRevision(selectedRevision: number | undefined): void {
    onNavigate?.();
    setParams({ revision: selectedRevision?.toString() });
  }

  function openCorrectionForm(): void {
    selectRevision(undefined);
    navigate('OrderCorrection', { orderId: storedOrder.id });
  }

  return (
    <>
      {warnings.map((warning) => (
        <MissingItemList
          key={warning.title}
          {...warning}
          storedOrder={storedOrder}
          onNavigate={onNavigate}
        />
      ))}
      <Section title={t('revisions.title')} description={t('revisions.hint')}>
        <RevisionList storedOrder={storedOrder} revision={revision} onSelect={selectRevision} />
        {canCorrect && (
          <Button
            icon="pencil-outline"
            label={t('correction.title')}
            disabled={!!readOnlyReason}
            onPress={openCorrectionForm}
          />
        )}
        {canCorrect && updateCompanyData && (
          <Button
            label={t('correction.updateCompanyData')}
            disabled={!!readOnlyReason}
            onPress={updateCompanyData}
          />
        )}
        {canCorrect && !!readOnlyReason && (
          <Text variant="small" color="secondary" align="center">
            {readOnlyReason}
          </Text>
        )}
      </Section>
    </>
  );
}
