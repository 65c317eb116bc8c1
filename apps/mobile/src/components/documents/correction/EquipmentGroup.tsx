import type { ReactElement } from 'react';

import { formatEquipmentName, joinValues } from '@suindara/shared/documents/printed-values';
import { MAX_EQUIPMENT_QUANTITY } from '@suindara/shared/schemas/limits';
import type { EquipmentInstall } from '@suindara/shared/schemas/order-children';

import { StepperField } from '../../common/form/StepperField';
import { TextField } from '../../common/form/TextField';
import { useDocumentLanguage } from '../useDocumentLanguage';
import { FieldGroup } from './FieldGroup';
import { useDraftValue } from './useDraftValue';

interface EquipmentGroupProps {
  install: EquipmentInstall;
  index: number;
}

export function EquipmentGroup({ install, index }: EquipmentGroupProps): ReactElement {
  const language = useDocumentLanguage();
  const { fields } = language.texts;
  const path = `equipmentInstalls.${index}` as const;
  const { location, value } = useDraftValue(path);
  return (
    <FieldGroup
      title={formatEquipmentName(install, language)}
      summary={joinValues(location, value)}
      names={[path]}
    >
      <TextField
        name={`${path}.value`}
        label={install.equipmentSnapshot.valueLabel ?? fields.value}
        isOptional
      />
      <TextField name={`${path}.location`} label={fields.location} isOptional />
      <StepperField
        name={`${path}.quantity`}
        label={fields.quantity}
        min={1}
        max={MAX_EQUIPMENT_QUANTITY}
      />
    </FieldGroup>
  );
}
