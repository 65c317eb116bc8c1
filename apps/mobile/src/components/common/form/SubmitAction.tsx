import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import type { AppForm } from '../../../hooks/useAppForm';
import { useTranslation } from '../../../hooks/useTranslation';
import type { Tone } from '../../../theme/colors';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { Banner } from '../Banner';
import { PrimaryAction } from '../PrimaryAction';
import { Text } from '../Text';

export interface SubmitActionProps<Input extends FieldValues, Output> {
  form: AppForm<Input, Output>;
  /** Defaults to "Save". */
  submitLabel?: string;
  submitTone?: Tone;
  /** Disables the form and is shown above the action. */
  disabledReason?: string | null;
}

/** A form's primary action, below the error of the last failed submission. */
export function SubmitAction<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitTone,
  disabledReason,
}: SubmitActionProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      {errors.root && <Banner tone="error" message={errors.root.message} />}
      {/* A phone scrolls to an invalid field only when it is a text input. */}
      {!errors.root && Object.keys(errors).length > 0 && (
        <Text
          variant="small"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color="error"
          align="center"
        >
          {t('fields.hasErrors')}
        </Text>
      )}
      <PrimaryAction
        label={submitLabel ?? t('actions.save')}
        tone={submitTone}
        disabledReason={disabledReason}
        isLoading={form.isSubmissionSlow}
        onPress={form.submit}
      />
    </>
  );
}
