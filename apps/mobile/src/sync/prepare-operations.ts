import { createDocumentCode } from '@suindara/shared/formats/document-code';
import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { getLaterStamp } from '@suindara/shared/rules/operations/stamps';
import { getTargetOrderId } from '@suindara/shared/rules/operations/target-order';
import type { Company } from '@suindara/shared/schemas/company';
import type { Payload } from '@suindara/shared/schemas/sync';
import { ROOT_TABLES, type RootRow } from '@suindara/shared/schemas/tables';

import type { RandomSource } from '../platform/device';
import type { QueuedOperation, QueueSubject } from '../storage/records';
import { refersToMedia } from './media-keys';
import type { OperationDraft } from './operation-draft';
import { getConfirmedReadOnlySince } from './read-only';
import { SaveError } from './save-error';
import { RowOverlay } from './view/row-overlay';
import { createRowLookup, requireCompany, type WorkingSet } from './view/working-set';

interface PrepareOptions {
  workingSet: WorkingSet;
  mediaKeys: readonly string[];
  now: string;
  random: RandomSource;
  takeTemporaryNumber: () => string;
}

export function getDraftOrderId(draft: OperationDraft): string | null {
  return getTargetOrderId({ ...draft, id: '', payload: draft.payload ?? {} }) ?? null;
}

/** The row that the draft edits, or the order that holds that row. */
function findEditedRow(draft: OperationDraft, rows: RowOverlay): RootRow | Company | undefined {
  if (draft.table === 'companies') return rows.company;
  const rootTable = ROOT_TABLES.find((table) => table === draft.table);
  return rootTable
    ? rows.getRow(rootTable, draft.rowId)
    : rows.getRow('serviceOrders', getDraftOrderId(draft) ?? '');
}

/** Later than the edited row, so that a slow clock never loses to the version that it has seen. */
function createStamp(editedRow: { updatedAt: string } | undefined, now: string): string {
  return getLaterStamp(
    now,
    editedRow && new Date(Date.parse(editedRow.updatedAt) + 1).toISOString(),
  );
}

function describeSubject(draft: OperationDraft, rows: RowOverlay): QueueSubject {
  const orderId = getDraftOrderId(draft);
  const order = rows.getRow('serviceOrders', orderId ?? '');
  const row = findEditedRow(draft, rows);
  const namedRow = row && 'clientId' in row ? rows.getRow('clients', row.clientId) : row;
  return {
    orderId,
    orderNumber: order ? formatOrderNumber(order) : null,
    name: namedRow && 'name' in namedRow ? namedRow.name : null,
  };
}

function assertOrderWritable(orderId: string | null, { retainedOrders }: WorkingSet): void {
  if (orderId && retainedOrders.get(orderId)?.reason === 'missingOnServer') {
    throw new SaveError('order_not_found', `order ${orderId} is read-only: the server lacks it`);
  }
}

/** Stamps the drafts and validates each on top of those before it. Throws a SaveError. */
export function prepareOperations(
  drafts: readonly OperationDraft[],
  { workingSet, mediaKeys, now, random, takeTemporaryNumber }: PrepareOptions,
): QueuedOperation[] {
  const company = requireCompany(workingSet);
  const readOnlySince = getConfirmedReadOnlySince(company, now);
  const baseRows = createRowLookup(workingSet.tables, workingSet);
  const rows = new RowOverlay(baseRows, company, workingSet.member);
  const lastSequence = workingSet.queue.at(-1)?.sequence ?? 0;

  const unreferencedMediaKey = mediaKeys.find(
    (key) => !drafts.some((draft) => refersToMedia(draft, key)),
  );
  if (unreferencedMediaKey)
    throw new SaveError('invalid_payload', `no draft refers to ${unreferencedMediaKey}`);

  return drafts.map((draft, index) => {
    const { table, rowId, op } = draft;
    assertOrderWritable(getDraftOrderId(draft), workingSet);
    const editedRow = findEditedRow(draft, rows);
    const payload = {
      // The copy is what a restart would read back, and shares nothing with the caller's form.
      ...(JSON.parse(JSON.stringify(draft.payload ?? {})) as Payload),
      ...(table === 'serviceOrders' &&
        !editedRow && {
          documentCode: createDocumentCode(random.getRandomBytes),
          temporaryNumber: takeTemporaryNumber(),
        }),
      updatedAt: createStamp(editedRow, now),
    };
    const operation = { id: random.createId(), table, rowId, op, payload };
    const { outcome, code, message } = rows.applyOperation(operation, readOnlySince);
    if (outcome !== 'applied') {
      throw new SaveError(code ?? 'invalid_payload', message ?? `${table} ${op} is ${outcome}`);
    }
    return {
      operation,
      sequence: lastSequence + index + 1,
      createdAt: now,
      subject: describeSubject(draft, rows),
      mediaKeys: mediaKeys.filter((mediaKey) => refersToMedia(draft, mediaKey)),
      state: 'pending',
      attempts: 0,
      lastError: null,
      isHeld: false,
      settlementCount: 0,
    };
  });
}
