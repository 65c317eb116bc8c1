import type { ReactElement } from 'react';

import type { ReadingValue } from '@suindara/shared/rules/execution/station-readings';

import { useTranslation } from '../../hooks/useTranslation';
import { Tag } from '../common/Tag';
import { getReadingTone } from './reading-tone';

interface ReadingTagProps {
  reading: ReadingValue;
  /** Introduces a value that starts with a number, which says nothing alone. */
  valueLabel: string | null;
}

export function ReadingTag({ reading, valueLabel }: ReadingTagProps): ReactElement {
  const { t } = useTranslation('stations');
  const { value } = reading;
  const label = valueLabel && /^\d/.test(value) ? `${valueLabel}: ${value}` : value;
  return <Tag tone={getReadingTone(reading)} label={label || t('notRead')} />;
}
