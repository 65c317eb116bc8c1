import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { applyCorrections } from '@suindara/shared/rules/corrections';
import { listMissingRegulatedItems } from '@suindara/shared/rules/document-requirements';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { usePermission } from '../../hooks/usePermission';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { useCompanyDataUpdate } from './correction/useCompanyDataUpdate';
import { MissingItemList } from './MissingItemList';
import { RevisionList } from './RevisionList';
import type { OrderDocument } from './useOrderDocument';

interface DocumentRecordPanelProps extends OrderDocument {
  /** Called before another screen or revision opens. */
  onNavigate?: () => void;
}

/** What the order's record lacks, its revisions, and the admin's ways to correct it. */
export function DocumentRecordPanel({
  storedOrder,
  type,
  revision,
  onNavigate,
}: DocumentRecordPanelProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { navigate, setParams } = useAppNavigation<'Documents'>();
  const canCorrect = usePermission('correctOrders');
  const isReadOnly = useIsReadOnly();
  const updateCompanyData = useCompanyDataUpdate(storedOrder);
  const missingItems = listMissingRegulatedItems(type, applyCorrections(storedOrder));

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
      {missingItems.length > 0 && (
        <MissingItemList
          title={t('regulated.title', { count: missingItems.length })}
          description={t('regulated.hint')}
          items={missingItems}
          storedOrder={storedOrder}
          onNavigate={onNavigate}
        />
      )}
      <Section title={t('revisions.title')} description={t('revisions.hint')}>
        <RevisionList storedOrder={storedOrder} revision={revision} onSelect={selectRevision} />
        {canCorrect && (
          <Button
            icon="pencil-outline"
            label={t('correction.title')}
            disabled={isReadOnly}
            onPress={openCorrectionForm}
          />
        )}
        {canCorrect && updateCompanyData && (
          <Button
            label={t('companyUpdate.action')}
            disabled={isReadOnly}
            onPress={updateCompanyData}
          />
        )}
        {canCorrect && isReadOnly && (
          <Text variant="small" color="secondary" align="center">
            {t('common:readOnlyReason')}
          </Text>
        )}
      </Section>
    </>
  );
}
