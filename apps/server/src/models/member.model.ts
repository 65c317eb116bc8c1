import { DataTypes, type Sequelize } from 'sequelize';

import type { Member } from '@suindara/shared/schemas/member';

import type { TableModel } from './table-model';

export interface MemberRecord extends Member {
  syncVersion: number;
}

export type MemberModel = TableModel<MemberRecord>;

export function defineMemberModel(sequelize: Sequelize): MemberModel {
  return sequelize.define('members', {
    id: { type: DataTypes.UUID, primaryKey: true },
    companyId: DataTypes.UUID,
    userId: DataTypes.UUID,
    name: DataTypes.TEXT,
    role: DataTypes.TEXT,
    active: DataTypes.BOOLEAN,
    removedAt: DataTypes.DATE,
    updatedAt: DataTypes.DATE,
    syncVersion: DataTypes.BIGINT,
  });
}

/** The member as the API and the shared rules represent it. */
export function toMember(record: MemberRecord): Member {
  const { syncVersion, ...member } = record;
  return member;
}
