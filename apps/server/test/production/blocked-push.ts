import { vi } from 'vitest';

import type { SessionApi } from '@suindara/shared/api/client';
import type { SyncOperation } from '@suindara/shared/schemas/sync';

import type { Database } from '../../src/models/database';
import { getOutcome } from '../request-outcomes';
import { WAIT_OPTIONS } from './deployment';

const WAITING_LOCK_QUERY = `
  SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/**
 * Pushes an order and calls `injectFault` while the server's transaction is open and waits to write
 * it. Resolves with the outcome of the request.
 */
export async function pushOrderWithFault(
  { sequelize }: Database,
  api: SessionApi,
  order: SyncOperation,
  injectFault: () => Promise<unknown>,
) {
  let outcome: Promise<string>;
  await sequelize.transaction(async (transaction) => {
    await sequelize.query('LOCK "serviceOrders" IN SHARE MODE', { transaction });
    outcome = getOutcome(api.sync.pushOperations([order]));
    await vi.waitUntil(() => sequelize.query(WAITING_LOCK_QUERY, { plain: true }), WAIT_OPTIONS);
    await injectFault();
  });
  return outcome;
}
