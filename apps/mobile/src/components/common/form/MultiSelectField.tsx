import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '../../../types/option';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

interface MultiSelectFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option[];
}

/** An array of values, as chips that toggle. */
export function MultiSelectField<Values extends FieldValues, Output>({
  options,
  ...fieldProps
}: MultiSelectFieldProps<Values, Output>): ReactElement {
  const field = useField<string[], Values, Output>(fieldProps);
  const selectedValues = field.value ?? [];

  function toggleValue(value: string): void {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selected) => selected !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <FieldFrame {...field.frameProps}>
      <ChipRow role="group" aria-label={fieldProps.label}>
        {options.map(({ value, label }, index) => (
          <Chip
            key={value}
            ref={index === 0 ? field.ref : undefined}
            label={label}
            isSelected={selectedValues.includes(value)}
            disabled={field.disabled}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
