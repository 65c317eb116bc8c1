import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, useForm } from 'react-hook-form';

import type { AppForm } from '../../../hooks/useAppForm';
import { AppFormContext, IsFormDisabledContext } from './form-context';

interface FormProps<Input extends FieldValues, Output> {
  form: AppForm<Input, Output>;
  /** Disables every field. */
  isDisabled?: boolean;
  children: ReactNode;
}

/** Provides `form` to the fields below it. FormScreen and FormSheet include it. */
export function Form<Input extends FieldValues, Output>({
  form,
  isDisabled = false,
  children,
}: FormProps<Input, Output>): ReactElement {
  // useForm renders its caller again after mounting. Here that render skips `children`.
  const methods = useForm({ formControl: form.formControl });
  return (
    <FormProvider {...methods}>
      <AppFormContext value={form}>
        <IsFormDisabledContext value={isDisabled}>{children}</IsFormDisabledContext>
      </AppFormContext>
    </FormProvider>
  );
}
