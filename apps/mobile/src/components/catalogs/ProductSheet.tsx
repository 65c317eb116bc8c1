import type { ReactElement } from 'react';

import { productFieldsSchema } from '@suindara/shared/schemas/catalog';

import { useTranslation } from '../../hooks/useTranslation';
import { FieldRow } from '../common/form/FieldRow';
import { TextField } from '../common/form/TextField';
import type { CatalogEditorProps } from './catalog-types';
import { CatalogSheet } from './CatalogSheet';

const NEW_PRODUCT = {
  name: '',
  activeIngredient: '',
  concentration: '',
  chemicalGroup: '',
  registrationNumber: '',
  antidote: '',
};

export function ProductSheet(editorProps: CatalogEditorProps<'products'>): ReactElement {
  const { t } = useTranslation('catalogs', { keyPrefix: 'products' });
  return (
    <CatalogSheet
      {...editorProps}
      table="products"
      subtitle={t('labelHint')}
      schema={productFieldsSchema}
      defaultValues={editorProps.row ?? NEW_PRODUCT}
    >
      {({ control }) => (
        <>
          <TextField control={control} name="activeIngredient" label={t('activeIngredient')} />
          <FieldRow>
            <TextField
              control={control}
              name="concentration"
              label={t('concentration')}
              hint={t('concentrationHint')}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <TextField control={control} name="chemicalGroup" label={t('chemicalGroup')} />
          </FieldRow>
          <TextField
            control={control}
            name="registrationNumber"
            kind="code"
            label={t('registrationNumber')}
            hint={t('registrationHint')}
          />
          <TextField
            control={control}
            name="antidote"
            label={t('antidote')}
            hint={t('antidoteHint')}
          />
        </>
      )}
    </CatalogSheet>
  );
}
