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
  return (
    <Form form={props.form} isDisabled={!!props.disabledReason}>
      <GuardedScreen {...props} />
    </Form>
  );
}

/** Subscribes below the form's context, so that a change of form state renders no field. */
function GuardedScreen<Input extends FieldValues, Output>(
  props: ScreenProps & SubmitActionProps<Input, Output>,
): ReactElement {
  const { form, footer } = props;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useUnsavedChangesGuard(isDirty && !isSubmitting);

  return (
    <Screen
      isContentDeferred
      {...props}
      footer={
        <>
          <SubmitAction {...props} />
          {footer}
        </>
      }
    />
  );
}
