import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import type { AppForm } from '../../../hooks/useAppForm';
import { useTranslation } from '../../../hooks/useTranslation';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { FullScreenDialog } from '../FullScreenDialog';
import { Form } from './Form';

interface FormDialogProps<Input extends FieldValues, Output> {
  form: AppForm<Input, Output>;
  title: string;
  fields: ReactNode;
  /** Shown beside Save. */
  secondaryAction: ButtonProps;
  onClose: () => void;
  children: ReactNode;
}

/** A FullScreenDialog whose controls submit `form`. The form's `onSubmit` closes it after saving. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  fields,
  secondaryAction,
  ...dialogProps
}: FormDialogProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { errors, isDirty } = useFormState({ control: form.control });
  return (
    <Form form={form}>
      <FullScreenDialog
        {...dialogProps}
        hasUnsavedChanges={isDirty}
        controls={
          <>
            {errors.root && <Banner tone="error" message={errors.root.message} />}
            {fields}
            <ButtonRow>
              <Button {...secondaryAction} />
              <Button
                variant="filled"
                icon="check"
                label={t('actions.save')}
                isLoading={form.isSubmissionSlow}
                onPress={form.submit}
              />
            </ButtonRow>
          </>
        }
      />
    </Form>
  );
}
