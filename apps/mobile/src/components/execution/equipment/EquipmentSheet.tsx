import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  listOptionReadings,
  parseReading,
} from '@suindara/shared/rules/execution/station-readings';
import { MAX_EQUIPMENT_QUANTITY } from '@suindara/shared/schemas/limits';
import { equipmentInstallFieldsSchema } from '@suindara/shared/schemas/order-children';

import { useRowReader } from '../../../hooks/useRowReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { FormSheet } from '../../common/form/FormSheet';
import { StepperField } from '../../common/form/StepperField';
import { TextField } from '../../common/form/TextField';
import { CatalogField } from '../CatalogField';
import { type EditorProps, useEditorActions } from '../editors/editor-context';
import { useDraftForm } from '../editors/useDraftForm';
import { useExecution } from '../execution-context';
import { SuggestionChips } from '../SuggestionChips';
import { useOrderWriter } from '../useOrderWriter';
import { buildEquipmentTypeFields } from './equipment-fields';

const equipmentFormSchema = equipmentInstallFieldsSchema.pick({
  equipmentTypeId: true,
  quantity: true,
  location: true,
  value: true,
});

export function EquipmentSheet({ rowId }: EditorProps): ReactElement {
  const { t } = useTranslation('execution');
  const rows = useRowReader();
  const { order } = useExecution();
  const { closeEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(order.id);
  const install = order.equipmentInstalls.find((row) => row.id === rowId);
  const form = useDraftForm({
    schema: equipmentFormSchema,
    defaultValues: install
      ? equipmentFormSchema.parse(install)
      : { equipmentTypeId: '', quantity: 1, location: '', value: '' },
    onSubmit(values) {
      const type = rows.getRow('equipmentTypes', values.equipmentTypeId);
      const typeFields = type && {
        ...buildEquipmentTypeFields(type),
        ...parseReading(values.value, type),
      };
      return saveRows([
        { table: 'equipmentInstalls', rowId, fields: { ...values, ...typeFields } },
      ]);
    },
  });
  const { control } = form;
  const equipmentType = rows.getRow(
    'equipmentTypes',
    useWatch({ control, name: 'equipmentTypeId' }),
  );
  const optionReadings = equipmentType ? listOptionReadings(equipmentType) : [];

  return (
    <FormSheet
      form={form}
      title={t(install ? 'equipment.edit' : 'equipment.add')}
      onClose={closeEditor}
    >
      <CatalogField table="equipmentTypes" />
      <StepperField
        control={control}
        name="quantity"
        label={t('equipment.quantity')}
        min={1}
        max={MAX_EQUIPMENT_QUANTITY}
      />
      <TextField control={control} name="location" label={t('equipment.location')} isOptional />
      <TextField
        control={control}
        name="value"
        label={t('equipment.value')}
        hint={equipmentType?.valueLabel ?? t('equipment.valueExample')}
        isOptional
      />
      <SuggestionChips
        name="value"
        options={optionReadings.map(({ value }) => ({ value, label: value }))}
      />
    </FormSheet>
  );
}
