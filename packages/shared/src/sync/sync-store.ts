import type { MediaOwner } from '../rules/media-access';
import type { ReadSet } from '../rules/operations/read-set';
import type { ServiceLocation } from '../schemas/client';
import type { Company } from '../schemas/company';
import type { IssuerSnapshot } from '../schemas/order-snapshots';
import type { CompletedOrder } from '../schemas/service-order';
import type { OperationResult } from '../schemas/sync';
import type { RowsByTable } from '../schemas/tables';

/** One of the values of `listOrderKeys`. It stays with its order after its row is deleted. */
export interface OrderKey {
  key: string;
  orderId: string;
}

/** The final outcome of an operation, which a replay returns without evaluating it again. */
export interface OperationReceipt {
  memberId: string;
  operationId: string;
  outcome: Extract<OperationResult['outcome'], 'applied' | 'superseded'>;
}

export interface ReceiptQuery {
  memberIds: string[];
  operationIds: string[];
}

export interface LoadedReadSet {
  rows: Partial<RowsByTable>;
  orderKeys: OrderKey[];
  operationReceipts: OperationReceipt[];
}

/** Stamped whenever an order of the client is assigned to the technician or leaves them. */
export interface ClientAssignment {
  technicianId: string;
  clientId: string;
}

/** Everything that one transaction writes. The store stamps it with the next `syncVersion`. */
export interface ChangeSet {
  /** Null when no company field changed. */
  company: Company | null;
  lastOrderNumber: number;
  rows: Partial<RowsByTable>;
  orderKeys: OrderKey[];
  /** The store keeps the existing owner of a key. */
  mediaOwners: MediaOwner[];
  clientAssignments: ClientAssignment[];
  operationReceipts: OperationReceipt[];
}

/** Rows of the locked company that a step needs. A store may return more than these. */
export type RowQuery =
  /** Orders that are neither completed nor cancelled. */
  | { kind: 'openOrders'; locations: readonly ServiceLocation[] }
  /** The order finished last at each location. */
  | { kind: 'lastCompletedOrders'; locations: readonly ServiceLocation[] }
  /**
   * Other orders at the locations of `orders`: the open ones and, where there are any, the one
   * finished last unless it is older than all of `orders`.
   */
  | { kind: 'subsequentOrders'; orders: readonly CompletedOrder[] }
  | { kind: 'clientPlans'; clientIds: string[] }
  | { kind: 'activePlans'; fromDate: string }
  /** Deleted orders too. */
  | { kind: 'planOrders'; planIds: string[]; fromDate: string };

/** A server's storage, inside a transaction that holds the lock of one company. */
export interface SyncStore {
  /**
   * Finds rows and keys in every company, so that the rules can reject a foreign id. With each
   * order id it also loads that order's HeldWork.
   */
  loadReadSet(readSet: ReadSet, receiptQuery?: ReceiptQuery): Promise<LoadedReadSet>;
  loadRows(query: RowQuery): Promise<Partial<RowsByTable>>;
  /** Writes and stamps in place, because years of orders may lack a REQUIRED_ISSUER_FIELDS item. */
  replaceIncompleteIssuers(issuerSnapshot: IssuerSnapshot): Promise<void>;
  writeChanges(changeSet: ChangeSet): Promise<void>;
}

export interface SyncTransaction {
  store: SyncStore;
  company: Company;
  lastOrderNumber: number;
  now: string;
  createId: () => string;
  createDocumentCode: () => string;
}
