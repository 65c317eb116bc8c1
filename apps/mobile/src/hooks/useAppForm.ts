import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { createFormControl, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { reportError } from '../i18n/translate-error';
import { translateIssue } from '../i18n/translate-issue';
import { useAsyncAction } from './useAsyncAction';
import { useSnackbar } from './useSnackbar';

interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** A rejection becomes the form's `root` error, and the values stay in the fields. */
  onSubmit: (values: Output) => unknown;
}

/** It has no `watch` or `formState`: a component subscribes with `useWatch` or `useFormState`. */
export interface AppForm<Input extends FieldValues, Output = Input> extends Omit<
  ReturnType<typeof createFormControl<Input, unknown, Output>>,
  'watch'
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
  const latestSchema = useRef(schema);
  useLayoutEffect(() => {
    latestSchema.current = schema;
  });
  const [form] = useState(() =>
    createFormControl<Input, unknown, Output>({
      resolver: (...parameters) =>
        zodResolver(latestSchema.current, { error: (issue) => translateIssue(issue) })(
          ...parameters,
        ),
      defaultValues,
    }),
  );

  const showSnackbar = useSnackbar();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const message = reportError(error);
      // The user may have closed the form during a slow submission.
      if (isMounted.current) form.setError('root', { message });
      else showSnackbar(message, { isError: true });
    }
  }

  const { run, isSlow } = useAsyncAction(() => form.handleSubmit(submitValues)());

  // Extending the object in place keeps its identity stable for dependency arrays.
  return Object.assign(form, { submit: run, isSubmissionSlow: isSlow });
}
