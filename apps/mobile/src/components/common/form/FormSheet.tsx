import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Sheet, type SheetProps } from '../Sheet';
import { Form } from './Form';
import { SubmitAction, type SubmitActionProps } from './SubmitAction';

/** A Sheet whose primary action submits `form`. The form's `onSubmit` closes it after saving. */
export function FormSheet<Input extends FieldValues, Output>(
  props: SheetProps & SubmitActionProps<Input, Output>,
): ReactElement {
  const { form, disabledReason, footer } = props;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  return (
    <Form form={form} isDisabled={!!disabledReason}>
      <Sheet
        hasUnsavedChanges={isDirty && !isSubmitting}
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
