import { memo, type ReactElement } from 'react';

import { DOCUMENT_TYPES, type DocumentType } from '@suindara/shared/schemas/document';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { ChoiceChips } from '../common/ChoiceChips';

export const DocumentTypeChips = memo(function DocumentTypeChips({
  selectedType,
}: {
  selectedType: DocumentType;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { setParams } = useAppNavigation<'Documents'>();
  return (
    <ChoiceChips
      isScrollable
      label={t('typeLabel')}
      options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
      value={selectedType}
      onChange={(type) => setParams({ type })}
    />
  );
});
