import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { reportError } from '../i18n/translate-error';
import { translateIssue } from '../i18n/translate-issue';
import { useAsyncAction } from './useAsyncAction';

interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** A rejection becomes the form's `root` error, and the values stay in the fields. */
  onSubmit: (values: Output) => unknown;
}

export interface AppForm<Input extends FieldValues, Output = Input> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => void;
  isSubmissionSlow: boolean;
}

/** react-hook-form with a zod schema, translated messages and a `submit` that saves once. */
export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: (issue) => translateIssue(issue) }),
    defaultValues,
  });

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: reportError(error) });
    }
  }

  const { run, isSlow } = useAsyncAction(() => form.handleSubmit(submitValues)());

  // Extending the object in place keeps its identity stable for dependency arrays.
  return Object.assign(form, { submit: run, isSubmissionSlow: isSlow });
}
