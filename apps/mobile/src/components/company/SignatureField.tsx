import { type ReactElement, useState } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { SignaturePad } from '../signature/SignaturePad';
import { ImageField } from './ImageField';
import type { CompanyForm } from './useCompanyForm';

const SIGNER_NAME_FIELDS = {
  techSignaturePath: 'techManagerName',
  repSignaturePath: 'representativeName',
} as const;

interface SignatureFieldProps extends CompanyForm {
  name: keyof typeof SIGNER_NAME_FIELDS;
}

export function SignatureField({ name, form, saveImage }: SignatureFieldProps): ReactElement {
  const { t } = useTranslation('company');
  const [isPadOpen, setIsPadOpen] = useState(false);
  const signerNameField = SIGNER_NAME_FIELDS[name];
  return (
    <>
      <ImageField
        name={name}
        icon="draw"
        addLabel={t('images.sign')}
        removalMessage={t('images.removeSignatureMessage')}
        onSelect={() => setIsPadOpen(true)}
        onRemove={() => saveImage(name, null)}
      />
      {isPadOpen && (
        <SignaturePad
          title={t(`fields.${name}`)}
          defaultSignerName={form.getValues(signerNameField) ?? ''}
          onSave={({ signerName, bytes }) => {
            form.setValue(signerNameField, signerName, { shouldDirty: true });
            return saveImage(name, bytes);
          }}
          onClose={() => setIsPadOpen(false)}
        />
      )}
    </>
  );
}
