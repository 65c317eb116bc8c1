import type { ReactElement } from 'react';

import type { EquipmentInstall } from '@suindara/shared/schemas/order-children';

import { useTranslation } from '../../../hooks/useTranslation';
import { Text } from '../../common/Text';
import { ReadingTag } from '../../stations/ReadingTag';
import { EntryRow } from '../EntryRow';

interface InstallRowProps {
  install: EquipmentInstall;
  isEditable: boolean;
}

export function InstallRow({ install, isEditable }: InstallRowProps): ReactElement {
  const { t } = useTranslation('stations');
  const { equipmentSnapshot, quantity, location, stationNumber } = install;
  const prefix =
    stationNumber === null ? `${quantity} ×` : `${t('station', { number: stationNumber })} ·`;
  return (
    <EntryRow
      kind="equipment"
      row={install}
      isEditable={isEditable}
      name={`${prefix} ${equipmentSnapshot.name}`}
    >
      {!!location && (
        <Text variant="small" color="secondary">
          {location}
        </Text>
      )}
      <ReadingTag reading={install} valueLabel={equipmentSnapshot.valueLabel} />
    </EntryRow>
  );
}
