import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { READING_KINDS } from '@suindara/shared/schemas/catalog';

import { useTranslation } from '../../hooks/useTranslation';
import { ChoiceField } from '../common/form/ChoiceField';
import { TextField } from '../common/form/TextField';
import type { CatalogEditorProps } from './catalog-types';
import { CatalogSheet } from './CatalogSheet';
import { CategoryField } from './CategoryField';
import {
  createFormValues,
  type EquipmentTypeFields,
  equipmentTypeFormSchema,
} from './equipment-type-form';
import { ReadingOptionsField } from './ReadingOptionsField';

export function EquipmentTypeSheet(
  editorProps: CatalogEditorProps<'equipmentTypes'>,
): ReactElement {
  return (
    <CatalogSheet
      {...editorProps}
      table="equipmentTypes"
      schema={equipmentTypeFormSchema}
      defaultValues={createFormValues(editorProps.row)}
    >
      {({ control }) => (
        <>
          <CategoryField />
          <ReadingFields control={control} />
        </>
      )}
    </CatalogSheet>
  );
}

function ReadingFields({ control }: { control: Control<EquipmentTypeFields> }): ReactElement {
  const { t } = useTranslation('catalogs', { keyPrefix: 'equipmentTypes' });
  const readingKind = useWatch({ control, name: 'readingKind' });
  return (
    <>
      <TextField
        control={control}
        name="valueLabel"
        label={t('valueLabel')}
        hint={t('valueLabelHint')}
        isOptional
      />
      <ChoiceField
        control={control}
        name="readingKind"
        label={t('readingKind')}
        hint={t(`readingKindHints.${readingKind}`)}
        options={READING_KINDS.map((value) => ({ value, label: t(`readingKinds.${value}`) }))}
      />
      {readingKind === 'options' && <ReadingOptionsField control={control} />}
    </>
  );
}
