import type { ApiErrorCode } from '@suindara/shared/api/api-error';
import type { RootRowChange } from '@suindara/shared/rules/operations/effects';
import type { Company } from '@suindara/shared/schemas/company';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';
import type {
  OperationOutcome,
  OutcomeCode,
  PullProgress,
  SyncOperation,
} from '@suindara/shared/schemas/sync';
import { ROOT_TABLES, type RootTable } from '@suindara/shared/schemas/tables';

import type { StorageErrorCode } from './storage-error';

// These types are the stored format. A change to one needs an entry in migrations.ts.

/** The tables that are held in memory whole. */
export type ResidentTable = Exclude<RootTable, 'serviceOrders'>;
export const RESIDENT_TABLES = ROOT_TABLES.filter((table) => table !== 'serviceOrders');

export function mapResidentTables<Value>(
  getValue: (table: ResidentTable) => Value,
): Record<ResidentTable, Value> {
  const entries = RESIDENT_TABLES.map((table) => [table, getValue(table)]);
  return Object.fromEntries(entries) as Record<ResidentTable, Value>;
}

/** What a queued item is about, copied at the save because its rows may leave the device. */
export interface QueueSubject {
  orderId: string | null;
  orderNumber: string | null;
  /** The row's name, or its client's. */
  name: string | null;
}

export interface QueuedOperation {
  operation: SyncOperation;
  /** Greater than that of every operation that the saving instance had seen. */
  sequence: number;
  createdAt: string;
  subject: QueueSubject;
  /** Files to upload once the server has answered for the operation. */
  mediaKeys: string[];
  state: 'pending' | OperationOutcome;
  attempts: number;
  lastError: OutcomeCode | null;
  isHeld: boolean;
  /** `Checkpoint.settlementCount` when the server last answered for the operation. */
  settlementCount: number;
}

export interface QueuedUpload {
  mediaKey: string;
  createdAt: string;
  subject: QueueSubject;
  state: 'pending' | 'failed';
  attempts: number;
  lastError: ApiErrorCode | StorageErrorCode | null;
}

export interface Checkpoint {
  cursor: string | null;
  hasMore: boolean;
  /** Identifies the latest first pull. Every row stored since then carries it. */
  generation: string;
  /** True until that pull has ended and the rows of other generations are removed. */
  needsSweep: boolean;
  /** Incremented when a pull has confirmed every operation that was applied until then. */
  settlementCount: number;
  progress: PullProgress | null;
  /** Null until the first page is stored. */
  company: Company | null;
  publicUrl: string;
}

/** The orders whose index entries are being rewritten. */
export interface IndexJournal {
  orderIds: string[];
  shardIds: string[];
  generation: string;
}

export interface ClockSample {
  /** Server time minus device time. */
  offsetMs: number;
  lastSyncedAt: string | null;
}

/** An order that the server no longer sends as the device knows it, and that the device keeps. */
export interface RetainedOrder {
  reason: 'reassigned' | 'missingOnServer';
  order: ServiceOrder;
  /** The order's client with its sites and stations, which leave the device with the order. */
  clientRows: RootRowChange[];
}
