import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Stepper, type StepperProps } from '../Stepper';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

export function StepperField<Values extends FieldValues, Output>({
  min,
  max,
  step,
  ...fieldProps
}: FieldProps<Values, Output> & Pick<StepperProps, 'min' | 'max' | 'step'>): ReactElement {
  const field = useField<number, Values, Output>(fieldProps);
  return (
    <FieldFrame {...field.frameProps}>
      <Stepper
        ref={field.ref}
        label={fieldProps.label}
        value={field.value}
        min={min}
        max={max}
        step={step}
        disabled={field.disabled}
        hasError={!!field.frameProps.error}
        onChange={field.onChange}
        onSubmitEditing={field.submitProps.onSubmitEditing}
      />
    </FieldFrame>
  );
}
