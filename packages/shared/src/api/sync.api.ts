import type { PullResponse, PushResponse, SyncOperation } from '../schemas/sync';
import { type SendRequest, TRANSFER_TIMEOUT_MS } from './http';

export interface SyncApi {
  pushOperations(operations: SyncOperation[]): Promise<PushResponse>;
  /** A null `cursor` starts a first pull. */
  pullChanges(cursor: string | null): Promise<PullResponse>;
}

export function createSyncApi(sendRequest: SendRequest): SyncApi {
  return {
    pushOperations: (ops) =>
      sendRequest({
        method: 'POST',
        url: '/sync/push',
        data: { ops },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    pullChanges: (since) =>
      sendRequest({ url: '/sync/pull', params: { since }, timeout: TRANSFER_TIMEOUT_MS }),
  };
}
