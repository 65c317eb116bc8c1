import type { MediaFile, OperationDraft } from '../sync/operation-draft';
import * as queue from '../sync/queue';
import * as retainedOrders from '../sync/retained-orders';
import * as saving from '../sync/save-operations';
import type { AppThunk } from './app-store';

export function saveOperations(
  drafts: readonly OperationDraft[],
  media?: readonly MediaFile[],
): AppThunk {
  return async (_dispatch, _getState, runtime) => {
    const engine = runtime.requireEngine();
    await saving.saveOperations(engine.context, drafts, media);
    engine.requestSync();
  };
}

/** It never rejects: `selectSyncStatus` has the error. */
export function syncNow(): AppThunk {
  return async (_dispatch, _getState, { engine }) => engine?.syncNow();
}

export function retryOperation(operationId: string): AppThunk {
  return async (_dispatch, _getState, runtime) => {
    const engine = runtime.requireEngine();
    await queue.retryOperation(engine.context.database, operationId);
    engine.requestSync();
  };
}

/** Also dismisses the notice of a superseded edit. */
export function discardOperation(operationId: string): AppThunk {
  return (_dispatch, _getState, runtime) =>
    queue.discardOperation(runtime.requireEngine().context.database, operationId);
}

export function dismissReassignedOrder(orderId: string): AppThunk {
  return (_dispatch, _getState, runtime) =>
    retainedOrders.dismissReassignedOrder(runtime.requireEngine().context.database, orderId);
}

export function setForeground(isInForeground: boolean): AppThunk<void> {
  return (_dispatch, _getState, runtime) => {
    runtime.isInForeground = isInForeground;
    runtime.engine?.setForeground(isInForeground);
  };
}

/** The current time, corrected by the server's once a company is open. */
export function getCorrectedTime(): AppThunk<Date> {
  return (_dispatch, _getState, { engine, services }) =>
    (engine?.context ?? services).clock.getNow();
}

/** A null `value` removes the key. It does nothing once the session is closed. */
export function storeValue(key: string, value: unknown): AppThunk {
  return async (_dispatch, _getState, { engine }) => {
    // The copy is what a restart would read back, and shares nothing with the caller's form.
    const storedValue: unknown = JSON.parse(JSON.stringify(value ?? null));
    await engine?.context.database.values.writeRecords([[key, storedValue]]);
  };
}
