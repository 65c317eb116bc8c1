import { useMemo } from 'react';

import type { RootRows } from '@suindara/shared/schemas/tables';

import { useRows } from './useRows';

export function useClientRows<Table extends 'clientSites' | 'monitoringStations' | 'servicePlans'>(
  table: Table,
  clientId: string | null | undefined,
): RootRows[Table][] {
  const rows = useRows(table);
  return useMemo(() => rows.filter((row) => row.clientId === clientId), [rows, clientId]);
}
