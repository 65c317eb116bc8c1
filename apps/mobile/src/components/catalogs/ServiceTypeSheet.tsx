import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { serviceTypeFieldsSchema } from '@suindara/shared/schemas/catalog';

import { useTranslation } from '../../hooks/useTranslation';
import { SelectField } from '../common/form/SelectField';
import { TextField } from '../common/form/TextField';
import type { CatalogEditorProps } from './catalog-types';
import { CatalogSheet } from './CatalogSheet';
import { CategoryField } from './CategoryField';

type ServiceTypeFields = z.infer<typeof serviceTypeFieldsSchema>;

const COMMON_INTERVALS_MONTHS = [1, 2, 3, 4, 6, 12, 24];

const NEW_SERVICE_TYPE: ServiceTypeFields = {
  name: '',
  category: 'pest_control',
  defaultInstructions: null,
  cleaningIntervalMonths: 6,
};

const formSchema = serviceTypeFieldsSchema.overwrite((fields) =>
  fields.category === 'cleaning' ? fields : { ...fields, cleaningIntervalMonths: null },
);

export function ServiceTypeSheet(editorProps: CatalogEditorProps<'serviceTypes'>): ReactElement {
  const { t } = useTranslation('catalogs', { keyPrefix: 'serviceTypes' });
  return (
    <CatalogSheet
      {...editorProps}
      table="serviceTypes"
      schema={formSchema}
      defaultValues={editorProps.row ?? NEW_SERVICE_TYPE}
    >
      {({ control }) => (
        <>
          <CategoryField />
          <CleaningIntervalField control={control} />
          <TextField
            control={control}
            name="defaultInstructions"
            label={t('instructions')}
            hint={t('instructionsHint')}
            multiline
            isOptional
          />
        </>
      )}
    </CatalogSheet>
  );
}

function CleaningIntervalField({
  control,
}: {
  control: Control<ServiceTypeFields>;
}): ReactElement | null {
  const { t } = useTranslation('catalogs', { keyPrefix: 'serviceTypes' });
  const [category, currentInterval] = useWatch({
    control,
    name: ['category', 'cleaningIntervalMonths'],
  });
  if (category !== 'cleaning') return null;

  const intervals = new Set([null, ...COMMON_INTERVALS_MONTHS, currentInterval]);
  return (
    <SelectField
      control={control}
      name="cleaningIntervalMonths"
      label={t('cleaningInterval')}
      hint={t('cleaningIntervalHint')}
      options={[...intervals].map((count) => ({
        value: count,
        label: count === null ? t('noInterval') : t('interval', { count }),
      }))}
    />
  );
}
