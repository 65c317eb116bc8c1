import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import type { AppForm } from '../../../hooks/useAppForm';

export const FormBehaviorContext = createContext<{ submit?: () => void; isDisabled: boolean }>({
  isDisabled: false,
});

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
  const { submit } = form;
  const behavior = useMemo(() => ({ submit, isDisabled }), [submit, isDisabled]);
  return (
    <FormProvider {...form}>
      <FormBehaviorContext value={behavior}>{children}</FormBehaviorContext>
    </FormProvider>
  );
}
