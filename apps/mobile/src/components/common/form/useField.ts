import { use, useCallback, useSyncExternalStore } from 'react';
import { type FieldValues, type RefCallBack, useController } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';

import type { FieldProps } from './field-props';
import type { FieldFrameProps } from './FieldFrame';
import { IsFormDisabledContext, useAppFormContext } from './form-context';

interface Field<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  /** Lets the form focus the control, and so scroll to it, when it is the first invalid one. */
  ref: RefCallBack;
  disabled: boolean;
  frameProps: FieldFrameProps;
  /** Makes Enter submit the form in a browser. On a phone the return key closes the keyboard. */
  submitProps: Pick<TextInputProps, 'onSubmitEditing' | 'blurOnSubmit'>;
}

/** Unlike `fieldState.error`, it does not render every field again at each submission. */
function useFieldError(name: string): string | undefined {
  const { subscribe, getFieldState } = useAppFormContext();
  const subscribeToErrors = useCallback(
    (callback: () => void) => subscribe({ formState: { errors: true }, callback }),
    [subscribe],
  );
  return useSyncExternalStore(subscribeToErrors, () => getFieldState(name).error?.message);
}

/** Connects a field component to its form. */
export function useField<Value, Values extends FieldValues, Output>({
  control,
  name,
  disabled,
  label,
  isOptional,
  hint,
  warning,
}: FieldProps<Values, Output>): Field<Value> {
  const { field } = useController({ control, name });
  const error = useFieldError(name);
  const { submit } = useAppFormContext();
  const isFormDisabled = use(IsFormDisabledContext);
  return {
    value: field.value ?? null,
    onChange: field.onChange,
    onBlur: field.onBlur,
    ref: field.ref,
    disabled: disabled ?? isFormDisabled,
    frameProps: { label, isOptional, hint, warning, error },
    submitProps: Platform.OS === 'web' ? { onSubmitEditing: submit, blurOnSubmit: false } : {},
  };
}
