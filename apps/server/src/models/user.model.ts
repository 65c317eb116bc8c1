import { DataTypes, type Sequelize } from 'sequelize';

import type { User } from '@suindara/shared/schemas/member';

import type { TableModel } from './table-model';

export type UserModel = TableModel<User, 'id'>;

export function defineUserModel(sequelize: Sequelize): UserModel {
  return sequelize.define('users', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    email: DataTypes.TEXT,
  });
}
