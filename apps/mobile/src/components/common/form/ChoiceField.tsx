import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '../../../types/option';
import { ChoiceChips } from '../ChoiceChips';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

interface ChoiceFieldProps<Value, Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option<Value>[];
  /** Called after the user's choice is stored, to fill in dependent fields. */
  onChange?: (value: Value) => void;
}

/** One value from a few, as chips. */
export function ChoiceField<Value, Values extends FieldValues, Output>({
  options,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value, Values, Output>): ReactElement {
  const field = useField<Value, Values, Output>(fieldProps);
  return (
    <FieldFrame {...field.frameProps}>
      <ChoiceChips
        ref={field.ref}
        label={fieldProps.label}
        options={options}
        value={field.value}
        disabled={field.disabled}
        onChange={(value) => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </FieldFrame>
  );
}
