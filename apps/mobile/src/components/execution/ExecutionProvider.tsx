import { type ReactElement, type ReactNode, useMemo } from 'react';

import { groupOrderEquipment } from '@suindara/shared/rules/execution/station-readings';
import { canRecordWork } from '@suindara/shared/rules/execution/work-access';

import { useClientRows } from '../../hooks/useClientRows';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMember } from '../../hooks/useMember';
import { useRowReader } from '../../hooks/useRowReader';
import { type Execution, ExecutionContext } from './execution-context';

interface ExecutionProviderProps extends Pick<Execution, 'order' | 'selectTab'> {
  children: ReactNode;
}

export function ExecutionProvider({
  order,
  selectTab,
  children,
}: ExecutionProviderProps): ReactElement {
  const rows = useRowReader();
  const member = useMember();
  const stations = useClientRows('monitoringStations', order.clientId);
  const isEditable = !useIsReadOnly(order) && canRecordWork(member, order);
  const execution = useMemo(
    () => ({ ...groupOrderEquipment(order, stations, rows), order, isEditable, selectTab }),
    [order, stations, rows, isEditable, selectTab],
  );
  return <ExecutionContext value={execution}>{children}</ExecutionContext>;
}
