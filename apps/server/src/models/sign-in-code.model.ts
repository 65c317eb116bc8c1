import { DataTypes, type Sequelize } from 'sequelize';

import type { TableModel } from './table-model';

interface SignInCodeRecord {
  id: number;
  email: string;
  codeHash: string;
  failedAttemptCount: number;
  expiresAt: string;
  usedAt: string | null;
}

export type SignInCodeModel = TableModel<SignInCodeRecord, 'id' | 'failedAttemptCount'>;

export function defineSignInCodeModel(sequelize: Sequelize): SignInCodeModel {
  return sequelize.define('signInCodes', {
    id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
    email: DataTypes.TEXT,
    codeHash: DataTypes.TEXT,
    failedAttemptCount: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
    usedAt: DataTypes.DATE,
  });
}
