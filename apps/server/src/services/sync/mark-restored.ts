import { fn, literal } from 'sequelize';

import type { Database } from '../../models/database';

/** More orders than a company is expected to create between a backup and its restore. */
export const RESTORE_ORDER_NUMBER_GAP = 1000;

/**
 * Voids every cursor, and skips the order numbers that may have been issued after the backup. The
 * epoch is random because a counter would repeat when one backup is restored twice.
 */
export async function markDatabaseRestored({ models }: Database): Promise<void> {
  await models.companies.update(
    {
      syncEpoch: fn('gen_random_uuid'),
      lastOrderNumber: literal(`"lastOrderNumber" + ${RESTORE_ORDER_NUMBER_GAP}`),
    },
    { where: {} },
  );
}
