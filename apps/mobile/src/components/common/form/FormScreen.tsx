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
export function FormScreen<Input extends FieldValues, Output>(
  props: ScreenProps & SubmitActionProps<Input, Output>,
): ReactElement {
  const { form, disabledReason, footer } = props;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useUnsavedChangesGuard(isDirty && !isSubmitting);

  return (
    <Form form={form} isDisabled={!!disabledReason}>
      <Screen
        {...props}
        footer={
          <>
            <SubmitAction {...props} />
            {footer}
          </>
        }
      />
    </Form>
  );
}
