import type { Transaction } from 'sequelize';

import type { Member } from '@suindara/shared/schemas/member';

import { AppError } from '../../errors/app-error';
import { toMember } from '../../models/member.model';
import type { ServerDependencies } from '../dependencies';

/**
 * Runs `callback` with the user's member rows, removed ones included, in a transaction that locks
 * the user row. Without it, two requests of one user could both find no active member and join
 * two companies. Take it before any company lock.
 */
export function withUserLock<Result>(
  { database: { sequelize, models } }: ServerDependencies,
  userId: string,
  callback: (transaction: Transaction, members: Member[]) => Promise<Result>,
): Promise<Result> {
  return sequelize.transaction(async (transaction) => {
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const user = await models.users.findByPk(userId, { lock, transaction });
    if (!user) throw new AppError('unauthenticated', `user ${userId} was deleted`);
    const members = await models.members.findAll({
      where: { userId },
      order: ['companyId'],
      transaction,
    });
    return callback(
      transaction,
      members.map((member) => toMember(member.get())),
    );
  });
}
