import type { Payload, SyncOperation } from '@suindara/shared/schemas/sync';

/**
 * An operation before it has its id and `payload.updatedAt`. For a table that is stored inside
 * an order, the payload names the order in `orderId`, also in a delete.
 */
export interface OperationDraft extends Pick<SyncOperation, 'table' | 'rowId' | 'op'> {
  payload?: Payload;
}

export interface MediaFile {
  mediaKey: string;
  bytes: Uint8Array;
}
