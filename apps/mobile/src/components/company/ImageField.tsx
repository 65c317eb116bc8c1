import type { ReactElement } from 'react';

import { useCompany } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../types/icon';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FieldFrame } from '../common/form/FieldFrame';
import { ImagePreview } from './ImagePreview';
import type { CompanyImageField } from './useCompanyForm';

interface ImageFieldProps {
  name: CompanyImageField;
  icon: IconName;
  addLabel: string;
  removalMessage: string;
  /** When false, a missing image blocks the certificate. */
  isOptional?: boolean;
  onSelect: () => unknown;
  onRemove: () => Promise<void>;
}

/** A saved image of the company, with the actions that add, replace and remove it. */
export function ImageField({
  name,
  icon,
  addLabel,
  removalMessage,
  isOptional,
  onSelect,
  onRemove,
}: ImageFieldProps): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const confirm = useConfirm();
  const isReadOnly = useIsReadOnly();
  const mediaKey = useCompany()[name];
  const field = t(`fields.${name}`);
  const selectLabel = mediaKey ? t('images.replace') : addLabel;
  const removeLabel = t('common:actions.remove');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('images.removeTitle', { field }),
      message: removalMessage,
      confirmLabel: removeLabel,
      isDestructive: true,
    });
    if (isConfirmed) await onRemove();
  }

  return (
    <FieldFrame
      label={field}
      isOptional={isOptional}
      warning={!mediaKey && !isOptional && t('hints.blocksCertificate')}
    >
      {mediaKey && <ImagePreview mediaKey={mediaKey} label={field} />}
      <ButtonRow>
        <Button
          variant={mediaKey ? 'outlined' : 'tonal'}
          icon={icon}
          label={selectLabel}
          aria-label={t('images.actionLabel', { action: selectLabel, field })}
          disabled={isReadOnly}
          onPress={onSelect}
        />
        {mediaKey && (
          <Button
            tone="error"
            icon="trash-can-outline"
            label={removeLabel}
            aria-label={t('images.actionLabel', { action: removeLabel, field })}
            disabled={isReadOnly}
            onPress={confirmRemoval}
          />
        )}
      </ButtonRow>
    </FieldFrame>
  );
}
