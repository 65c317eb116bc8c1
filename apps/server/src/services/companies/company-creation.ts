import { randomUUID } from 'node:crypto';

import type { Transaction } from 'sequelize';

import { copyCatalogTemplates, createCompanyRow } from '@suindara/shared/rules/company-setup';
import type { CreateCompanyRequest, Membership } from '@suindara/shared/schemas/account';
import type { User } from '@suindara/shared/schemas/member';

import { AppError } from '../../errors/app-error';
import { toCompany } from '../../models/company.model';
import { withUserLock } from '../accounts/user-lock';
import { lockCompany } from '../company-lock';
import type { ServerDependencies } from '../dependencies';
import { addMember } from './members';

async function insertCompany(
  dependencies: ServerDependencies,
  user: User,
  request: CreateCompanyRequest,
  transaction: Transaction,
): Promise<Membership> {
  const { database, clock } = dependencies;
  const company = createCompanyRow(request, randomUUID(), clock.getNow().toISOString());
  await database.models.companies.create(company, { transaction });
  const lock = await lockCompany(dependencies, company.id, transaction);
  const { syncVersion } = lock.company;
  for (const [table, rows] of Object.entries(copyCatalogTemplates(company, randomUUID))) {
    const records = rows.map((row) => ({ ...row, syncVersion }));
    await database.sequelize.model(table).bulkCreate(records, { transaction, returning: false });
  }
  const name = request.memberName;
  return { company, member: await addMember(dependencies, lock, { user, role: 'admin', name }) };
}

/** Creates the company with `user` as its admin. A repeated request returns the same company. */
export function createCompany(
  dependencies: ServerDependencies,
  user: User,
  request: CreateCompanyRequest,
): Promise<Membership> {
  const { database, clock } = dependencies;
  return withUserLock(dependencies, user.id, async (transaction, members) => {
    const member = members.find(({ active }) => active);
    if (!member) return insertCompany(dependencies, user, request, transaction);

    const where = { id: member.companyId, name: request.name, taxId: request.taxId };
    const company = await database.models.companies.findOne({ where, transaction });
    if (!company || member.role !== 'admin') {
      throw new AppError('already_member', `the user is a member of company ${member.companyId}`);
    }
    return { company: toCompany(company.get(), clock.getNow().toISOString()), member };
  });
}
