import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useTranslation } from '../../hooks/useTranslation';
import { ChoiceChips } from '../common/ChoiceChips';
import { useAppFormContext } from '../common/form/form-context';

type Suggestion = string | number;

interface SuggestionChipsProps {
  /** The field that a chip fills. Another control shows the field and its error. */
  name: string;
  options: readonly { value: Suggestion; label: string }[];
  onChange?: () => void;
}

/** One-tap values for a field that can also be typed. */
export function SuggestionChips({
  name,
  options,
  onChange,
}: SuggestionChipsProps): ReactElement | null {
  const { t } = useTranslation('execution');
  const { control, setValue } = useAppFormContext<Record<string, Suggestion>>();
  const currentValue = useWatch({ control, name });
  if (options.length === 0) return null;
  return (
    <ChoiceChips
      label={t('suggestions')}
      options={options}
      value={currentValue}
      onChange={(value) => {
        setValue(name, value, { shouldDirty: true, shouldValidate: true });
        onChange?.();
      }}
    />
  );
}
