import { createContext, use } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { AppForm } from '../../../hooks/useAppForm';

export const AppFormContext = createContext<unknown>(null);
export const IsFormDisabledContext = createContext(false);

/** The enclosing Form's form. Unlike `useFormContext`, it causes no render. */
export function useAppFormContext<Values extends FieldValues>(): AppForm<Values> {
  return use(AppFormContext) as AppForm<Values>;
}
