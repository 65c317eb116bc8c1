import { z } from 'zod';

import type { Company } from './company';
import type { HELD_REJECTION_CODES } from './held-work';
import { MAX_OPERATIONS_PER_PUSH } from './limits';
import { type RootTable, type RowsByTable, SYNC_TABLES } from './tables';

export const operationIdSchema = z.string().regex(/^[\w:.-]{1,100}$/);

export const syncOperationSchema = z.object({
  id: operationIdSchema,
  table: z.enum(SYNC_TABLES),
  rowId: operationIdSchema.toLowerCase(),
  op: z.enum(['upsert', 'delete']),
  payload: z
    .record(z.string(), z.unknown())
    .nullish()
    .transform((payload) => payload ?? {}),
});
export type SyncOperation = z.infer<typeof syncOperationSchema>;
export type Payload = SyncOperation['payload'];

/** Operations are validated one by one, so that a malformed one does not fail its batch. */
export const pushRequestSchema = z.object({
  ops: z.array(z.unknown()).max(MAX_OPERATIONS_PER_PUSH, {
    error: ({ input }) =>
      `ops length ${(input as unknown[]).length} exceeds MAX_OPERATIONS_PER_PUSH (${MAX_OPERATIONS_PER_PUSH})`,
  }),
});

export type OperationOutcome = 'applied' | 'superseded' | 'deferred' | 'rejected';

export type RejectionCode =
  | (typeof HELD_REJECTION_CODES)[number]
  | 'forbidden'
  | 'invalid_payload'
  | 'protected_field'
  | 'reference_not_found'
  | 'duplicate_id'
  | 'row_limit_exceeded'
  | 'order_not_completed';

export type OutcomeCode = RejectionCode | 'newer_edit_exists' | 'subscription_expired';

export interface OperationResult {
  id: string;
  outcome: OperationOutcome;
  code?: OutcomeCode;
  /** Technical detail of a rejection. It names fields and never quotes their values. */
  message?: string;
  /** True when the rejected field work was stored for the office. */
  isHeld?: boolean;
}

export interface PushResponse {
  results: OperationResult[];
  serverTime: string;
}

export type ResetReason = 'role_changed' | 'database_restored';

export interface PullProgress {
  pulledOrderCount: number;
  totalOrderCount: number;
}

export interface PullResponse {
  cursor: string;
  /** When false, the pages so far add up to one consistent state of the server. */
  hasMore: boolean;
  /** The cursor is void: this response is the first page of a new first pull. */
  resetRequired: boolean;
  resetReason: ResetReason | null;
  /** Set on every page of a first pull except the last. */
  progress: PullProgress | null;
  serverTime: string;
  publicUrl: string;
  company: Company;
  changes: RowsByTable;
  removals: Record<RootTable, string[]>;
}
