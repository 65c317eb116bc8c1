import type { Company } from '../../schemas/company';
import type { Member } from '../../schemas/member';
import type { OperationResult, RejectionCode } from '../../schemas/sync';
import type { RootRows, RootTable } from '../../schemas/tables';
import type { RowReader } from '../row-set';

export interface OperationContext {
  rows: RowReader;
  company: Company;
  actor: Member;
  /** ISO timestamp: the default for an absent stamp and the ceiling for a future one. */
  now: string;
  /** The value of `getReadOnlySince`. A device passes null, so that queued work stays on screen. */
  readOnlySince: string | null;
  /** Called only for a new order whose payload has no `documentCode`. */
  createDocumentCode: () => string;
}

export type RootRowChange = {
  [Table in RootTable]: { table: Table; row: RootRows[Table] };
}[RootTable];
export type RowChange = RootRowChange | { table: 'companies'; row: Company };

export interface OperationEffect extends Omit<OperationResult, 'id'> {
  changes: readonly RowChange[];
}

export const SUPERSEDED_EFFECT: OperationEffect = {
  outcome: 'superseded',
  code: 'newer_edit_exists',
  changes: [],
};

export const DEFERRED_EFFECT: OperationEffect = {
  outcome: 'deferred',
  code: 'subscription_expired',
  changes: [],
};

export function createAppliedEffect(...changes: RowChange[]): OperationEffect {
  return { outcome: 'applied', changes };
}

/** Thrown by a rule and converted to a `rejected` outcome by `applyOperation`. */
export class OperationRejection extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode, message: string) {
    super(message);
    this.code = code;
  }
}
