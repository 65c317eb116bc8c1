import { type ReactElement, useRef } from 'react';
import { useController } from 'react-hook-form';
import type Svg from 'react-native-svg';
import { z } from 'zod';

import { signatureFieldsSchema } from '@suindara/shared/schemas/order-children';

import { useAppForm } from '../../hooks/useAppForm';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../i18n/i18n';
import { FormDialog } from '../common/form/FormDialog';
import { TextField } from '../common/form/TextField';
import { SignatureCanvas } from './SignatureCanvas';
import { isSignatureBlank, type Stroke } from './strokes';

const signatureFormSchema = signatureFieldsSchema.pick({ signerName: true }).extend({
  strokes: z.custom<readonly Stroke[]>().refine((strokes) => !isSignatureBlank(strokes), {
    error: () => i18n.t('execution:signature.blank'),
  }),
});

interface SignaturePadProps {
  title: string;
  defaultSignerName?: string | null;
  /** `bytes` is a PNG with a transparent background. A rejection is shown and keeps the ink. */
  onSave: (signature: { signerName: string; bytes: Uint8Array }) => Promise<unknown>;
  /** Called after a save and on dismissal. Must unmount the pad. */
  onClose: () => void;
}

async function renderPng(image: Svg): Promise<Uint8Array> {
  const base64 = await new Promise<string>((resolve) => image.toDataURL(resolve));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** A full-screen pad. It is open while it is mounted. */
export function SignaturePad({
  title,
  defaultSignerName,
  onSave,
  onClose,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation(['execution', 'common']);
  const imageRef = useRef<Svg>(null);
  const form = useAppForm({
    schema: signatureFormSchema,
    defaultValues: { signerName: defaultSignerName ?? '', strokes: [] },
    async onSubmit({ signerName }) {
      if (!imageRef.current) return;
      await onSave({ signerName, bytes: await renderPng(imageRef.current) });
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'strokes' });

  return (
    <FormDialog
      form={form}
      title={title}
      fields={
        <TextField
          control={form.control}
          name="signerName"
          kind="name"
          label={t('signature.signerName')}
          selectTextOnFocus
        />
      }
      secondaryAction={{
        icon: 'eraser',
        label: t('common:actions.clear'),
        onPress: () => field.onChange([]),
      }}
      onClose={onClose}
    >
      <SignatureCanvas
        strokes={field.value}
        onChange={field.onChange}
        imageRef={imageRef}
        error={fieldState.error?.message}
      />
    </FormDialog>
  );
}
