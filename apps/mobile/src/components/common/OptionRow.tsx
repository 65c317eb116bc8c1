import type { ReactElement } from 'react';

import type { Option } from '../../types/option';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps extends Pick<Option, 'label' | 'description'> {
  role?: keyof typeof ICONS;
  isChecked: boolean;
  /** Marks the row that Enter selects. */
  isHighlighted?: boolean;
  onPress: () => unknown;
}

/** A radio button or a checkbox as a full-width row. */
export function OptionRow({
  label,
  description,
  role = 'radio',
  isChecked,
  isHighlighted,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      title={label}
      description={description}
      isSelected={isHighlighted}
      leading={
        <Icon
          name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
          color={isChecked ? 'primary' : 'secondary'}
        />
      }
      trailing={null}
      onPress={onPress}
    />
  );
}
