import type { Locale } from '@suindara/shared/schemas/company';
import type { User } from '@suindara/shared/schemas/member';

import { AppError } from '../../errors/app-error';
import { changeMemberAccess, isLastAdmin, loadMember } from '../companies/members';
import { type CompanyLock, lockCompany } from '../company-lock';
import type { ServerDependencies } from '../dependencies';
import { withUserLock } from './user-lock';

const DELETED_MEMBER_NAMES: Record<Locale, string> = {
  'pt-BR': 'Conta excluída',
  en: 'Deleted account',
};

/** Orders refer to the member row, so it stays, without the name and the link to the user. */
async function anonymizeMember(
  dependencies: ServerDependencies,
  lock: CompanyLock,
  memberId: string,
): Promise<void> {
  const member = await loadMember(dependencies, lock, memberId);
  await changeMemberAccess(dependencies, lock, member, {
    userId: null,
    name: DELETED_MEMBER_NAMES[lock.company.documentLocale],
    active: false,
    removedAt: member.removedAt ?? lock.now,
  });
}

async function deleteCompanyRows(
  dependencies: ServerDependencies,
  lock: CompanyLock,
  memberId: string,
): Promise<void> {
  if (!(await isLastAdmin(dependencies, lock, await loadMember(dependencies, lock, memberId)))) {
    throw new AppError('forbidden', "deleteCompany requires the company's only admin");
  }
  // Foreign keys cascade to every table of the company.
  await dependencies.database.models.companies.destroy({
    where: { id: lock.company.id },
    transaction: lock.transaction,
  });
}

/**
 * Deletes the user's address, name, codes and sessions. Issued documents keep their snapshots.
 * The only admin of a company gets `last_admin` unless `deleteCompany` is true.
 */
export async function deleteAccount(
  dependencies: ServerDependencies,
  user: User,
  { deleteCompany }: { deleteCompany: boolean },
): Promise<void> {
  const { database, mediaStore, logger } = dependencies;
  const deletedCompanyId = await withUserLock(
    dependencies,
    user.id,
    async (transaction, members) => {
      const deletingMember = members.find(({ active }) => active && deleteCompany);
      for (const member of members) {
        const lock = await lockCompany(dependencies, member.companyId, transaction);
        if (member === deletingMember) await deleteCompanyRows(dependencies, lock, member.id);
        else await anonymizeMember(dependencies, lock, member.id);
      }
      await database.models.signInCodes.destroy({ where: { email: user.email }, transaction });
      await database.models.users.destroy({ where: { id: user.id }, transaction });
      return deletingMember?.companyId;
    },
  );
  if (!deletedCompanyId) return;
  // The account is gone and no route reaches these files, so a failure is the operator's to fix.
  await mediaStore.deleteCompanyMedia(deletedCompanyId).catch((error: unknown) => {
    logger.error({ error, companyId: deletedCompanyId }, 'media of a deleted company remains');
  });
}
