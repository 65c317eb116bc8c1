import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Sheet, type SheetProps } from '../Sheet';
import { Form } from './Form';
import { SubmitAction, type SubmitActionProps } from './SubmitAction';

/** A Sheet whose primary action submits `form`. The form's `onSubmit` closes it after saving. */
export function FormSheet<Input extends FieldValues, Output>(
  props: SheetProps & SubmitActionProps<Input, Output>,
): ReactElement {
  return (
    <Form form={props.form} isDisabled={!!props.disabledReason}>
      <GuardedSheet
        {...props}
        footer={
          <>
            <SubmitAction {...props} />
            {props.footer}
          </>
        }
      />
    </Form>
  );
}

/** Subscribes below the form's context, so that a change of form state renders no field. */
function GuardedSheet<Input extends FieldValues, Output>(
  props: SheetProps & SubmitActionProps<Input, Output>,
): ReactElement {
  const { isDirty } = useFormState({ control: props.form.control });
  return <Sheet hasUnsavedChanges={isDirty && !props.form.isSubmissionSlow} {...props} />;
}
