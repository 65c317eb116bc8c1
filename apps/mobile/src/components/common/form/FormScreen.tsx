import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { Screen, type ScreenProps } from '../Screen';
import { Form } from './Form';
import { SubmitAction, type SubmitActionProps } from './SubmitAction';

/**
 * A Screen whose primary action submits `form`, and which asks before unsaved input is lost.
 * An `onSubmit` that stays on the screen marks the input as saved with `form.reset`.
 */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitTone,
  disabledReason,
  footer,
  ...screenProps
}: ScreenProps & SubmitActionProps<Input, Output>): ReactElement {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useUnsavedChangesGuard(isDirty && !isSubmitting);

  return (
    <Form form={form} isDisabled={!!disabledReason}>
      <Screen
        {...screenProps}
        footer={
          <>
            <SubmitAction
              form={form}
              submitLabel={submitLabel}
              submitTone={submitTone}
              disabledReason={disabledReason}
            />
            {footer}
          </>
        }
      />
    </Form>
  );
}
