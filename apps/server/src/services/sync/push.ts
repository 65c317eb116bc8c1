import type { PushResponse } from '@suindara/shared/schemas/sync';
import { applyPushes, type Push } from '@suindara/shared/sync/push/apply-pushes';

import { withCompanyLock } from '../company-lock';
import type { ServerDependencies } from '../dependencies';
import { createSyncTransaction } from './sync-transaction';

const MAX_PUSH_ATTEMPTS = 5;
/** SQLSTATE of unique_violation and deadlock_detected. */
const INSERT_RACE_SQLSTATES: unknown[] = ['23505', '40P01'];

function isInsertRace(error: unknown): boolean {
  return INSERT_RACE_SQLSTATES.includes((error as { parent?: { code?: string } }).parent?.code);
}

/**
 * Runs `pushes` as one transaction. The company lock does not keep another company from inserting
 * the same id or key meanwhile; the retry then reads that row and rejects only its operation.
 */
export async function executePushes(
  dependencies: ServerDependencies,
  companyId: string,
  pushes: readonly Push[],
): Promise<PushResponse[]> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await withCompanyLock(dependencies, companyId, (lock) =>
        applyPushes(pushes, createSyncTransaction(dependencies.database, lock)),
      );
    } catch (error) {
      if (attemptCount === MAX_PUSH_ATTEMPTS || !isInsertRace(error)) throw error;
    }
  }
}
