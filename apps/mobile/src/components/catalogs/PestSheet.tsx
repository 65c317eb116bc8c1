import type { ReactElement } from 'react';

import { pestFieldsSchema } from '@suindara/shared/schemas/catalog';
import { MAX_WARRANTY_DAYS } from '@suindara/shared/schemas/limits';

import { useTranslation } from '../../hooks/useTranslation';
import { StepperField } from '../common/form/StepperField';
import { TextField } from '../common/form/TextField';
import type { CatalogEditorProps } from './catalog-types';
import { CatalogSheet } from './CatalogSheet';

const WARRANTY_STEP_DAYS = 15;
const NEW_PEST = { name: '', scientificName: null, defaultWarrantyDays: 30 };

export function PestSheet(editorProps: CatalogEditorProps<'pests'>): ReactElement {
  const { t } = useTranslation('catalogs', { keyPrefix: 'pests' });
  return (
    <CatalogSheet
      {...editorProps}
      table="pests"
      schema={pestFieldsSchema}
      defaultValues={editorProps.row ?? NEW_PEST}
    >
      {({ control }) => (
        <>
          <TextField
            control={control}
            name="scientificName"
            label={t('scientificName')}
            autoCorrect={false}
            isOptional
          />
          <StepperField
            control={control}
            name="defaultWarrantyDays"
            label={t('warrantyDays')}
            hint={t('warrantyHint')}
            step={WARRANTY_STEP_DAYS}
            max={MAX_WARRANTY_DAYS}
          />
        </>
      )}
    </CatalogSheet>
  );
}
