import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../types/option';
import { ChoiceChips } from '../common/ChoiceChips';

interface TechnicianFilterProps {
  options: Option[];
  value: string | null;
  onChange: (technicianId: string | null) => void;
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
      options={[{ value: null, label: t('common:all') }, ...options]}
    />
  );
});
