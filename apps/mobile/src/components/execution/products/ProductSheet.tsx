import type { ReactElement } from 'react';

import { useCompany } from '../../../hooks/useCompany';
import { useTranslation } from '../../../hooks/useTranslation';
import { FormSheet } from '../../common/form/FormSheet';
import { TextField } from '../../common/form/TextField';
import { CatalogField } from '../CatalogField';
import { type EditorProps, useEditorActions } from '../editors/editor-context';
import { SuggestionChips } from '../SuggestionChips';
import { BatchFields } from './BatchFields';
import { QuantityFields } from './QuantityFields';
import { useProductForm } from './useProductForm';

export function ProductSheet({ rowId }: EditorProps): ReactElement {
  const { t } = useTranslation('execution');
  const { documentLocale } = useCompany();
  const { closeEditor } = useEditorActions();
  const { form, isRecorded, recentAreas, applyLastUse, proposeConcentration } =
    useProductForm(rowId);
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t(isRecorded ? 'products.edit' : 'products.add')}
      onClose={closeEditor}
    >
      <CatalogField table="products" onChange={applyLastUse} />
      <QuantityFields />
      <TextField
        control={control}
        name="dilution"
        label={t('products.dilution')}
        placeholder={t('products.dilutionExample')}
        autoCapitalize="none"
        onChangeText={proposeConcentration}
      />
      <SuggestionChips
        name="dilution"
        options={[
          {
            value: t('products.readyToUse', { lng: documentLocale }),
            label: t('products.readyToUse'),
          },
        ]}
        onChange={proposeConcentration}
      />
      <BatchFields />
      <TextField control={control} name="area" label={t('products.area')} />
      <SuggestionChips
        name="area"
        options={recentAreas.map((area) => ({ value: area, label: area }))}
      />
      <TextField
        control={control}
        name="appliedConcentration"
        label={t('products.concentration')}
        isOptional
      />
    </FormSheet>
  );
}
