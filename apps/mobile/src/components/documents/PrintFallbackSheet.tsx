import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { PrimaryAction } from '../common/PrimaryAction';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** Why a browser has no PDF from the server. */
export type PrintFallbackReason = 'offline' | 'unsynced' | 'missingOnServer' | 'failed';

interface PrintFallbackSheetProps {
  reason: PrintFallbackReason;
  onPrint: () => Promise<void>;
  onClose: () => void;
}

export function PrintFallbackSheet({
  reason,
  onPrint,
  onClose,
}: PrintFallbackSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <Sheet
      title={t('share.title')}
      onClose={onClose}
      footer={
        <PrimaryAction
          icon="printer-outline"
          label={t('share.printOrSave')}
          onPress={() => onPrint().then(onClose)}
        />
      }
    >
      <Text>{t(`share.fallbackReasons.${reason}`)}</Text>
      <Text variant="small" color="secondary">
        {t('share.printHint')}
      </Text>
    </Sheet>
  );
}
