import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Sheet, type SheetProps } from '../Sheet';
import { Form } from './Form';
import { SubmitAction, type SubmitActionProps } from './SubmitAction';

/** A Sheet whose primary action submits `form`. The form's `onSubmit` closes it after saving. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitTone,
  disabledReason,
  footer,
  ...sheetProps
}: SheetProps & SubmitActionProps<Input, Output>): ReactElement {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  return (
    <Form form={form} isDisabled={!!disabledReason}>
      <Sheet
        hasUnsavedChanges={isDirty && !isSubmitting}
        {...sheetProps}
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
