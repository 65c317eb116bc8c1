import { memo, type ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import type { Option } from '../../types/option';
import { ChoiceChips } from '../common/ChoiceChips';

const MAX_FULL_NAMES = 3;

interface TechnicianFilterProps {
  options: Option[];
  value: string | null;
  onChange: (technicianId: string | null) => void;
}

/** First names, when full ones would take several lines and no two are the same. */
function shortenLabels(options: Option[]): Option[] {
  const shortOptions = options.map(({ value, label }) => ({
    value,
    label: label.replace(/ .*/, ''),
  }));
  const isUnambiguous = new Set(shortOptions.map(({ label }) => label)).size === options.length;
  return options.length > MAX_FULL_NAMES && isUnambiguous ? shortOptions : options;
}

/** Renders nothing unless there is a choice. */
export const TechnicianFilter = memo(function TechnicianFilter({
  options,
  ...choiceProps
}: TechnicianFilterProps): ReactElement | null {
  const { t } = useTranslation(['agenda', 'common']);
  if (options.length < 2) return null;
  return (
    <ChoiceChips
      {...choiceProps}
      isScrollable
      label={t('filterByTechnician')}
      options={[{ value: null, label: t('common:all') }, ...shortenLabels(options)]}
    />
  );
});
