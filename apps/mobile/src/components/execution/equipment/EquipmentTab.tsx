import type { ReactElement } from 'react';

import { sortByStationNumber } from '@suindara/shared/rules/execution/station-readings';
import { isOpenOrder } from '@suindara/shared/rules/order-status';

import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../common/Button';
import { ButtonRow } from '../../common/ButtonRow';
import { List } from '../../common/List';
import { RowGroup } from '../../common/RowGroup';
import { StationList } from '../../stations/StationList';
import { useEditorActions } from '../editors/editor-context';
import { useExecution } from '../execution-context';
import { TabEmptyState } from '../TabEmptyState';
import { TabScrollView } from '../TabScrollView';
import { InstallRow } from './InstallRow';

export function EquipmentTab(): ReactElement {
  const { t } = useTranslation(['execution', 'stations']);
  const { order, isEditable, stationEntries, otherInstalls } = useExecution();
  const { openEditor } = useEditorActions();

  const addButtons = (
    <ButtonRow>
      <Button icon="plus" label={t('equipment.add')} onPress={() => openEditor('equipment')} />
      <Button
        icon="map-marker-plus-outline"
        label={t('stations:add.action')}
        onPress={() => openEditor('newStations')}
      />
    </ButtonRow>
  );
  const emptyState = (
    <TabEmptyState tab="equipment" title={t('equipment.empty')} hint={t('equipment.emptyHint')}>
      {addButtons}
    </TabEmptyState>
  );

  // The stations of an address change over time, so a closed order shows only what it recorded.
  if (!isEditable && !isOpenOrder(order)) {
    return (
      <List
        data={sortByStationNumber(order.equipmentInstalls)}
        keyExtractor={(install) => install.id}
        renderItem={({ item }) => <InstallRow install={item} isEditable={false} />}
        emptyState={emptyState}
      />
    );
  }

  const otherEquipment = (
    <>
      {otherInstalls.length > 0 && (
        <RowGroup>
          {otherInstalls.map((install) => (
            <InstallRow key={install.id} install={install} isEditable={isEditable} />
          ))}
        </RowGroup>
      )}
      {isEditable && addButtons}
    </>
  );
  if (stationEntries.length > 0) return <StationList footer={otherEquipment} />;
  return <TabScrollView>{otherInstalls.length > 0 ? otherEquipment : emptyState}</TabScrollView>;
}
