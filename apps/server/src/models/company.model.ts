import { DataTypes, type Sequelize } from 'sequelize';

import { getSubscriptionStatus } from '@suindara/shared/rules/subscription';
import type { Company } from '@suindara/shared/schemas/company';

import type { TableModel } from './table-model';

interface SyncCounters {
  /** The highest version that a row of the company is stamped with. */
  syncVersion: number;
  /** Replaced when the database is restored from a backup, which invalidates every cursor. */
  syncEpoch: string;
  lastOrderNumber: number;
}

export interface CompanyRecord extends Omit<Company, 'subscriptionStatus'>, SyncCounters {}

export type CompanyModel = TableModel<CompanyRecord, 'id' | keyof SyncCounters>;

export function defineCompanyModel(sequelize: Sequelize): CompanyModel {
  return sequelize.define('companies', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    name: DataTypes.TEXT,
    legalName: DataTypes.TEXT,
    taxId: DataTypes.TEXT,
    address: DataTypes.TEXT,
    phone: DataTypes.TEXT,
    license: DataTypes.TEXT,
    licenseExpiryDate: DataTypes.DATEONLY,
    environmentalLicense: DataTypes.TEXT,
    environmentalLicenseExpiryDate: DataTypes.DATEONLY,
    poisonCenterPhone: DataTypes.TEXT,
    techManagerName: DataTypes.TEXT,
    techManagerRegistry: DataTypes.TEXT,
    representativeName: DataTypes.TEXT,
    repSignaturePath: DataTypes.TEXT,
    techSignaturePath: DataTypes.TEXT,
    logoPath: DataTypes.TEXT,
    timeZone: DataTypes.TEXT,
    documentLocale: DataTypes.TEXT,
    trialEndsAt: DataTypes.DATE,
    subscriptionExpiresAt: DataTypes.DATE,
    updatedAt: DataTypes.DATE,
    syncVersion: DataTypes.BIGINT,
    syncEpoch: DataTypes.UUID,
    lastOrderNumber: DataTypes.INTEGER,
  });
}

/** The company as the API and the shared rules represent it. */
export function toCompany(record: CompanyRecord, now: string): Company {
  const { syncVersion, syncEpoch, lastOrderNumber, ...company } = record;
  return { ...company, subscriptionStatus: getSubscriptionStatus(company, now) };
}
