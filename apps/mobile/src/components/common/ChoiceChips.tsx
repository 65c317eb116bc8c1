import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';

import type { Option } from '../../types/option';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface ChoiceChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  isScrollable?: boolean;
  disabled?: boolean;
  /** Receives the first chip. */
  ref?: Ref<View>;
}

/** A radio group of chips. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
  disabled,
  ref,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {options.map((option, index) => (
        <Chip
          key={String(option.value)}
          ref={index === 0 ? ref : undefined}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
