import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { parseReading, type StationEntry } from '@suindara/shared/rules/execution/station-readings';

import { useConfirm } from '../../hooks/useConfirm';
import { useRowReader } from '../../hooks/useRowReader';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { FormSheet } from '../common/form/FormSheet';
import { StepperField } from '../common/form/StepperField';
import { TextField } from '../common/form/TextField';
import { CatalogField } from '../execution/CatalogField';
import { type EditorProps, useEditorActions } from '../execution/editors/editor-context';
import { useDraftForm } from '../execution/editors/useDraftForm';
import { useExecution } from '../execution/execution-context';
import { type RowWrite, useOrderWriter } from '../execution/useOrderWriter';
import { buildReadingWrite } from './reading-writes';
import { ReadingChoices } from './ReadingChoices';
import { createStationEditSchema } from './station-form-schemas';

/** Blank text removes the reading. Unchanged text keeps the activity that it was recorded with. */
function listReadingWrites(entry: StationEntry, text: string): RowWrite[] {
  const { reading, equipmentType } = entry;
  if (text === '')
    return reading ? [{ table: 'equipmentInstalls', rowId: reading.id, fields: null }] : [];
  return [
    buildReadingWrite(entry, reading?.value === text ? reading : parseReading(text, equipmentType)),
  ];
}

/** Edits one station and its reading, which can be free text, or retires the station. */
export function StationSheet({ rowId }: EditorProps): ReactElement | null {
  const entry = useExecution().stationEntries.find(({ station }) => station.id === rowId);
  return entry ? <StationForm entry={entry} /> : null;
}

function StationForm({ entry }: { entry: StationEntry }): ReactElement {
  const { t } = useTranslation(['stations', 'execution']);
  const confirm = useConfirm();
  const rows = useRowReader();
  const { order, stationEntries } = useExecution();
  const { closeEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(order.id);
  const { station, reading } = entry;
  const { equipmentTypeId, number, location } = station;
  const getEquipmentType = (id: string): StationEntry['equipmentType'] =>
    rows.getRow('equipmentTypes', id) ?? entry.equipmentType;

  const form = useDraftForm({
    schema: createStationEditSchema(
      stationEntries.filter((other) => other.station.number !== number),
    ),
    defaultValues: { value: reading?.value ?? '', equipmentTypeId, number, location },
    onSubmit({ value, ...fields }) {
      const editedEntry = {
        station: { ...station, ...fields },
        equipmentType: getEquipmentType(fields.equipmentTypeId),
        reading,
      };
      return saveRows([
        { table: 'monitoringStations', rowId: station.id, fields },
        ...listReadingWrites(editedEntry, value),
      ]);
    },
  });
  const { control } = form;
  const [selectedValue, selectedTypeId] = useWatch({ control, name: ['value', 'equipmentTypeId'] });

  async function retireStation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('retire.title', { number }),
      message: t('retire.message'),
      confirmLabel: t('retire.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveRows([{ table: 'monitoringStations', rowId: station.id, fields: null }]);
    closeEditor();
  }

  return (
    <FormSheet form={form} title={t('station', { number })} onClose={closeEditor}>
      <TextField control={control} name="value" label={t('reading')} isOptional />
      <ReadingChoices
        equipmentType={getEquipmentType(selectedTypeId)}
        selectedValue={selectedValue}
        onSelect={({ value }) => form.setValue('value', value, { shouldDirty: true })}
      />
      <TextField
        control={control}
        name="location"
        label={t('execution:equipment.location')}
        isOptional
      />
      <CatalogField table="equipmentTypes" />
      <StepperField control={control} name="number" label={t('number')} min={1} />
      <Button
        tone="error"
        icon="map-marker-remove-outline"
        label={t('retire.action')}
        onPress={retireStation}
      />
    </FormSheet>
  );
}
