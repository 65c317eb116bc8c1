import { DataTypes, type Sequelize } from 'sequelize';

import type { TableModel } from './table-model';

interface SessionRecord {
  tokenHash: string;
  userId: string;
  lastUsedAt: string;
}

export type SessionModel = TableModel<SessionRecord>;

export function defineSessionModel(sequelize: Sequelize): SessionModel {
  return sequelize.define('sessions', {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    lastUsedAt: DataTypes.DATE,
  });
}
