import { useRef } from 'react';

import { type CompanyFields, companyFieldsSchema } from '@suindara/shared/schemas/company';
import { buildMediaKey } from '@suindara/shared/schemas/media';

import { type AppForm, useAppForm } from '../../hooks/useAppForm';
import { useCompany } from '../../hooks/useCompany';
import { useSaveOperations } from '../../hooks/useSaveOperations';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import type { MediaFile } from '../../sync/operation-draft';

export type CompanyImageField = 'techSignaturePath' | 'repSignaturePath' | 'logoPath';

export interface CompanyForm {
  form: AppForm<CompanyFields>;
  /** Saves at once; null removes the image. */
  saveImage: (field: CompanyImageField, bytes: Uint8Array | null) => Promise<void>;
}

export function useCompanyForm(): CompanyForm {
  const { t } = useTranslation();
  const { random } = useServices();
  const company = useCompany();
  const saveOperations = useSaveOperations();
  const showSnackbar = useSnackbar();
  const loadedFields = useRef<CompanyFields>(company);
  const form = useAppForm({
    schema: companyFieldsSchema,
    defaultValues: company,
    onSubmit: async (fields) => resetForm(await saveChanges(pickEditedFields(fields))),
  });

  /** The other fields may have been changed on another device since the form was loaded. */
  function pickEditedFields(fields: CompanyFields): Partial<CompanyFields> {
    return Object.fromEntries(
      Object.entries(fields).filter(
        ([name, value]) => value !== loadedFields.current[name as keyof CompanyFields],
      ),
    );
  }

  function resetForm(savedFields: CompanyFields): void {
    loadedFields.current = savedFields;
    form.reset(savedFields);
  }

  async function saveChanges(
    changes: Partial<CompanyFields>,
    media?: MediaFile[],
  ): Promise<CompanyFields> {
    const payload = companyFieldsSchema.parse({ ...company, ...changes });
    await saveOperations([{ table: 'companies', rowId: company.id, op: 'upsert', payload }], media);
    showSnackbar(t('saved'));
    return payload;
  }

  async function saveImage(field: CompanyImageField, bytes: Uint8Array | null): Promise<void> {
    const mediaKey = buildMediaKey(
      field === 'logoPath' ? 'logos' : 'signatures',
      random.createId(),
    );
    // Typed values go in the same operation: orders that were waiting for this signature take their
    // issuerSnapshot from it, and would otherwise lack the signer's name and registration.
    const { data: typedFields } = companyFieldsSchema.safeParse(form.getValues());
    const savedFields = await saveChanges(
      { ...(typedFields && pickEditedFields(typedFields)), [field]: bytes && mediaKey },
      bytes ? [{ mediaKey, bytes }] : [],
    );
    if (typedFields) resetForm(savedFields);
  }

  return { form, saveImage };
}
