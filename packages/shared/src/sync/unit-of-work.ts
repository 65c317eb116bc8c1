import { listMediaReferences, type MediaOwner } from '../rules/media-access';
import type { RootRowChange, RowChange } from '../rules/operations/effects';
import { listOrderKeys } from '../rules/order-keys';
import { IndexedRowSet } from '../rules/row-set';
import type { Company } from '../schemas/company';
import {
  ROOT_TABLES,
  type RootRow,
  type RootRows,
  type RootTable,
  type RowsByTable,
} from '../schemas/tables';
import type { OrderKey } from './sync-store';

export interface ChangedRow<Row> {
  row: Row;
  /** The row before the transaction; undefined for a new row. */
  storedRow: Row | undefined;
}

/** The rows that a transaction has loaded, with its unwritten changes applied. */
export class UnitOfWork extends IndexedRowSet {
  company: Company;
  /** The author of the next changes; null for those that the server makes on its own. */
  actorId: string | null = null;
  readonly newOrderKeys: OrderKey[] = [];
  readonly newMediaOwners = new Map<string, MediaOwner>();
  private readonly changedRowsByTable = new Map<RootTable, Map<string, ChangedRow<RootRow>>>();

  constructor(company: Company) {
    super();
    this.company = company;
  }

  /** Skips rows that are present already, because those may have changed since. */
  addStoredRows(rows: Partial<RowsByTable>): void {
    for (const table of ROOT_TABLES) {
      for (const row of rows[table] ?? []) {
        if (!this.getRow(table, row.id)) this.setRow(table, row);
      }
    }
  }

  applyChange(change: RowChange): void {
    if (change.table === 'companies') {
      this.addMediaOwners(change, { table: 'companies', row: this.company });
      this.company = change.row;
      return;
    }
    const { table, row } = change;
    const currentRow = this.getRow(table, row.id);
    this.addMediaOwners(change, currentRow && ({ table, row: currentRow } as RootRowChange));
    if (table === 'serviceOrders') {
      for (const key of new Set(listOrderKeys(row))) {
        if (!this.findOrderByKey(key)) this.newOrderKeys.push({ key, orderId: row.id });
      }
    }

    const changedRows =
      this.changedRowsByTable.get(table) ?? new Map<string, ChangedRow<RootRow>>();
    const { storedRow } = changedRows.get(row.id) ?? { storedRow: currentRow };
    this.changedRowsByTable.set(table, changedRows.set(row.id, { row, storedRow }));
    this.setRow(table, row);
  }

  /** Leaves out the rows of other companies, which are loaded only to reject their ids. */
  listOwnRows<Table extends RootTable>(table: Table): RootRows[Table][] {
    return this.listRows(table).filter(({ companyId }) => companyId === this.company.id);
  }

  /** In the order of each row's first change. */
  listChangedRows<Table extends RootTable>(table: Table): ChangedRow<RootRows[Table]>[] {
    const changedRows = this.changedRowsByTable.get(table)?.values() ?? [];
    return [...changedRows] as ChangedRow<RootRows[Table]>[];
  }

  // Runs per change, so a file whose row is added and deleted in one push can still be uploaded.
  private addMediaOwners(change: RowChange, previousChange: RowChange | undefined): void {
    const previousReferences = previousChange ? listMediaReferences(previousChange) : [];
    const previousKeys = new Set(previousReferences.map(({ mediaKey }) => mediaKey));
    for (const { mediaKey, orderId } of listMediaReferences(change)) {
      if (previousKeys.has(mediaKey) || this.newMediaOwners.has(mediaKey)) continue;
      this.newMediaOwners.set(mediaKey, { mediaKey, orderId, memberId: this.actorId });
    }
  }
}
