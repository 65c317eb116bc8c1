import type { ReactElement } from 'react';

import { getNextStationNumber } from '@suindara/shared/rules/execution/station-readings';

import { useTranslation } from '../../hooks/useTranslation';
import { FormSheet } from '../common/form/FormSheet';
import { StepperField } from '../common/form/StepperField';
import { TextField } from '../common/form/TextField';
import { CatalogField } from '../execution/CatalogField';
import { useEditorActions } from '../execution/editors/editor-context';
import { useDraftForm } from '../execution/editors/useDraftForm';
import { useExecution } from '../execution/execution-context';
import { useOrderWriter } from '../execution/useOrderWriter';
import { createStationCreationSchema, MAX_NEW_STATION_COUNT } from './station-form-schemas';

/** Adds consecutively numbered stations of one type to the order's address. */
export function NewStationsSheet(): ReactElement {
  const { t } = useTranslation(['stations', 'execution']);
  const { order, stationEntries } = useExecution();
  const { closeEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(order.id);
  const { clientId, clientSiteId } = order;
  const form = useDraftForm({
    schema: createStationCreationSchema(stationEntries),
    defaultValues: {
      equipmentTypeId: stationEntries.at(-1)?.equipmentType.id ?? '',
      stationCount: 1,
      number: getNextStationNumber(stationEntries),
      location: '',
    },
    onSubmit: ({ stationCount, ...fields }) =>
      saveRows(
        Array.from({ length: stationCount }, (_, index) => ({
          table: 'monitoringStations',
          fields: { ...fields, clientId, clientSiteId, number: fields.number + index },
        })),
      ),
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={t('add.action')} subtitle={t('add.hint')} onClose={closeEditor}>
      <CatalogField table="equipmentTypes" />
      <StepperField
        control={control}
        name="stationCount"
        label={t('add.count')}
        min={1}
        max={MAX_NEW_STATION_COUNT}
      />
      <StepperField control={control} name="number" label={t('add.firstNumber')} min={1} />
      <TextField
        control={control}
        name="location"
        label={t('execution:equipment.location')}
        isOptional
      />
    </FormSheet>
  );
}
