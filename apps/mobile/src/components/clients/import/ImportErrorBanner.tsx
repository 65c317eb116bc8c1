import type { ReactElement } from 'react';

import { hasErrorCode } from '@suindara/shared/api/api-error';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@suindara/shared/schemas/client-import';

import { useTranslation } from '../../../hooks/useTranslation';
import { translateError } from '../../../i18n/translate-error';
import { Banner } from '../../common/Banner';

export const IMPORT_LIMITS = {
  maxRows: MAX_IMPORT_ROWS,
  maxMegabytes: MAX_IMPORT_BYTES / 1024 ** 2,
};

export function ImportErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('clients');
  if (!error) return null;

  function describeError(): string {
    if (hasErrorCode(error, 'payload_too_large', 'import_too_many_rows'))
      return t('import.overLimit', IMPORT_LIMITS);
    const rowField =
      hasErrorCode(error, 'import_unreadable') && error.details.fieldErrors?.[0]?.field;
    return rowField
      ? t('import.unbalancedQuote', { rowNumber: rowField.replace('rows.', '') })
      : translateError(error);
  }

  return <Banner tone="error" message={describeError()} />;
}
