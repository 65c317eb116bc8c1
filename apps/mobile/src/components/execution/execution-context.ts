import { createContext, use } from 'react';

import type { OrderEquipment } from '@suindara/shared/rules/execution/station-readings';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import type { OrderTab } from '../../types/order-tab';

/** What the header, tabs and editors of one order share. */
export interface Execution extends OrderEquipment {
  /** With its corrections applied. */
  order: ServiceOrder;
  /** True while the member can record field work. */
  isEditable: boolean;
  selectTab: (tab: OrderTab) => void;
}

export const ExecutionContext = createContext<Execution | null>(null);

export function useExecution(): Execution {
  const execution = use(ExecutionContext);
  if (!execution) throw new Error('useExecution was called outside ExecutionProvider');
  return execution;
}
