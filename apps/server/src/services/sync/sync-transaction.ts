import { randomBytes, randomUUID } from 'node:crypto';

import { createDocumentCode } from '@suindara/shared/formats/document-code';
import type { SyncTransaction } from '@suindara/shared/sync/sync-store';

import { toCompany } from '../../models/company.model';
import type { Database } from '../../models/database';
import type { CompanyLock } from '../company-lock';
import { loadReadSet, loadRows } from './load-rows';
import { replaceIncompleteIssuers, writeChanges } from './write-changes';

/** Binds the shared sync steps to PostgreSQL. */
export function createSyncTransaction(
  database: Database,
  { transaction, company, now }: CompanyLock,
): SyncTransaction {
  const context = { database, transaction };
  return {
    store: {
      loadReadSet: (readSet, receiptQuery) => loadReadSet(context, readSet, receiptQuery),
      loadRows: (query) => loadRows(context, company.id, query),
      replaceIncompleteIssuers: (issuer) => replaceIncompleteIssuers(context, company, issuer),
      writeChanges: (changeSet) => writeChanges(context, company, changeSet),
    },
    company: toCompany(company, now),
    lastOrderNumber: company.lastOrderNumber,
    now,
    createId: () => randomUUID(),
    createDocumentCode: () => createDocumentCode(randomBytes),
  };
}
