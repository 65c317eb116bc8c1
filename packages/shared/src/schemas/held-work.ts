import type { RowMetadata } from './fields';
import type { OrderChildren } from './order-children';
import type { CompletionSnapshot } from './order-snapshots';
import type { ExecutionFields } from './service-order';
import type { VisitAttempt } from './visit-attempt';

/** Rejection codes for which valid field work is stored for the office. */
export const HELD_REJECTION_CODES = [
  'order_completed',
  'order_not_found',
  'order_not_assigned',
  'photo_limit_exceeded',
  'finish_incomplete',
  'member_removed',
] as const;

/** `displaced`: another device added the rows, and the signed record does not contain them. */
export type HoldReason = (typeof HELD_REJECTION_CODES)[number] | 'displaced';

/**
 * Field work that could not be applied to its order: one row per order and author, visible to
 * the office. `deletedAt` marks it as reviewed.
 */
export interface HeldWork extends RowMetadata, ExecutionFields, OrderChildren {
  orderId: string;
  /** Null for displaced rows, whose author is not recorded. */
  memberId: string | null;
  reason: HoldReason;
  completionSnapshot: Partial<CompletionSnapshot> | null;
  visitAttempts: VisitAttempt[];
}

export function buildHeldWorkId(orderId: string, memberId: string | null): string {
  return `${orderId}:${memberId ?? 'displaced'}`;
}
