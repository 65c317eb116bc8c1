import { DataTypes, type Sequelize } from 'sequelize';

import type { Invite } from '@suindara/shared/schemas/account';

import type { TableModel } from './table-model';

export interface InviteRecord extends Invite {
  companyId: string;
  /** The id of the admin's member row. */
  createdBy: string;
  /** The id of the member who joined with the code. */
  usedBy: string | null;
  revokedAt: string | null;
}

export type InviteModel = TableModel<InviteRecord>;

export function defineInviteModel(sequelize: Sequelize): InviteModel {
  return sequelize.define('invites', {
    code: { type: DataTypes.TEXT, primaryKey: true },
    companyId: DataTypes.UUID,
    role: DataTypes.TEXT,
    createdBy: DataTypes.UUID,
    usedBy: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
    revokedAt: DataTypes.DATE,
  });
}
