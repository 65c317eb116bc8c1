import { Transaction } from 'sequelize';

import { parseCursor } from '@suindara/shared/sync/pull/cursor';
import { answerUnchangedPull, pullChanges } from '@suindara/shared/sync/pull/pull-changes';

import { AppError } from '../../errors/app-error';
import { toCompany } from '../../models/company.model';
import type { Actor } from '../accounts/sessions';
import type { ServerDependencies } from '../dependencies';
import { openPullSource } from './pull-source';

/** Returns the JSON text of a PullResponse. An empty `since` starts a first pull. */
export async function executePull(
  { config, database, clock }: ServerDependencies,
  { member, company }: Actor,
  since: string,
): Promise<string> {
  const cursor = since === '' ? null : parseCursor(since);
  if (cursor === undefined) throw new AppError('invalid_cursor', 'since is not a pull cursor');
  const now = clock.getNow().toISOString();
  const { syncEpoch, syncVersion } = company;
  const { publicUrl } = config;
  const request = { cursor, member, company: toCompany(company, now), syncEpoch, publicUrl, now };

  // Most pulls are polls without a change, which the row read at authentication already reveals.
  return (
    answerUnchangedPull(request, syncVersion) ??
    database.sequelize.transaction(
      { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
      async (transaction) =>
        pullChanges(request, await openPullSource({ database, transaction }, member)),
    )
  );
}
