import { DataTypes, type Sequelize } from 'sequelize';

import type { MediaOwner } from '@suindara/shared/rules/media-access';
import type {
  ClientAssignment,
  OperationReceipt,
  OrderKey,
} from '@suindara/shared/sync/sync-store';

import type { TableModel } from './table-model';

/** Tables that support sync and never reach a device. */
export interface SyncBookkeepingModels {
  orderKeys: TableModel<OrderKey & { companyId: string }>;
  mediaOwners: TableModel<MediaOwner & { companyId: string }>;
  operationReceipts: TableModel<OperationReceipt>;
  clientAssignments: TableModel<ClientAssignment & { syncVersion: number }>;
  /** The last date, in the company's time zone, on which its plans were extended. */
  planRuns: TableModel<{ companyId: string; runDate: string }>;
}

export function defineSyncBookkeepingModels(sequelize: Sequelize): SyncBookkeepingModels {
  return {
    orderKeys: sequelize.define('orderKeys', {
      key: { type: DataTypes.TEXT, primaryKey: true },
      companyId: DataTypes.UUID,
      orderId: DataTypes.UUID,
    }),
    mediaOwners: sequelize.define('mediaOwners', {
      companyId: { type: DataTypes.UUID, primaryKey: true },
      mediaKey: { type: DataTypes.TEXT, primaryKey: true },
      orderId: DataTypes.UUID,
      memberId: DataTypes.UUID,
    }),
    operationReceipts: sequelize.define('operationReceipts', {
      operationId: { type: DataTypes.TEXT, primaryKey: true },
      memberId: { type: DataTypes.UUID, primaryKey: true },
      outcome: DataTypes.TEXT,
    }),
    clientAssignments: sequelize.define('clientAssignments', {
      clientId: { type: DataTypes.UUID, primaryKey: true },
      technicianId: { type: DataTypes.UUID, primaryKey: true },
      syncVersion: DataTypes.BIGINT,
    }),
    planRuns: sequelize.define('planRuns', {
      companyId: { type: DataTypes.UUID, primaryKey: true },
      runDate: DataTypes.DATEONLY,
    }),
  };
}
