import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type AppForm, useAppForm } from '../../../hooks/useAppForm';
import { useEditorActions, useEditorDraft } from './editor-context';

/** Stores each change of `form`, and restores the input after the app was killed. */
export function useDraftPersistence<Input extends FieldValues, Output>(
  form: AppForm<Input, Output>,
): void {
  const { restoredValues, saveDraft } = useEditorDraft();
  useEffect(() => {
    if (restoredValues) form.reset(restoredValues as Input, { keepDefaultValues: true });
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => void saveDraft(values),
    });
  }, [form, restoredValues, saveDraft]);
}

/** The usual form of an editor: its input is kept as a draft, and a save closes the editor. */
export function useDraftForm<Input extends FieldValues, Output>(
  options: Parameters<typeof useAppForm<Input, Output>>[0],
): AppForm<Input, Output> {
  const { closeEditor } = useEditorActions();
  const form = useAppForm<Input, Output>({
    ...options,
    async onSubmit(values) {
      await options.onSubmit(values);
      closeEditor();
    },
  });
  useDraftPersistence(form);
  return form;
}
